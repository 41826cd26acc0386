import type { Page } from '@playwright/test';

import { bundlePageModule } from '@/dev/testing/bundlePageModule';
import type { ExtractedArticle } from '@/lib/article/extractionProtocol';

declare const extraction: typeof import('@/page-scripts/extraction/extractArticle');

export const STORY_URL = 'https://example.org/story';
export const STORY_TITLE = 'Reading the tide by eye';
export const HEADLINE = `<h1>${STORY_TITLE}</h1>`;

const script = bundlePageModule('page-scripts/extraction/extractArticle.ts', 'extraction');

export interface PageOptions {
  url?: string;
  title?: string;
  head?: string;
  htmlAttributes?: string;
  headers?: Record<string, string>;
}

/** Returns `count` paragraphs of about 170 characters, each starting with `label`. */
export function createParagraphs(label: string, count = 4): string {
  const text =
    'the pilots walk out along the wall, and listen before they look. A table tells you what the moon intends, but the mud tells you what the wind has allowed.';
  return Array.from(
    { length: count },
    (_item, index) => `<p>${label} ${index + 1}, ${text}</p>`
  ).join('');
}

export const OPENING = createParagraphs('Opening');
export const CLOSING = createParagraphs('Closing');

/** Serves a page with `bodyHtml` and injects the extractor. No request leaves the browser. */
export async function loadPage(
  page: Page,
  bodyHtml: string,
  options: PageOptions = {}
): Promise<void> {
  const { url = STORY_URL, title = STORY_TITLE, head = '', htmlAttributes = '', headers } = options;
  const body = `<!doctype html><html ${htmlAttributes}><head><title>${title}</title>${head}</head><body>${bodyHtml}</body></html>`;
  await page.route('**/*', (route) =>
    route.request().url() === url
      ? route.fulfill({ body, headers, contentType: 'text/html; charset=utf-8' })
      : route.abort()
  );
  await page.goto(url, { waitUntil: 'domcontentloaded' });
  await page.evaluate(script);
}

export function runExtractor(page: Page): Promise<ExtractedArticle | null> {
  return page.evaluate(() => extraction.extractArticle(document));
}

export async function convertPage(
  page: Page,
  bodyHtml: string,
  options?: PageOptions
): Promise<ExtractedArticle> {
  await loadPage(page, bodyHtml, options);
  const article = await runExtractor(page);
  if (!article) throw new Error('extractArticle returned null');
  return article;
}

export function createArticle(fragmentHtml = ''): string {
  return `<article>${HEADLINE}${OPENING}${fragmentHtml}${CLOSING}</article>`;
}

/** Converts an article with `fragmentHtml` in its middle, and returns what the fragment became. */
export async function convertFragment(
  page: Page,
  fragmentHtml: string,
  options?: PageOptions
): Promise<string> {
  const { contentHtml } = await convertPage(page, createArticle(fragmentHtml), options);
  return contentHtml.replace(OPENING, '').replace(CLOSING, '');
}
