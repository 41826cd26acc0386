import type { Page } from '@playwright/test';

import { getArticle, getButton, launchApp, openAddress } from './app';

export const FIXTURE_TITLE = 'Notes from the harbour wall';

export function createParagraphs(count: number): string {
  const sentences = 'The pilots walk out along the wall, and listen before they look. '.repeat(3);
  return Array.from(
    { length: count },
    (_item, index) => `<p>Paragraph ${index + 1}. ${sentences}</p>`
  ).join('');
}

/** Makes fixture.example a page that has `articleHtml`. */
export async function serveFixture(page: Page, articleHtml: string) {
  await page.route('**/sites/fixture.example/index.html*', (route) =>
    route.fulfill({
      contentType: 'text/html; charset=utf-8',
      headers: { 'Last-Modified': new Date().toUTCString() },
      body: `<!doctype html><title>${FIXTURE_TITLE}</title><article>${articleHtml}</article>`,
    })
  );
}

/** Relaunches the app and opens the fixture in the Browser. */
export async function openFixture(page: Page, articleHtml: string) {
  await serveFixture(page, articleHtml);
  await launchApp(page);
  await openAddress(page, 'fixture.example');
}

export async function convertFixture(page: Page, articleHtml: string) {
  await openFixture(page, articleHtml);
  await getButton(page, 'Convert').click();
  await getArticle(page).getByRole('article').waitFor();
}
