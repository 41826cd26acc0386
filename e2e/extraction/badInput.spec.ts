import { expect, test } from '@playwright/test';

import {
  MAX_CHAPTER_LINK_COUNT,
  MAX_CONTENT_HTML_LENGTH,
  MAX_PAGE_DEPTH,
  MAX_PAGE_ELEMENT_COUNT,
} from '@/constants/limits';

import {
  CLOSING,
  convertFragment,
  convertPage,
  createArticle,
  HEADLINE,
  loadPage,
  OPENING,
  runExtractor,
} from './convertPage';

const STRICT_HEADERS = {
  'content-security-policy':
    "default-src 'none'; require-trusted-types-for 'script'; trusted-types 'none'",
};
/** Spares the browser the layout of a very large fixture. */
const UNRENDERED = { head: '<style>body { display: none }</style>' };

/** Wraps the page's article until its paragraphs are at `depth`, which the HTML parser cannot do. */
function nestArticle(depth: number): void {
  const article = document.querySelector('article')!;
  for (let level = ['html', 'body', 'article', 'p'].length; level < depth; level++) {
    article.parentElement!.appendChild(document.createElement('div')).append(article);
  }
}

test('returns null for a page with under 500 characters of text', async ({ page }) => {
  await loadPage(page, `${HEADLINE}<p>${'Sign in.\n          '.repeat(50)}</p>`);

  expect(await runExtractor(page)).toBeNull();
});

test('returns null for a document without a body', async ({ page }) => {
  await loadPage(page, '');
  await page.evaluate(() => document.body.remove());

  expect(await runExtractor(page)).toBeNull();
});

test('does not alter the page', async ({ page }) => {
  await loadPage(
    page,
    createArticle('<img data-src="/a"><sup><a href="#n">1</a></sup><p id="n">Log</p>')
  );
  const originalHtml = await page.content();

  await runExtractor(page);

  expect(await page.content()).toBe(originalHtml);
});

test('converts under a strict CSP with Trusted Types', async ({ page }) => {
  const html = await convertFragment(page, '<noscript><img src="/a.png"></noscript>', {
    headers: STRICT_HEADERS,
  });

  expect(html).toBe('<p><img src="https://example.org/a.png" alt=""></p>');
});

test('falls back to Readability alone when a step throws', async ({ page }) => {
  await loadPage(page, createArticle());
  await page.evaluate(() => Reflect.deleteProperty(Element.prototype, 'matches'));

  const article = await runExtractor(page);

  expect(article?.contentHtml).toContain(OPENING + CLOSING);
});

test('falls back to Readability alone when pruning leaves too little', async ({ page }) => {
  const { contentHtml } = await convertPage(page, `<div class="comment">${OPENING}</div>`);

  expect(contentHtml).toContain(OPENING);
});

test('converts a page at the depth limit', async ({ page }) => {
  await loadPage(page, createArticle(), UNRENDERED);
  await page.evaluate(nestArticle, MAX_PAGE_DEPTH);

  expect((await runExtractor(page))?.contentHtml).toBe(OPENING + CLOSING);
});

test('refuses a page past the depth limit', async ({ page }) => {
  await loadPage(page, createArticle(), UNRENDERED);
  await page.evaluate(nestArticle, MAX_PAGE_DEPTH + 1);

  await expect(runExtractor(page)).rejects.toThrow('tooDeep');
});

test('refuses a page past the element limit', async ({ page }) => {
  await loadPage(page, createArticle('<br>'.repeat(MAX_PAGE_ELEMENT_COUNT)), UNRENDERED);

  await expect(runExtractor(page)).rejects.toThrow('tooManyElements');
});

test('refuses text past the length limit', async ({ page }) => {
  await loadPage(page, createArticle(`<p>${'a'.repeat(MAX_CONTENT_HTML_LENGTH)}</p>`), UNRENDERED);

  await expect(runExtractor(page)).rejects.toThrow('contentTooLong');
});

test('refuses contents past the chapter limit', async ({ page }) => {
  const links = Array.from(
    { length: MAX_CHAPTER_LINK_COUNT + 1 },
    (_item, index) => `<a href="/c${index}">Title</a>`
  );
  await loadPage(page, `${createArticle()}<nav class="toc">${links.join('')}</nav>`, UNRENDERED);

  await expect(runExtractor(page)).rejects.toThrow('tooManyChapters');
});
