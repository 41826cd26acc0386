import { expect, test } from '@playwright/test';

import { CLOSING, convertPage, createArticle, HEADLINE, OPENING, STORY_TITLE } from './convertPage';

const TEXT = OPENING + CLOSING;
const SITE_NAME_TAG = '<meta property="og:site_name" content="Tidewater">';

function createLinkedData(data: object): string {
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}

test('takes the h1 closest to the document title', async ({ page }) => {
  const article = await convertPage(page, `<h1>Tidewater</h1>${createArticle()}`, {
    title: 'How pilots read the tide by eye | Tidewater',
  });

  expect(article.title).toBe(STORY_TITLE);
});

test('leaves out a kicker that shares the heading with the title', async ({ page }) => {
  const article = await convertPage(page, `<h1><span>Long read</span> ${STORY_TITLE}</h1>${TEXT}`);

  expect(article.title).toBe(STORY_TITLE);
});

test('takes the h1 of a page whose document title is only the site name', async ({ page }) => {
  const article = await convertPage(page, createArticle(), { title: 'Example' });

  expect(article.title).toBe(STORY_TITLE);
});

test('keeps a part number that the document title omits', async ({ page }) => {
  const article = await convertPage(page, `<h1>${STORY_TITLE}: Part 2 of three</h1>${TEXT}`);

  expect(article.title).toBe(`${STORY_TITLE}: Part 2 of three`);
});

test('removes the site name from the title of a page without a headline', async ({ page }) => {
  const article = await convertPage(page, TEXT, {
    title: 'Tidewater – Neaps',
    head: SITE_NAME_TAG,
  });

  expect(article.title).toBe('Neaps');
});

test('reads the author, site and date from linked data', async ({ page }) => {
  const head = createLinkedData({
    '@graph': [
      {
        '@type': 'NewsArticle',
        author: { '@id': '#desk' },
        publisher: { name: 'Salt &amp; Ice' },
        datePublished: '2026-11-14',
      },
      { '@id': '#desk', name: 'Coast Desk' },
    ],
  });

  const article = await convertPage(page, createArticle(), { head });

  expect(article).toMatchObject({
    byline: 'Coast Desk',
    siteName: 'Salt & Ice',
    publishedAt: '2026-11-14',
  });
});

test('ignores malformed linked data', async ({ page }) => {
  const head =
    '<script type="application/ld+json">{"author":</script><meta name="author" content="Coast Desk">';

  const article = await convertPage(page, createArticle(), { head });

  expect(article.byline).toBe('Coast Desk');
});

const BYLINES = [
  {
    html: '<p>By <a>Coast Desk</a> and <a>Field Desk</a></p>',
    expectedByline: 'Coast Desk and Field Desk',
  },
  {
    html: '<p>Written by Coast Desk, Senior Editor | 14 Nov 2026</p>',
    expectedByline: 'Coast Desk',
  },
  { html: '<p>Von Coast Desk</p>', expectedByline: 'Coast Desk' },
  { html: '<a href="/author/coast">Coast Desk</a>', expectedByline: 'Coast Desk' },
  { html: '<p>By the end of March</p>', expectedByline: null },
];

for (const { html, expectedByline } of BYLINES) {
  test(`reads the byline of ${html} as ${expectedByline}`, async ({ page }) => {
    const article = await convertPage(page, HEADLINE + html + TEXT);

    expect(article.byline).toBe(expectedByline);
  });
}

test('prefers an author on the page to metadata that names the site', async ({ page }) => {
  const head = `${SITE_NAME_TAG}<meta name="author" content="Tidewater">`;

  const article = await convertPage(page, createArticle('<p class="author-name">Coast Desk</p>'), {
    head,
  });

  expect(article.byline).toBe('Coast Desk');
});

test('keeps the language and direction of the page', async ({ page }) => {
  const article = await convertPage(page, createArticle(), {
    htmlAttributes: 'lang="he" dir="rtl"',
  });

  expect(article).toMatchObject({ language: 'he', textDirection: 'rtl' });
});

test('detects right-to-left text without a dir attribute', async ({ page }) => {
  const article = await convertPage(
    page,
    `<p>${'שעה לפני הזריחה הנמל עדיין חשוך. '.repeat(20)}</p>`
  );

  expect(article.textDirection).toBe('rtl');
});

test('converts text without spaces or punctuation', async ({ page }) => {
  const paragraph = `<p>${'海辺の町'.repeat(500)}</p>`;

  const { contentHtml } = await convertPage(page, `<article>${paragraph}</article>`);

  expect(contentHtml).toBe(paragraph);
});
