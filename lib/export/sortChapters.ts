import { normalizeUrl } from '@/lib/address/normalizeUrl';
import type { ChapterLink } from '@/lib/records/article';

import { groupItems } from './groupItems';

interface Chapter {
  metadata: { url: string; savedAt: string };
  body: { chapterLinks: ChapterLink[] };
}

/** A page that a chapter is or links to. Pages that are not saved bridge the gaps in a series. */
interface Page {
  predecessors: Set<Page>;
  /** Leads to the page that represents the whole series, as in a disjoint-set forest. */
  parent?: Page;
}

/** Parses each distinct URL once, however many contents lists repeat it. */
function createPageLookup(): (url: string) => Page {
  const pagesByUrl = new Map<string, Page>();
  return (url) => {
    const knownPage = pagesByUrl.get(url);
    if (knownPage) return knownPage;
    const normalizedUrl = normalizeUrl(url);
    const page = pagesByUrl.get(normalizedUrl) ?? { predecessors: new Set() };
    pagesByUrl.set(url, page).set(normalizedUrl, page);
    return page;
  };
}

function findSeries(page: Page): Page {
  let current = page;
  while (current.parent) {
    current.parent = current.parent.parent ?? current.parent;
    current = current.parent;
  }
  return current;
}

function linkPages(earlier: Page, later: Page) {
  if (later.predecessors.has(earlier)) return;
  later.predecessors.add(earlier);
  if (findSeries(earlier) !== findSeries(later)) findSeries(later).parent = findSeries(earlier);
}

/** Numbers the pages so that each follows its predecessors. A link that closes a cycle is ignored. */
function rankPages(pages: Page[]): Map<Page, number> {
  const ranks = new Map<Page, number>();
  const visitedPages = new Set<Page>();
  const stack = pages.map((page) => ({ page, isExpanded: false })).reverse();
  for (let entry = stack.pop(); entry; entry = stack.pop()) {
    const { page, isExpanded } = entry;
    if (isExpanded) ranks.set(page, ranks.size);
    if (visitedPages.has(page)) continue;
    visitedPages.add(page);
    stack.push({ page, isExpanded: true });
    for (const predecessor of page.predecessors)
      stack.push({ page: predecessor, isExpanded: false });
  }
  return ranks;
}

/**
 * Puts chapters in their site's order: by its contents list, or else by its next and previous
 * links. A series stays together. Series and unrelated articles go from oldest to newest saved.
 */
export function sortChapters<Item extends Chapter>(chapters: Item[]): Item[] {
  const getPage = createPageLookup();
  const entries = chapters
    .map((chapter) => ({ chapter, page: getPage(chapter.metadata.url) }))
    .sort(
      (left, right) =>
        Date.parse(left.chapter.metadata.savedAt) - Date.parse(right.chapter.metadata.savedAt)
    );

  for (const { chapter } of entries) {
    const contents = chapter.body.chapterLinks
      .filter((link) => link.relation === 'chapter')
      .map((link) => getPage(link.url));
    contents.slice(1).forEach((page, index) => linkPages(contents[index], page));
  }
  for (const { chapter, page } of entries) {
    for (const { relation, url } of chapter.body.chapterLinks) {
      if (relation === 'chapter' || findSeries(getPage(url)) === findSeries(page)) continue;
      if (relation === 'next') linkPages(page, getPage(url));
      else linkPages(getPage(url), page);
    }
  }

  const ranks = rankPages(entries.map(({ page }) => page));
  const getRank = ({ page }: { page: Page }) => ranks.get(page) ?? 0;
  return [...groupItems(entries, ({ page }) => findSeries(page)).values()]
    .flatMap((series) => series.sort((left, right) => getRank(left) - getRank(right)))
    .map(({ chapter }) => chapter);
}
