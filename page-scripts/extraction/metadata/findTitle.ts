import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { collapseWhitespace, normalizeWords } from '@/page-scripts/extraction/text';

import type { SiteNameMatcher } from './siteNames';

const TITLE_SEPARATOR = / [-–—·•»]+ | :: | ?[|｜] ?/g;
/** A word, or one character of a script that is written without spaces. */
const WORD = /[\u2e80-\u9fff]|[^\s\u2e80-\u9fff]+/g;
/** One with a number, such as "Part 2", tells the articles of a series apart. */
const SUBTITLE = /(?::| [-–—]) \D{10,150}$/;
const HEADING_RULES = [
  // An h1 is usually the headline, even when search engines are given other words.
  { selector: 'h1', minSimilarity: 0.3 },
  { selector: 'h2, h3', minSimilarity: 0.7 },
];
const MAX_CANDIDATE_COUNT = 20;

export interface Title {
  text: string;
  /** The element that shows the title on the page. */
  heading: Element | null;
}

function collectWords(text: string): Set<string> {
  return new Set(normalizeWords(text).match(WORD));
}

/** Returns the Dice coefficient of two sets, from 0 to 1. */
function computeSimilarity(left: Set<string>, right: Set<string>): number {
  const sharedCount = [...left].filter((word) => right.has(word)).length;
  return sharedCount && (2 * sharedCount) / (left.size + right.size);
}

/** Also removes a short last part after a vertical bar or, with `expectsSuffix`, after any separator. */
function removeSiteName(
  title: string,
  isSiteName: SiteNameMatcher,
  expectsSuffix: boolean
): string {
  const separators = [...title.matchAll(TITLE_SEPARATOR)];
  if (separators.length === 0 || title.length > MAX_TITLE_LENGTH) return title;
  const [first, last] = [separators[0], separators[separators.length - 1]];
  if (isSiteName(title.slice(0, first.index))) return title.slice(first.index + first[0].length);
  const [head, tail] = [title.slice(0, last.index), title.slice(last.index + last[0].length)];
  const isLabel = (expectsSuffix || last[0].includes('|')) && tail.length < head.length;
  return isSiteName(tail) || isLabel ? removeSiteName(head, isSiteName, false) : title;
}

function readHeadingText(node: Node): string {
  if (node.nodeType === Node.TEXT_NODE) return (node as Text).data;
  if (node.nodeType !== Node.ELEMENT_NODE) return '';
  const element = node as Element;
  if (element.matches('script, noscript, style, svg, button, time, .headerlink')) return '';
  const text = Array.from(element.childNodes, readHeadingText).join('');
  return element.matches('br, div, p') ? ` ${text} ` : text;
}

/** Leaves out a kicker or subtitle when the rest of the heading is exactly a declared title. */
function readHeadline(heading: Element, titleKeys: Set<string>): string {
  const parts = Array.from(heading.childNodes, readHeadingText);
  const text = collapseWhitespace(parts.join(''));
  const candidates = [text, ...parts, text.replace(SUBTITLE, '')];
  return collapseWhitespace(candidates.find((part) => titleKeys.has(normalizeWords(part))) ?? text);
}

function isHomeLink(heading: Element): boolean {
  const link = heading.closest('a') ?? heading.querySelector('a');
  return link?.pathname === '/' && link.search === '' && link.hash === '';
}

/** Returns the headline that readers see: the heading closest to a title that the page declares. */
export function findTitle(
  document: Document,
  declaredTitles: string[],
  isSiteName: SiteNameMatcher
): Title {
  const titles = [
    ...declaredTitles.map((title) => removeSiteName(title, isSiteName, false)),
    removeSiteName(collapseWhitespace(document.title), isSiteName, true),
  ];
  const titleKeys = new Set(titles.map(normalizeWords).filter(Boolean));
  const titleWords = [...titleKeys].map(collectWords);

  const articleTitle = titles.find((title) => title !== '' && !isSiteName(title));

  for (const { selector, minSimilarity } of HEADING_RULES) {
    const [best] = [...document.querySelectorAll(selector)]
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((heading) => {
        const text = readHeadline(heading, titleKeys);
        const words = collectWords(text);
        const similarity = Math.max(
          0,
          ...titleWords.map((other) => computeSimilarity(words, other))
        );
        return { text, heading, similarity };
      })
      .filter(({ text, heading }) => !isSiteName(text) && !isHomeLink(heading))
      .sort((left, right) => right.similarity - left.similarity);
    // A page that declares only the site's name leaves its first h1 as the one title.
    if (best && (best.similarity >= minSimilarity || (selector === 'h1' && !articleTitle)))
      return { text: removeSiteName(best.text, isSiteName, false), heading: best.heading };
  }
  return { text: articleTitle ?? titles[0], heading: null };
}
