import { MAX_CHAPTER_LINK_COUNT, MAX_CONTENT_HTML_LENGTH } from '@/constants/limits';
import { createParagraphHtml, createTestContent, STORY_URL } from '@/dev/testing/fixtures';
import type { ChapterLink } from '@/lib/records/article';

const PARAGRAPH = createParagraphHtml();
const NEXT_LINK: ChapterLink = { title: 'Next', url: 'https://example.org/two', relation: 'next' };

it('sanitizes the body', async () => {
  const { body } = await createTestContent({ contentHtml: `${PARAGRAPH}<script>run()</script>` });

  expect(body.contentHtml).toBe(PARAGRAPH);
});

it('stores a TeX-only formula as sanitized MathML', async () => {
  const { body } = await createTestContent({
    contentHtml: `${PARAGRAPH}<math alttext="r^2"><mtext>r^2</mtext></math>`,
  });

  expect(body.contentHtml).toBe(
    `${PARAGRAPH}<math alttext="r^2"><msup><mi>r</mi><mn>2</mn></msup></math>`
  );
});

it('accepts 500 characters of text', async () => {
  const { metadata } = await createTestContent({ contentHtml: createParagraphHtml(500) });

  expect(metadata.textLength).toBe(500);
});

it.each([
  ['499 characters of text', { contentHtml: createParagraphHtml(499) }, 'notArticle'],
  ['a page that is not http(s)', { url: 'about:blank' }, 'notArticle'],
  [
    'HTML past the length limit',
    { contentHtml: createParagraphHtml(MAX_CONTENT_HTML_LENGTH) },
    'contentTooLong',
  ],
  [
    'too many chapter links',
    { chapterLinks: Array(MAX_CHAPTER_LINK_COUNT + 1).fill(NEXT_LINK) },
    'tooManyChapters',
  ],
])('rejects %s', async (_description, overrides, reason) => {
  await expect(createTestContent(overrides)).rejects.toMatchObject({ reason });
});

it('drops chapter links that are not http(s)', async () => {
  const { body } = await createTestContent({
    chapterLinks: [{ ...NEXT_LINK, url: 'javascript:run()' }, NEXT_LINK],
  });

  expect(body.chapterLinks).toEqual([NEXT_LINK]);
});

it('removes credentials from the stored URL', async () => {
  const { metadata } = await createTestContent({ url: 'https://name:secret@example.org/story' });

  expect(metadata.url).toBe(STORY_URL);
});

it('uses the hostname for a missing title and site name', async () => {
  const { metadata } = await createTestContent({ title: ' ', siteName: null });

  expect(metadata).toMatchObject({ title: 'example.org', siteName: 'example.org' });
});

it('uses the first image as the lead image when the page declares none', async () => {
  const { metadata } = await createTestContent({ contentHtml: `<img src="/a.png">${PARAGRAPH}` });

  expect(metadata.leadImageUrl).toBe('https://example.org/a.png');
});

it('discards an invalid language and date', async () => {
  const { metadata } = await createTestContent({ language: '"><b>', publishedAt: 'soon' });

  expect(metadata).toMatchObject({ language: null, publishedAt: null });
});

it('estimates four minutes for 2,000 Japanese characters', async () => {
  const { metadata } = await createTestContent({ contentHtml: `<p>${'海辺の町'.repeat(500)}</p>` });

  expect(metadata.readingMinutes).toBe(4);
});
