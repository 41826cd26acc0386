import { expect, test } from '@playwright/test';

import { CLOSING, convertFragment, convertPage, HEADLINE, OPENING } from './convertPage';
import { testFragments } from './testFragments';

const IMAGE = '<img src="https://example.org/media/42" alt="">';
const PICTURE = `<p>${IMAGE}</p>`;
const FIGURE = `<figure>${IMAGE}<figcaption>Low water</figcaption></figure>`;
const BODY = `<div>${OPENING}${CLOSING}</div>`;

testFragments([
  {
    title: 'takes a lazy source over its placeholder',
    html: '<img src="/blank.gif" data-src="/media/42">',
    expectedHtml: PICTURE,
  },
  {
    title: 'takes the narrowest sharp srcset candidate',
    html: '<img src="/s.jpg" srcset="/l.jpg 4000w, /s.jpg 320w,/media/42 1400w">',
    expectedHtml: PICTURE,
  },
  {
    title: 'keeps commas inside a srcset URL',
    html: '<img srcset="/w_300,q_80/a.jpg 1x, /w_600,q_80/a.jpg 2x">',
    expectedHtml: '<p><img src="https://example.org/w_600,q_80/a.jpg" alt=""></p>',
  },
  {
    title: 'reads the source of a picture element',
    html: '<picture><source srcset="/media/42"><img></picture>',
    expectedHtml: PICTURE,
  },
  {
    title: 'reads an image that exists only in noscript',
    html: '<img src="data:image/gif;base64,R0lGOD"><noscript><img src="/media/42"></noscript>',
    expectedHtml: PICTURE,
  },
  {
    title: 'shows an image with a noscript copy once',
    html: '<img data-src="/media/42"><noscript><img src="/media/42?small"></noscript>',
    expectedHtml: PICTURE,
  },
  {
    title: 'shows a picture that a slider repeats once',
    html: '<div><img src="/media/42"></div><div><img src="/media/42"></div>',
    expectedHtml: PICTURE,
  },
  {
    title: 'keeps alt text and size',
    html: '<img src="/a.png" alt="A &quot;bar&quot;" width="800" height="380" class="wide">',
    expectedHtml:
      '<p><img src="https://example.org/a.png" alt="A &quot;bar&quot;" width="800" height="380"></p>',
  },
  {
    title: 'drops a tracking pixel',
    html: '<img src="/count" width="1" height="1">',
    expectedHtml: '',
  },
  {
    title: 'writes an emoji image as its character',
    html: '<p>Fair winds <img class="emoji" alt="⛵" src="/26f5.svg"></p>',
    expectedHtml: '<p>Fair winds ⛵</p>',
  },
  {
    title: 'keeps a picture inside a zoom button',
    html: '<button><img class="popup" src="/media/42"></button>',
    expectedHtml: PICTURE,
  },
  {
    title: 'keeps the caption of a figure',
    html: '<figure><div><img src="/media/42"></div><figcaption><p>Low water</p></figcaption></figure>',
    expectedHtml: FIGURE,
  },
  {
    title: 'makes a figure of an image and an element named caption',
    html: '<div class="photo"><img src="/media/42"><p class="photo-caption">Low water</p></div>',
    expectedHtml: FIGURE,
  },
  {
    title: 'turns an embedded player into a link',
    html: '<iframe src="https://video.example/embed/7" title="Crossing the bar"></iframe>',
    expectedHtml: '<p><a href="https://video.example/embed/7">Crossing the bar</a></p>',
  },
  {
    title: 'turns a video into a link',
    html: '<video><source src="/bar.mp4">Unsupported</video>',
    expectedHtml: '<p><a href="https://example.org/bar.mp4">example.org</a></p>',
  },
  {
    title: 'drops a frame that is not a player',
    html: '<iframe src="https://banners.example/slot/3"></iframe>',
    expectedHtml: '',
  },
]);

test('resolves sources against the base element', async ({ page }) => {
  const html = await convertFragment(page, '<img src="42">', { head: '<base href="/media/">' });

  expect(html).toBe(PICTURE);
});

test('starts with the picture between the headline and the body', async ({ page }) => {
  const { contentHtml } = await convertPage(page, `<header>${HEADLINE}${FIGURE}</header>${BODY}`);

  expect(contentHtml).toBe(FIGURE + OPENING + CLOSING);
});

test('starts with a picture above the headline that is also the lead image', async ({ page }) => {
  const head = '<meta property="og:image" content="https://example.org/estuary-1200x630.jpg">';

  const article = await convertPage(page, `<div><img src="/estuary.jpg"></div>${HEADLINE}${BODY}`, {
    head,
  });

  expect(article.contentHtml).toMatch(/^<figure><img src="https:\/\/example.org\/estuary.jpg"/);
  expect(article.leadImageUrl).toBe('https://example.org/estuary-1200x630.jpg');
});

test('does not start with a logo or a portrait', async ({ page }) => {
  const header = `<header><img src="/logo.png" width="900">${HEADLINE}<img src="/ann.jpg" width="64"></header>`;

  const { contentHtml } = await convertPage(page, header + BODY);

  expect(contentHtml).toBe(OPENING + CLOSING);
});
