import { getText } from '@/page-scripts/extraction/text';

import type { SiteNameMatcher } from './siteNames';

const BYLINE_LABEL =
  /(?:^|[\d|·•] )(?:(?:written|posted|published|words|story|article|text|recipe) )?(?:by|von|par|por|door|authors?|autor|auteur|автор|作者|著者)(?: ?[:：] ?| |$)/i;
/** What follows a name: a date, a job title or the name of a publication. */
const BYLINE_SUFFIX =
  / [-–—|·•/](?: .*|$)|,? (?:on|in|updated|published|last updated)(?:[ :].*|$)|[,|]$/i;
const NON_NAME =
  /\d|https?:|[!?:]|^(?:about|the authors?|share|follow|more|view|read|posted|written|published|updated|reviewed|edited)\b/i;
const AUTHOR_SELECTOR =
  '[rel~=author], [itemprop~=author], [class*=uthor], [class*=yline], a[href*="/author"], a[href*="/contributor"], a[href*="/staff/"]';
const FOREIGN_SECTION_SELECTOR =
  'nav, #comments, .comment, .comments, blockquote, [class*=testimonial]';
const MAX_NAME_LENGTH = 100;
const MAX_WORD_COUNT_PER_NAME = 5;
/** How far past the headline a byline is looked for. */
const HEADER_TEXT_COUNT = 25;
const AUTHOR_TEXT_COUNT = 3;

function parseNames(text: string): string | null {
  const label = BYLINE_LABEL.exec(text);
  const names = text.slice(label ? label.index + label[0].length : 0).replace(BYLINE_SUFFIX, '');
  const isName = (name: string) => name.split(' ').length <= MAX_WORD_COUNT_PER_NAME;
  return names.length > 1 && !NON_NAME.test(names) && names.split(/, | and | & /).every(isName)
    ? names
    : null;
}

/** Returns the first `count` pieces of text in `root` that follow `start`. */
function listTexts(root: Element, start: Element, count: number): string[] {
  const walker = root.ownerDocument.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  walker.currentNode = start;
  const texts: string[] = [];
  while (texts.length < count && walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.textContent?.trim() || (root !== start && start.contains(node))) continue;
    if (!node.parentElement?.closest('script, style, noscript, svg, figcaption'))
      texts.push(getText(node));
  }
  return texts;
}

/** Reads "By Ann Lee and Bo Ray" under the headline, where each part may be its own element. */
function findLabelledByline(heading: Element): string | null {
  const texts = listTexts(heading.ownerDocument.body, heading, HEADER_TEXT_COUNT);
  for (let index = 0; index < texts.length; index++) {
    const label = texts[index].length <= MAX_NAME_LENGTH ? BYLINE_LABEL.exec(texts[index]) : null;
    if (!label) continue;
    let text = texts[index].slice(label.index + label[0].length) || (texts[++index] ?? '');
    while (/^(?:,|&|,? ?and)$/.test(texts[index + 1]) && parseNames(texts[index + 2] ?? '')) {
      text += ` ${texts[++index]} ${texts[++index]}`.replace(' ,', ',');
    }
    const names = parseNames(text);
    // "By the end of March" is a sentence.
    if (names && !/^[a-z]\S* /.test(names)) return names;
  }
  return null;
}

function findMarkedByline(document: Document): string | null {
  for (const element of document.body.querySelectorAll(AUTHOR_SELECTOR)) {
    if (element.closest(FOREIGN_SECTION_SELECTOR) || element.querySelector('h1')) continue;
    // The innermost marked element holds the name alone.
    if ([...element.querySelectorAll(AUTHOR_SELECTOR)].some(getText)) continue;
    const names = listTexts(element, element, AUTHOR_TEXT_COUNT).map(parseNames).find(Boolean);
    if (names) return names;
  }
  return null;
}

/** Returns the authors' names. Metadata often names the site or an account, so the page's text leads. */
export function findByline(
  document: Document,
  titleHeading: Element | null,
  declaredAuthors: string[],
  isSiteName: SiteNameMatcher
): string | null {
  const declaredNames = declaredAuthors.flatMap((author) => parseNames(author) ?? []);
  return (
    (titleHeading && findLabelledByline(titleHeading)) ??
    declaredNames.find((names) => names.includes(' ') && !isSiteName(names)) ??
    findMarkedByline(document) ??
    declaredNames[0] ??
    null
  );
}
