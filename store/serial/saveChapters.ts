import { getSiteDomain } from '@/lib/address/getSiteDomain';
import { normalizeUrl } from '@/lib/address/normalizeUrl';
import { findAdjacentChapterUrl } from '@/lib/reader/findAdjacentChapterUrl';
import type { ArticleContent, ChapterLink } from '@/lib/records/article';
import type { Collections } from '@/store/collections';
import type { LibraryStore } from '@/store/libraryStore';

export type SerialStopReason =
  | 'limitReached'
  | 'lastChapter'
  | 'loop'
  | 'otherSite'
  | 'notConvertible'
  | 'loadFailed'
  | 'offline'
  | 'writeFailed'
  | 'cancelled';

interface Dependencies extends Pick<Collections, 'articles' | 'folders'> {
  library: LibraryStore;
  /** Loads and converts a page, or resolves to the reason for stopping at it. */
  convertUrl(url: string): Promise<ArticleContent | SerialStopReason>;
  onChapterSaved(title: string): void;
}

export interface SerialRequest {
  firstChapter: ArticleContent;
  folderId: string;
  /** How many new chapters to save after `firstChapter`. */
  maxChapterCount: number;
}

/** Some sites list their chapters only on the first page, so its contents are the fallback. */
function findNextUrl({ metadata, body }: ArticleContent, firstPageLinks: ChapterLink[]) {
  const contents = firstPageLinks.filter(({ relation }) => relation === 'chapter');
  return findAdjacentChapterUrl(
    metadata.url,
    body.chapterLinks.length > 0 ? body.chapterLinks : contents,
    'next'
  );
}

/** Saves a chapter and those after it, one at a time. Saved chapters are passed without loading. */
export async function saveChapters(
  { firstChapter, folderId, maxChapterCount }: SerialRequest,
  { articles, folders, library, convertUrl, onChapterSaved }: Dependencies
): Promise<SerialStopReason> {
  const { findArticleByUrl, readArticleContent, saveArticle } = library.getState();
  const site = getSiteDomain(firstChapter.metadata.url);
  const visitedUrls = new Set<string>();
  const unfiledIds: string[] = [];
  let savedCount = 0;

  function checkUrl(url: string): SerialStopReason | undefined {
    if (getSiteDomain(url) !== site) return 'otherSite';
    return visitedUrls.has(normalizeUrl(url)) ? 'loop' : undefined;
  }

  async function loadChapter(url: string): Promise<ArticleContent | SerialStopReason> {
    const savedArticle = findArticleByUrl(url);
    const chapter =
      (savedArticle && (await readArticleContent(savedArticle.id))) ?? (await convertUrl(url));
    // A redirect can also lead off the site, or back to an earlier chapter.
    return typeof chapter === 'string' ? chapter : (checkUrl(chapter.metadata.url) ?? chapter);
  }

  async function storeChapter(chapter: ArticleContent): Promise<boolean> {
    const savedArticle = findArticleByUrl(chapter.metadata.url);
    if (savedArticle) {
      if (!folders.getState().getRecord(savedArticle.folderId ?? ''))
        unfiledIds.push(savedArticle.id);
      const hasReadableBody = (await readArticleContent(savedArticle.id)) !== null;
      if (hasReadableBody) return true;
    }
    if (!(await saveArticle(chapter, { folderId }))) return false;
    if (chapter !== firstChapter) {
      savedCount++;
      onChapterSaved(chapter.metadata.title);
    }
    return true;
  }

  /** Stores `chapter`, then resolves to the next one or to the reason for stopping. */
  async function processChapter(
    chapter: ArticleContent
  ): Promise<ArticleContent | SerialStopReason> {
    visitedUrls.add(normalizeUrl(chapter.metadata.url));
    if (!(await storeChapter(chapter))) return 'writeFailed';
    const nextUrl = findNextUrl(chapter, firstChapter.body.chapterLinks);
    if (!nextUrl) return 'lastChapter';
    if (savedCount >= maxChapterCount) return 'limitReached';
    return checkUrl(nextUrl) ?? loadChapter(nextUrl);
  }

  let result: ArticleContent | SerialStopReason = firstChapter;
  while (typeof result !== 'string') result = await processChapter(result);
  await articles.getState().updateRecords(unfiledIds, { folderId });
  return result;
}
