import { expect, test, type Page } from '@playwright/test';

import { convertPage, createArticle, type PageOptions } from './convertPage';

/** Returns each chapter link as its relation and its path. */
async function readLinks(
  page: Page,
  navigationHtml: string,
  options?: PageOptions
): Promise<string[]> {
  const { chapterLinks } = await convertPage(page, createArticle() + navigationHtml, options);
  return chapterLinks.map(
    ({ relation, url }) => `${relation} ${url.replace('https://example.org', '')}`
  );
}

function createList(titlesByPath: Record<string, string>): string {
  const items = Object.entries(titlesByPath).map(
    ([path, title]) => `<li><a href="${path}">${title}</a></li>`
  );
  return `<ul>${items.join('')}</ul>`;
}

test('collects a next link from pagination, which the content leaves out', async ({ page }) => {
  const article = await convertPage(
    page,
    createArticle('<div class="pagination"><a href="/two">Next chapter</a></div>')
  );

  expect(article.chapterLinks).toEqual([
    { title: 'Next chapter', url: 'https://example.org/two', relation: 'next' },
  ]);
  expect(article.contentHtml).not.toContain('Next chapter');
});

const LABEL_PAIRS = [
  ['« Previous', 'Next »'],
  ['Older Post', 'Newer Post'],
  ['Previous: Neaps', 'Next: Springs'],
  ['Vorheriges Kapitel', 'Nächstes Kapitel'],
  ['Chapitre précédent', 'Chapitre suivant'],
  ['Capítulo anterior', 'Capítulo siguiente'],
  ['Предыдущая глава', 'Следующая глава'],
  ['الفصل السابق', 'الفصل التالي'],
  ['上一章', '下一章'],
  ['前のページへ', '次の話'],
  ['이전 화', '다음화'],
];

for (const [previousLabel, nextLabel] of LABEL_PAIRS) {
  test(`reads the labels "${previousLabel}" and "${nextLabel}"`, async ({ page }) => {
    const links = await readLinks(
      page,
      `<a href="/b">${nextLabel}</a><a href="/a">${previousLabel}</a>`
    );

    expect(links).toEqual(['previous /a', 'next /b']);
  });
}

test('reads a link element', async ({ page }) => {
  expect(await readLinks(page, '', { head: '<link rel="next" href="/b">' })).toEqual(['next /b']);
});

test('reads the label of an icon link', async ({ page }) => {
  expect(
    await readLinks(page, '<a href="/b" aria-label="Go to next page"><svg></svg></a>')
  ).toEqual(['next /b']);
});

test('finds the neighbours among page numbers', async ({ page }) => {
  const numbers = [1, 2, 4, 5].map((number) => `<a href="?page=${number}">${number}</a>`).join('');

  const links = await readLinks(page, `<div class="pager">${numbers}</div>`, {
    url: 'https://example.org/story?page=3',
  });

  expect(links).toEqual(['previous /story?page=2', 'next /story?page=4']);
});

test('takes older posts on the following page of an index as next', async ({ page }) => {
  expect(await readLinks(page, '<a href="/story/page/2">Older posts</a>')).toEqual([
    'next /story/page/2',
  ]);
});

test('returns one next link when the page repeats it', async ({ page }) => {
  expect(await readLinks(page, '<a href="/b">Next</a><a href="/b#top">Next</a>')).toEqual([
    'next /b',
  ]);
});

test('lists the contents in the order of the site, after the next link', async ({ page }) => {
  const list = createList({ '/story': 'One', '/i': 'Interlude', '/2': 'Two', '/10': 'Ten' });

  const links = await readLinks(page, `<nav><h2>Contents</h2>${list}</nav><a href="/i">Next</a>`);

  expect(links).toEqual(['next /i', 'chapter /story', 'chapter /i', 'chapter /2', 'chapter /10']);
});

test('takes numbered chapters that include this page as contents', async ({ page }) => {
  const menu =
    '<select><option value="/story">Chapter 1</option><option value="/2">Chapter 2</option></select>';

  expect(await readLinks(page, menu)).toEqual(['chapter /story', 'chapter /2']);
});

test('takes chapters that count up from 1 as the contents of a title page', async ({ page }) => {
  const list = createList({ '/1': 'Part 1', '/2': 'Part 2', '/3': 'Part 3', '/4': 'Part 4' });

  expect(await readLinks(page, list)).toEqual([
    'chapter /1',
    'chapter /2',
    'chapter /3',
    'chapter /4',
  ]);
});

const NON_CHAPTERS = {
  'a site menu': `<nav>${createList({ '/': 'Home', '/story': 'Coasts', '/land': 'Land' })}</nav>`,
  'related links': `<h2>Related</h2>${createList({ '/a': 'Part 2 of the inquiry', '/b': 'Chapter 11 looms' })}`,
  'the headings of this page': `<nav class="toc">${createList({ '#a': 'Marks', '#b': 'Poles' })}</nav>`,
  'a headline that starts with "Next"': '<a href="/b">Next year’s tides will be higher</a>',
  'a carousel control': '<div class="carousel"><a href="/b">Next</a></div>',
  'a link to another site': '<a href="https://other.example/b">Next</a>',
  'a script link': '<a href="#">Next</a><a href="javascript:back()">Previous</a>',
};

for (const [description, html] of Object.entries(NON_CHAPTERS)) {
  test(`finds no chapters in ${description}`, async ({ page }) => {
    expect(await readLinks(page, html)).toEqual([]);
  });
}
