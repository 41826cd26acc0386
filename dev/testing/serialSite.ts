import type { ArticleContent } from '@/lib/records/article';
import type { LinkConversion } from '@/store/convertWhenLoaded';
import type { Stores } from '@/store/createStores';

import { createParagraphHtml, createTestContent } from './fixtures';

export const getChapterUrl = (chapterNumber: number) => `https://serial.example/${chapterNumber}`;

interface ChapterOptions {
  /** `null` for the last chapter. */
  nextUrl?: string | null;
  textLength?: number;
}

export function createChapter(
  chapterNumber: number,
  { nextUrl = getChapterUrl(chapterNumber + 1), textLength }: ChapterOptions = {}
): Promise<ArticleContent> {
  return createTestContent({
    url: getChapterUrl(chapterNumber),
    title: `Chapter ${chapterNumber}`,
    contentHtml: createParagraphHtml(textLength),
    chapterLinks: nextUrl ? [{ title: 'Next', url: nextUrl, relation: 'next' }] : [],
  });
}

/** Answers the serial store's page requests, as the background web view does in the app. */
export function serveChapters(
  { serial }: Stores,
  convertChapter: (chapterNumber: number) => Promise<LinkConversion>
) {
  serial.subscribe(async ({ pageRequest }, previousState) => {
    if (!pageRequest || pageRequest === previousState.pageRequest) return;
    pageRequest.onResult(await convertChapter(Number(pageRequest.url.split('/').at(-1))));
  });
}
