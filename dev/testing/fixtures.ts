import { createFakeCoreServices, type FakeCoreServices } from '@/dev/fakes/createFakeCoreServices';
import { createArticleContent } from '@/lib/article/createArticleContent';
import type { ExtractedArticle } from '@/lib/article/extractionProtocol';
import type { Article, ArticleContent } from '@/lib/records/article';
import { createStores, type Stores } from '@/store/createStores';
import { loadStartupData, startBackgroundWork } from '@/store/startStores';

export const STORY_URL = 'https://example.org/story';
export const STORY_TITLE = 'Reading the tide';
export const PNG_BYTES = new Uint8Array([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

type ContentOverrides = Partial<ExtractedArticle> & { url?: string };

/** Returns one paragraph whose text has exactly `textLength` characters. */
export function createParagraphHtml(textLength = 800): string {
  return `<p>${''.padEnd(textLength - 1, 'The pilots listen before they look. ')}.</p>`;
}

export function createExtractedArticle(
  overrides: Partial<ExtractedArticle> = {}
): ExtractedArticle {
  return {
    title: STORY_TITLE,
    byline: 'Staff writer',
    siteName: 'Tidewater',
    language: 'en',
    textDirection: 'ltr',
    publishedAt: null,
    leadImageUrl: null,
    contentHtml: createParagraphHtml(),
    chapterLinks: [],
    ...overrides,
  };
}

export function createTestContent({
  url = STORY_URL,
  ...overrides
}: ContentOverrides = {}): Promise<ArticleContent> {
  return createArticleContent(
    createExtractedArticle(overrides),
    url,
    createFakeCoreServices().crypto
  );
}

/** Starts the stores as a launch does. Pass the services of an earlier launch to relaunch. */
export async function launchStores(services: FakeCoreServices = createFakeCoreServices()) {
  const stores = createStores(services);
  await loadStartupData(stores);
  await startBackgroundWork(stores);
  return { stores, services };
}

export async function saveTestArticle(
  stores: Stores,
  overrides?: ContentOverrides
): Promise<Article> {
  const article = await stores.library.getState().saveArticle(await createTestContent(overrides));
  if (!article)
    throw new Error(`saveArticle returned null for url "${overrides?.url ?? STORY_URL}"`);
  return article;
}

export function getToastMessage(stores: Stores): string | undefined {
  return stores.toast.getState().toast?.message;
}
