import type { ChapterLink } from '@/lib/records/article';
import {
  createPhraseSet,
  createWordSet,
  getNames,
  getText,
  normalizeWords,
} from '@/page-scripts/extraction/text';

import { getPageKey, resolveSiteUrl } from './pageUrls';

const MIN_LINK_COUNT = 2;

const LABELLED_ANCESTOR_COUNT = 2;

const PAGE_TAGS = createWordSet('article body main');
const CONTENTS_NAME =
  /(?:^|[^a-z])(?:toc|toctree|table.?of.?contents|chapters|chapter.?(?:list|index|select))(?![a-z])/i;
const CONTENTS_LABELS = createPhraseSet(`
  contents, table of contents, chapters, inhalt, inhaltsverzeichnis, sommaire, table des matières,
  chapitres, índice, indice, sumário, capítulos, inhoud, inhoudsopgave, spis treści, daftar isi,
  mục lục, оглавление, содержание, зміст, 目次, 目录, 目錄, 목차, الفهرس, المحتويات, תוכן עניינים
`);
const CHAPTER_WORDS = createWordSet(`
  chapter ch. part episode lesson capítulo chapitre kapitel teil capitolo parte partie hoofdstuk
  rozdział bölüm bab chương глава часть розділ الفصل פרק
`);
const CHAPTER_NUMBER = /^(?:\d|[ivxlc]+\b)/;
const EAST_ASIAN_TITLE = /^(?:第.{1,6}[章話话回节]|제? ?\d+ ?[화장])/;

interface Entry {
  title: string;
  url: URL;
}

function isNumberedTitle(title: string): boolean {
  const [word, number = ''] = title.toLowerCase().split(' ', 2);
  return CHAPTER_WORDS.has(word) ? CHAPTER_NUMBER.test(number) : EAST_ASIAN_TITLE.test(title);
}

function isContentsLabel(text: string | null): boolean {
  return text !== null && CONTENTS_LABELS.has(normalizeWords(text));
}

function isLabelledAsContents(list: Element): boolean {
  let element: Element | null = list;
  for (let level = 0; level <= LABELLED_ANCESTOR_COUNT; level++) {
    if (!element || PAGE_TAGS.has(element.localName)) return false;
    if (CONTENTS_NAME.test(getNames(element)) || element.getAttribute('role') === 'doc-toc')
      return true;
    if (isContentsLabel(element.getAttribute('aria-label'))) return true;
    const heading = element.previousElementSibling;
    if (heading?.matches('h2, h3, h4, summary') && isContentsLabel(heading.textContent)) {
      return true;
    }
    element = element.parentElement;
  }
  return false;
}

/** Returns the site's pages that `items` link to, by page key and in document order. */
function readEntries(items: Iterable<Element>): Map<string, Entry> {
  const entries = new Map<string, Entry>();
  for (const item of items) {
    const reference = item.getAttribute('href') ?? item.getAttribute('value') ?? '';
    if (reference === '' || /^#[^/!]/.test(reference)) continue;
    // An option's value may be an id that only the site's script can turn into a URL.
    if (item.localName === 'option' && !/[/?]|\.html?$/.test(reference)) continue;
    const url = resolveSiteUrl(reference, item.ownerDocument);
    const title = getText(item);
    if (url && title && !entries.has(getPageKey(url))) entries.set(getPageKey(url), { title, url });
  }
  return entries;
}

/** Returns whether `entries` count up from chapter 1, as they do on the title page of a work. */
function isCompleteWork(entries: Entry[]): boolean {
  const numbers = entries.flatMap(({ title }) => /\d+/.exec(title)?.[0] ?? []);
  return numbers.join().startsWith('1,2,3,4');
}

function readContentsList(list: Element, sequenceKeys: string[]): Entry[] {
  const items = list.getElementsByTagName(list.localName === 'select' ? 'option' : 'a');
  if (items.length < MIN_LINK_COUNT) return [];
  const isLabelled = isLabelledAsContents(list);
  // The first and last entries are often a preface and an index.
  const middleItem = items[Math.floor(items.length / 2)];
  if (!isLabelled && !isNumberedTitle(middleItem.textContent.trim())) return [];

  const entries = readEntries(items);
  // A few numbered titles may be headlines, unless they include this page or a neighbour.
  const isSameWork =
    isLabelled ||
    sequenceKeys.some((key) => entries.has(key)) ||
    isCompleteWork([...entries.values()]);
  return isSameWork && entries.size >= MIN_LINK_COUNT ? [...entries.values()] : [];
}

/**
 * Returns the longest list that the page labels as contents or whose titles are numbered chapters.
 * `sequenceUrls` are the page's own URL and those of its previous and next links.
 */
export function findContentsLinks(document: Document, sequenceUrls: URL[]): ChapterLink[] {
  const sequenceKeys = sequenceUrls.map(getPageKey);
  let longestEntries: Entry[] = [];
  let outerList: Element | undefined;
  for (const list of document.querySelectorAll('nav, ol, ul, dl, select, .toc')) {
    if (outerList?.contains(list)) continue;
    if (list.matches('ol, ul, dl')) outerList = list;
    if (list.closest('footer')) continue;
    const entries = readContentsList(list, sequenceKeys);
    if (entries.length > 0) outerList = list;
    if (entries.length > longestEntries.length) longestEntries = entries;
  }
  return longestEntries.map(({ title, url }) => ({ title, url: url.href, relation: 'chapter' }));
}
