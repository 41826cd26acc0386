import { getText } from '@/page-scripts/extraction/text';

import { parseByline, removeBylineLabel } from './parseByline';
import type { SiteNameMatcher } from './siteNames';

// The first letters are left out to match either case.
const AUTHOR_SELECTOR =
  '[rel~=author], [itemprop~=author], [class*=uthor], [class*=yline], a[href*="/author"], a[href*="/contributor"], a[href*="/staff/"]';
const FOREIGN_SECTION_SELECTOR =
  'nav, #comments, .comment, .comments, blockquote, [class*=testimonial]';
const NAME_SEPARATORS = new Set([',', '&', 'and', ', and']);
const PERSONAL_NAME = /^[A-Z]\S+(?: [A-Z]\S+){1,2}$/;
/** How many pieces of text after the headline are searched for a byline. */
const HEADER_TEXT_COUNT = 12;
const AUTHOR_TEXT_COUNT = 3;
const MAX_AUTHOR_ELEMENT_COUNT = 50;

/** Returns the first `count` text nodes in `root` that follow `start`, or lie in it if it is `root`. */
function listTextNodes(root: Element, start: Element, count: number): Node[] {
  const walker = root.ownerDocument.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  walker.currentNode = start;
  const nodes: Node[] = [];
  for (let node = walker.nextNode(); node && nodes.length < count; node = walker.nextNode()) {
    if (!node.nodeValue?.trim() || (root !== start && start.contains(node))) continue;
    if (!node.parentElement?.closest('script, style, noscript, svg, figcaption, nav, form button'))
      nodes.push(node);
  }
  return nodes;
}

/** Reads "By Ann Lee and Bo Ray", where each part may be its own element. */
function* readLabelledTexts(headerNodes: Node[]): Generator<string> {
  const texts = headerNodes.map(getText);
  for (let index = 0; index < texts.length; index++) {
    let text = removeBylineLabel(texts[index]);
    if (text === null) continue;
    text ||= texts[++index] ?? '';
    while (NAME_SEPARATORS.has(texts[index + 1]) && PERSONAL_NAME.test(texts[index + 2])) {
      text += ` ${texts[++index]} ${texts[++index]}`.replace(' ,', ',');
    }
    // "By the end of March" starts a sentence.
    if (!/^[a-z]\S* /.test(text)) yield text;
  }
}

function* readMarkedTexts(body: Element): Generator<string> {
  for (const element of [...body.querySelectorAll(AUTHOR_SELECTOR)].slice(
    0,
    MAX_AUTHOR_ELEMENT_COUNT
  )) {
    if (element.closest(FOREIGN_SECTION_SELECTOR) || element.querySelector('h1')) continue;
    // The innermost marked element holds the name alone.
    if (
      [...element.querySelectorAll(AUTHOR_SELECTOR)].some(
        (inner) => listTextNodes(inner, inner, 1).length > 0
      )
    )
      continue;
    yield* listTextNodes(element, element, AUTHOR_TEXT_COUNT).map(getText);
  }
}

/** Returns whether `node` is a name that a nearby portrait repeats as its alt text. */
function isPortraitName(node: Node): boolean {
  const name = getText(node);
  const images =
    PERSONAL_NAME.test(name) &&
    node.parentElement?.parentElement?.parentElement?.querySelectorAll('img');
  return [...(images || [])].some(({ alt }) => alt.includes(name));
}

/** Returns the authors' names. Metadata often names the site or an account, so the page's text leads. */
export function findByline(
  { body }: Document,
  titleHeading: Element | null,
  declaredAuthors: string[],
  isSiteName: SiteNameMatcher
): string | null {
  function* readCandidates(): Generator<string> {
    const headerNodes = titleHeading ? listTextNodes(body, titleHeading, HEADER_TEXT_COUNT) : [];
    yield* readLabelledTexts(headerNodes);
    yield* declaredAuthors.filter((author) => author.includes(' ') && !isSiteName(author));
    yield* readMarkedTexts(body);
    yield* headerNodes
      .filter((node) => !node.parentElement?.closest('h2, h3') && isPortraitName(node))
      .map(getText);
    yield* declaredAuthors;
  }

  for (const text of readCandidates()) {
    const names = parseByline(text, isSiteName);
    if (names) return names;
  }
  return null;
}
