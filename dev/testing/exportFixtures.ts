import type { EpubBook, EpubChapter } from '@/lib/export/epub/EpubBook';

export const FOOTNOTE_HTML =
  '<p>Low<sup><a href="#fn1">1</a></sup></p><footer class="footnotes"><ol><li id="fn1">Tide log</li></ol></footer>';

export function createTestChapter(overrides: Partial<EpubChapter> = {}): EpubChapter {
  return {
    title: 'Reading the tide',
    byline: 'Staff writer',
    url: 'https://example.org/story',
    contentHtml: '<p>The pilots listen.</p>',
    ...overrides,
  };
}

export function createTestBook(overrides: Partial<EpubBook> = {}): EpubBook {
  return {
    id: 'urn:uuid:0b0e7c6e-5d0a-4c56-9f0e-3f1f6a1d2b3c',
    title: 'Tides',
    language: 'en',
    textDirection: 'ltr',
    modifiedAt: '2026-01-04T10:00:00.000Z',
    chapters: [createTestChapter()],
    images: [],
    ...overrides,
  };
}
