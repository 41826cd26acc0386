import JSZip from 'jszip';

import { SAMPLE_IMAGE_FILES, SAMPLE_IMAGES_HTML } from '@/dev/samples/sampleImageFiles';
import { createTestBook, createTestChapter } from '@/dev/testing/exportFixtures';
import { buildEpub } from '@/lib/export/buildEpub';
import type { EpubBook } from '@/lib/export/epub/EpubBook';

async function openBook(overrides: Partial<EpubBook> = {}) {
  const zip = await JSZip.loadAsync(await buildEpub(createTestBook(overrides)));
  return { zip, readText: (path: string) => zip.file(`EPUB/${path}`)!.async('string') };
}

const createChapters = (count: number, contentHtml = '<p>Ebb</p>') =>
  Array.from({ length: count }, (_item, index) =>
    createTestChapter({ title: `Part ${index + 1}`, contentHtml })
  );

const listLinkTexts = (markup: string) =>
  Array.from(markup.matchAll(/<a [^>]*>(.*?)<\/a>/g), (match) => match[1]);

it('starts with the uncompressed mimetype entry', async () => {
  const bytes = await buildEpub(createTestBook());

  expect(new TextDecoder().decode(bytes.subarray(30, 58))).toBe('mimetypeapplication/epub+zip');
});

it('heads a chapter with its title, byline and source', async () => {
  const { readText } = await openBook({
    chapters: [createTestChapter({ title: 'Salt & <Ice>\u0000' })],
  });

  expect(await readText('chapter-1.xhtml')).toMatch(
    /<h1>Salt &amp; &lt;Ice&gt;<\/h1><p>Staff writer<\/p>.*href="https:\/\/example.org\/story"/
  );
});

it('keeps language and direction', async () => {
  const { readText } = await openBook({ language: 'he', textDirection: 'rtl' });

  expect(await readText('chapter-1.xhtml')).toContain('lang="he" xml:lang="he" dir="rtl"');
  expect(await readText('package.opf')).toContain('page-progression-direction="rtl"');
});

it('lists the chapters in the table of contents', async () => {
  const { readText } = await openBook({ chapters: createChapters(2) });

  expect(listLinkTexts(await readText('nav.xhtml'))).toEqual(['Part 1', 'Part 2']);
});

it('lists the sections of a single article in the table of contents', async () => {
  const { readText } = await openBook({
    chapters: createChapters(1, '<h2>Ebb</h2><h3>Slack</h3><h2>Flood</h2>'),
  });

  expect(listLinkTexts(await readText('nav.xhtml'))).toEqual(['Part 1', 'Ebb', 'Flood']);
});

it('packages an image that two chapters use once', async () => {
  const [image] = SAMPLE_IMAGE_FILES;
  const { zip } = await openBook({
    chapters: createChapters(2, SAMPLE_IMAGES_HTML),
    images: [image],
  });

  const files = await Promise.all(zip.file(/images/).map((file) => file.async('uint8array')));

  expect(files).toEqual([image.bytes]);
});

it('embeds an SVG as an image source, where its scripts cannot run', async () => {
  const { zip, readText } = await openBook({
    chapters: createChapters(1, SAMPLE_IMAGES_HTML),
    images: SAMPLE_IMAGE_FILES,
  });

  expect(await readText('chapter-1.xhtml')).toContain('<img src="data:image/svg+xml;base64,');
  expect(zip.file(/\.svg$/)).toEqual([]);
});

it('keeps every surrogate pair of a long chapter', async () => {
  const text = '🌊a'.repeat(20_000);
  const { readText } = await openBook({ chapters: createChapters(1, text) });

  expect(await readText('chapter-1.xhtml')).toContain(text);
});

it('reports progress that rises to 1', async () => {
  const values: number[] = [];

  await buildEpub(
    createTestBook({ chapters: createChapters(20) }),
    async (value) => void values.push(value)
  );

  expect(values).toEqual([...values].sort((left, right) => left - right));
  expect(values.at(-1)).toBe(1);
});

it.each([0.1, 0.6])('stops when the reporter rejects at progress %d', async (threshold) => {
  let rejectionCount = 0;
  const result = buildEpub(createTestBook({ chapters: createChapters(20) }), async (value) => {
    if (value >= threshold) throw new Error(`Rejection ${++rejectionCount}`);
  });

  await expect(result).rejects.toThrow('Rejection 1');
});
