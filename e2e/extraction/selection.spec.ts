import { expect, test } from '@playwright/test';

import {
  CLOSING,
  convertPage,
  createArticle,
  createParagraphs,
  HEADLINE,
  OPENING,
} from './convertPage';

const TEXT = OPENING + CLOSING;
const TEASER = `<div><h3><a href="/hedge">A hedge is a very slow machine</a></h3>${createParagraphs('Teaser', 1)}</div>`;

/** Pages whose article is exactly TEXT. */
const PAGES = {
  'joins sections that lie in separate containers': `${HEADLINE}<section><div><div>${OPENING}</div></div></section><section><div><div>${CLOSING}</div></div></section>`,
  'keeps an introduction that is set apart from the body': `<header>${HEADLINE}<div>${OPENING}</div></header><div class="article-body">${CLOSING}</div>`,
  'keeps an article whose container is named like boilerplate': `${HEADLINE}<form class="sidebar-layout">${TEXT}</form>`,
  'keeps an article behind an open dialog': `<div aria-hidden="true">${createArticle()}</div><div role="dialog">${createParagraphs('Consent', 2)}</div>`,
  'drops comments that are longer than the article': `${createArticle()}<div id="comments">${createParagraphs('Comment', 30)}</div>`,
  'drops hidden text': createArticle(
    `<div style="display: none">${createParagraphs('Hidden', 1)}</div>`
  ),
  'drops sections named as boilerplate': createArticle(
    `<div class="postShareBar">${createParagraphs('Share', 1)}</div>`
  ),
  'drops teasers for other articles': createArticle(`<div>${TEASER.repeat(3)}</div>`),
  'drops a sign-up box': createArticle(
    '<div><p>One story every Saturday.</p><input type="email"></div>'
  ),
  'drops advertisement labels': createArticle('<div>– Advertisement –</div>'),
  'drops cross-links between paragraphs': createArticle(
    '<p>Read more: <a href="/hedge">A hedge is a very slow machine</a></p>'
  ),
  'drops the copies of a responsive layout':
    HEADLINE + `<div class="variant">${TEXT}</div>`.repeat(3),
  'drops text above the headline': `<div>${createParagraphs('Ticker', 1)}${HEADLINE}${TEXT}</div>`,
  'drops the byline and date that the Reader prints': `<article>${HEADLINE}<p>By Staff Writer</p><p>14 November 2026</p>${TEXT}</article>`,
  'drops appeals and related links after the text': `<article>${HEADLINE}${TEXT}<p>Enjoyed it? <a href="/letter">Subscribe</a> to the letter.</p><h2>Related posts</h2><p>Hedges</p></article>`,
};

for (const [title, bodyHtml] of Object.entries(PAGES)) {
  test(title, async ({ page }) => {
    const { contentHtml } = await convertPage(page, bodyHtml);

    expect(contentHtml).toBe(TEXT);
  });
}

test('keeps a closing list of sources', async ({ page }) => {
  const sources =
    '<h2>Sources</h2><ul><li><a href="https://tables.example/">Harbour tide tables</a></li></ul>';

  const { contentHtml } = await convertPage(
    page,
    `<article>${HEADLINE}${TEXT}${sources}</article>`
  );

  expect(contentHtml).toBe(TEXT + sources);
});

test('keeps a poem of short lines, with its refrain', async ({ page }) => {
  const stanza =
    '<p>The tide comes in,</p><p>the tide goes out,</p><p>the pilot counts,</p><p>the barge comes about.</p>';

  const { contentHtml } = await convertPage(
    page,
    `<article>${HEADLINE}${`<div>${stanza}</div>`.repeat(9)}</article>`
  );

  expect(contentHtml.match(/the barge comes about/g)).toHaveLength(9);
});

test('keeps short lines of dialogue around the only long paragraphs', async ({ page }) => {
  const dialogue = '<p>「潮が満ちてきた。」</p>'.repeat(40);
  const narration = `<p>${'海辺の町'.repeat(150)}</p>`;

  const { contentHtml } = await convertPage(
    page,
    `<article>${HEADLINE}${dialogue}<div>${narration}</div>${dialogue}</article>`
  );

  expect(contentHtml).toBe(dialogue + narration + dialogue);
});
