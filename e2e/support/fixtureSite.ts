import type { Page } from '@playwright/test';

import { convertAddress, launchApp } from './app';

export const FIXTURE_TITLE = 'Notes from the harbour wall';

export function createParagraphs(count: number): string {
  const sentences = 'The pilots walk out along the wall, and listen before they look. '.repeat(3);
  return Array.from(
    { length: count },
    (_item, index) => `<p>Paragraph ${index + 1}. ${sentences}</p>`
  ).join('');
}

/** Relaunches the app, and converts a page at fixture.example that has `articleHtml`. */
export async function convertFixture(page: Page, articleHtml: string) {
  await page.route('**/sites/fixture.example/index.html', (route) =>
    route.fulfill({
      contentType: 'text/html; charset=utf-8',
      headers: { 'Last-Modified': new Date().toUTCString() },
      body: `<!doctype html><title>${FIXTURE_TITLE}</title><article>${articleHtml}</article>`,
    })
  );
  await launchApp(page);
  await convertAddress(page, 'fixture.example');
}
