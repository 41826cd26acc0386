import type { ChapterLink } from '@/lib/records/article';
import { collapseWhitespace, getNames, getText } from '@/page-scripts/extraction/text';

import { parseDirectionLabel, type Direction, type LabelKind } from './directionLabels';
import { computeNumberStep, getPageKey, resolveSiteUrl } from './pageUrls';

/** A rel attribute or a worded label reaches this alone. Weaker evidence needs support. */
const MIN_SCORE = 4;
const REL_SCORE = 5;
const LABEL_SCORES: Record<LabelKind, number> = { word: 5, prefix: 4, arrow: 3, doubleArrow: 2 };
const NAME_SCORE = 2;
const PAGER_SCORE = 2;
const NUMBER_STEP_SCORE = 2;
const PAGER_ANCESTOR_COUNT = 4;
const MAX_LABEL_LENGTH = 40;
const MAX_SYMBOL_LENGTH = 3;

const NAMED_SELECTOR =
  '[rel~=next], [rel*=prev], [class*=next], [class*=prev], a[class*=Next], a[class*=Prev]';
const NEXT_NAME = /(?:^|[^_])next(?!js|gen)/i;
const PREVIOUS_NAME = /prev(?!iew|ent)/i;
const END_NAME = /(?:^|[^a-z])(?:last|first)(?![a-z])/i;
const PAGER_NAME = /pagin|pager|paging|pages|page-?(?:nav|link|num|list)|(?:chapter|post)[-_]?nav/;
/** Controls whose "next" moves something other than the article. */
const WIDGET_NAME =
  /carousel|slider|swiper|slick|calendar|date-(?:nav|next|prev)|lightbox|comments?[-_](?:nav|pag)/;

interface Evidence {
  link: Element;
  /** `null` for a bare page number, whose direction follows from its URL. */
  direction: Direction | null;
  score: number;
}

function readLabelEvidence(link: Element): Evidence | null {
  const text = link.textContent.trim();
  // Icons and numbers have their meaning in an attribute.
  const labels =
    text.length > MAX_SYMBOL_LENGTH
      ? [text]
      : [
          link.getAttribute('aria-label'),
          link.getAttribute('title'),
          link.querySelector('img')?.alt,
          text,
        ];
  for (const label of labels) {
    const parsed = label && parseDirectionLabel(label.slice(0, MAX_LABEL_LENGTH));
    if (parsed) return { link, direction: parsed.direction, score: LABEL_SCORES[parsed.kind] };
  }
  return text.length <= MAX_SYMBOL_LENGTH && Number(text) > 0
    ? { link, direction: null, score: 0 }
    : null;
}

function readNameEvidence(link: Element | null, names: string, score: number): Evidence | null {
  const isNext = NEXT_NAME.test(names);
  if (!link || isNext === PREVIOUS_NAME.test(names)) return null;
  return { link, direction: isNext ? 'next' : 'previous', score };
}

/** Returns the link that `element` is, is the icon of, or wraps alone. */
function findNamedLink(element: Element): Element | null {
  const links = element.getElementsByTagName('a');
  return element.closest('a') ?? (links[1] ? null : (links[0] ?? null));
}

/** Returns the evidence for each link. A label comes first, as it decides the direction. */
function collectEvidence(document: Document): Evidence[][] {
  const evidenceByLink = new Map<Element, Evidence[]>();
  const addEvidence = (evidence: Evidence | null) => {
    if (!evidence) return;
    evidenceByLink.set(evidence.link, [...(evidenceByLink.get(evidence.link) ?? []), evidence]);
  };

  for (const link of document.links) addEvidence(readLabelEvidence(link));
  const namedLinks = new Set<Element | null>();
  document.querySelectorAll(NAMED_SELECTOR).forEach((element) => {
    addEvidence(readNameEvidence(element, element.getAttribute('rel') ?? '', REL_SCORE));
    const link = findNamedLink(element);
    const evidence = namedLinks.has(link)
      ? null
      : readNameEvidence(link, getNames(element), NAME_SCORE);
    if (evidence) namedLinks.add(link);
    addEvidence(evidence);
  });
  return [...evidenceByLink.values()];
}

function scoreLink(evidence: Evidence[], pageUrl: URL) {
  const [{ link }] = evidence;
  const direction = evidence.find((item) => item.direction)?.direction ?? null;
  const url = resolveSiteUrl(link.getAttribute('href') ?? '', link.ownerDocument);
  if (!url || getPageKey(url) === getPageKey(pageUrl)) return null;
  const ancestorNames = getAncestorNames(link);
  if (WIDGET_NAME.test(ancestorNames)) return null;

  const numberStep = computeNumberStep(pageUrl, url);
  const numberDirection = numberStep === 1 ? 'next' : 'previous';
  // An older post precedes this one, but an index lists older posts on its next page.
  const isIndexLink =
    Math.abs(numberStep ?? 0) === 1 && /\b(?:older|newer)\b/i.test(link.textContent);
  const relation = direction === null || isIndexLink ? numberDirection : direction;
  let score = 0;
  for (const item of evidence) if (item.direction === direction) score += item.score;
  if (PAGER_NAME.test(ancestorNames)) score += PAGER_SCORE;
  if (numberStep === (relation === 'next' ? 1 : -1)) score += NUMBER_STEP_SCORE;
  else if (END_NAME.test(getNames(link))) score -= NAME_SCORE;
  // A link that readers can see keeps the state of the page, and has a title.
  if (link.localName === 'link') score = MIN_SCORE;
  return { link, url: url.href, relation, score };
}

function getAncestorNames(link: Element): string {
  let names = '';
  let element: Element | null = link;
  for (let level = 0; element && level <= PAGER_ANCESTOR_COUNT; level++) {
    if (element.matches('head, body')) break;
    names += ` ${getNames(element)}`;
    element = element.parentElement;
  }
  return names.toLowerCase();
}

/** Returns the target's title when the link has one beside its label, and else the label. */
function readLinkTitle(link: Element): string {
  const walker = link.ownerDocument.createTreeWalker(link, NodeFilter.SHOW_TEXT);
  let title = '';
  while (walker.nextNode()) {
    const text = getText(walker.currentNode);
    if (text.length > title.length) title = text;
  }
  return /\p{L}/u.test(title) ? title : collapseWhitespace(link.getAttribute('title'));
}

/** Returns at most one `previous` link and one `next` link, in that order. */
export function findAdjacentLinks(document: Document, pageUrl: URL): ChapterLink[] {
  const candidates = collectEvidence(document)
    .flatMap((evidence) => scoreLink(evidence, pageUrl) ?? [])
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((left, right) => right.score - left.score);

  return (['previous', 'next'] as const).flatMap((relation) => {
    const best = candidates.find((candidate) => candidate.relation === relation);
    return best ? [{ title: readLinkTitle(best.link), url: best.url, relation }] : [];
  });
}
