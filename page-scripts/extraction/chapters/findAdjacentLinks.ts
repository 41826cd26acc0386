import type { ChapterLink } from '@/lib/records/article';
import { collapseWhitespace, getNames, getText } from '@/page-scripts/extraction/text';

import { parseDirectionLabel, type Direction, type LabelKind } from './directionLabels';
import { computeNumberStep, getPageKey, resolveSiteUrl } from './pageUrls';

/** A rel attribute or a worded label reaches this alone. Weaker evidence needs support. */
const MIN_SCORE = 4;
const REL_SCORE = 5;
const LABEL_SCORES: Record<LabelKind, number> = { word: 5, prefix: 4, arrow: 3, doubleArrow: 2 };
const NAME_SCORE = 3;
const PAGER_SCORE = 2;
const NUMBER_STEP_SCORE = 2;
const PAGER_ANCESTOR_COUNT = 4;
const MAX_LABEL_LENGTH = 150;

const NEXT_NAME = /next(?!js|gen)/i;
const PREVIOUS_NAME = /prev(?!iew|ent)/i;
const END_NAME = /(?:^|[^a-z])(?:last|first)(?![a-z])/i;
const PAGER_NAME = /pagin|pager|paging|pages|page-?(?:nav|link|num|list)|(?:chapter|post)[-_]?nav/i;
/** Controls whose "next" moves something other than the article. */
const WIDGET_NAME = /carousel|slider|swiper|slick|calendar|lightbox|comments?[-_](?:nav|pag)/i;

interface Evidence {
  direction: Direction;
  score: number;
}

function parseDirectionName(names: string, score: number): Evidence | null {
  const isNext = NEXT_NAME.test(names);
  if (isNext === PREVIOUS_NAME.test(names)) return null;
  return { direction: isNext ? 'next' : 'previous', score };
}

function readLabelEvidence(link: Element, text: string): Evidence | null {
  const imageAlt = text ? null : link.querySelector('img')?.getAttribute('alt');
  for (const label of [
    text,
    link.getAttribute('aria-label'),
    link.getAttribute('title'),
    imageAlt,
  ]) {
    if (!label || label.length > MAX_LABEL_LENGTH) continue;
    const parsed = parseDirectionLabel(label);
    if (parsed) return { direction: parsed.direction, score: LABEL_SCORES[parsed.kind] };
  }
  return null;
}

function readNameEvidence(link: Element, text: string): Evidence | null {
  const wrapper = link.parentElement;
  const isOnlyChild = !link.previousElementSibling && !link.nextElementSibling;
  const icon = text ? null : link.firstElementChild;
  return (
    parseDirectionName(getNames(link), NAME_SCORE) ??
    (wrapper && isOnlyChild ? parseDirectionName(getNames(wrapper), NAME_SCORE) : null) ??
    (icon ? parseDirectionName(getNames(icon), NAME_SCORE) : null)
  );
}

function getAncestorNames(link: Element): string {
  let names = '';
  let element: Element | null = link;
  for (let level = 0; element && level <= PAGER_ANCESTOR_COUNT; level++) {
    if (element.localName !== 'body') names += ` ${getNames(element)}`;
    element = element.parentElement;
  }
  return names;
}

function scoreLink(link: Element, pageUrl: URL): (ChapterLink & { score: number }) | null {
  const text = getText(link);
  const evidence = [
    parseDirectionName(link.getAttribute('rel') ?? '', REL_SCORE),
    readLabelEvidence(link, text),
    readNameEvidence(link, text),
  ].filter((item) => item !== null);
  const isPageNumber = /^\d{1,4}$/.test(text);
  if (evidence.length === 0 && !isPageNumber) return null;

  const url = resolveSiteUrl(link.getAttribute('href') ?? '', link.ownerDocument);
  if (!url || getPageKey(url) === getPageKey(pageUrl)) return null;
  const ancestorNames = getAncestorNames(link);
  if (WIDGET_NAME.test(ancestorNames)) return null;

  const numberStep = computeNumberStep(pageUrl, url);
  const relation = evidence[0]?.direction ?? (numberStep === 1 ? 'next' : 'previous');
  let score = 0;
  for (const item of evidence) if (item.direction === relation) score += item.score;
  if (PAGER_NAME.test(ancestorNames)) score += PAGER_SCORE;
  if (numberStep === (relation === 'next' ? 1 : -1)) score += NUMBER_STEP_SCORE;
  else if (END_NAME.test(getNames(link))) score -= NAME_SCORE;

  const title = /\p{L}/u.test(text) ? text : collapseWhitespace(link.getAttribute('title'));
  return { title, url: url.href, relation, score };
}

/** Returns at most one `previous` link and one `next` link, in that order. */
export function findAdjacentLinks(document: Document, pageUrl: URL): ChapterLink[] {
  const candidates = [...document.querySelectorAll('a[href], link[rel=next], link[rel^=prev]')]
    .flatMap((link) => scoreLink(link, pageUrl) ?? [])
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((left, right) => right.score - left.score);

  return (['previous', 'next'] as const).flatMap((relation) => {
    const best = candidates.find((candidate) => candidate.relation === relation);
    return best ? [{ title: best.title, url: best.url, relation }] : [];
  });
}
