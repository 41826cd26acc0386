import JSZip from 'jszip';
import { parse as parseYaml } from 'yaml';

import { MAX_EXPORT_BOOK_BYTES, MAX_EXPORT_PAGE_BYTES } from '@/constants/limits';
import { exportStrings } from '@/constants/strings/export';
import { readAllFiles, simulateFullDisk } from '@/dev/testing/fileSystemFaults';
import {
  createParagraphHtml,
  getToastMessage,
  launchStores,
  PNG_BYTES,
  saveTestArticle,
  STORY_URL,
} from '@/dev/testing/fixtures';
import { flushPromises, launchWithArticle } from '@/dev/testing/libraryFixtures';
import { renderMarkdown } from '@/dev/testing/renderMarkdown';
import { parseArticleHtml } from '@/lib/article/parseArticleHtml';
import type { ExportFile } from '@/lib/export/exportFiles';
import { EXPORT_FORMATS, type ExportFormat } from '@/lib/export/exportFormats';
import type { ExportRequest } from '@/lib/export/ExportRequest';
import type { Article } from '@/lib/records/article';
import type { Note } from '@/lib/records/note';
import { getBodyPath } from '@/lib/storage/articleBodyFiles';
import type { Stores } from '@/store/createStores';

const UNSAFE_TEXT = 'Tides: "low" <script>*a*</script> & [b](c)';
const TEXT_FILE = { fileName: 'Tides.txt', mimeType: 'text/plain', content: 'Ebb' };

function createFile(stores: Stores, request: ExportRequest, signal = new AbortController().signal) {
  return stores.exports.getState().createFile(request, signal, () => {});
}

function exportArticle(
  stores: Stores,
  { id }: Article,
  format: ExportFormat,
  includesNotes = false
) {
  return createFile(stores, { kind: 'article', articleId: id, format, includesNotes });
}

function saveNote(stores: Stores, fields: Partial<Note>) {
  const anchor = { passage: 'The pilots', prefix: '', suffix: '', startOffset: 0 };
  const source = { articleId: null, sourceUrl: STORY_URL, sourceTitle: 'Story' };
  return stores.notebook.getState().saveNote({ ...anchor, ...source, comment: '', ...fields });
}

async function readEpubFile(file: ExportFile | null, path: string): Promise<string> {
  return (await JSZip.loadAsync(file!.content)).file(`EPUB/${path}`)!.async('string');
}

/** Exports an article that has a note and a summary, and returns the text that a reader would see. */
async function exportVisibleText(format: ExportFormat, includesNotes: boolean): Promise<string> {
  const { stores, services } = await launchStores();
  const article = await saveTestArticle(stores, { title: `Title ${UNSAFE_TEXT}` });
  await saveNote(stores, { comment: `Comment\u0000 ${UNSAFE_TEXT}\n# Second line` });
  await stores.notebook.getState().saveSummary(article.id, 'In short, listen.');

  const file = await exportArticle(stores, article, format, includesNotes);
  const content = String(file?.content);
  if (format === 'text') return content;
  if (format === 'markdown') return parseArticleHtml(renderMarkdown(content)).text;
  if (format === 'epub') return parseArticleHtml(await readEpubFile(file, 'chapter-1.xhtml')).text;
  return parseArticleHtml(format === 'pdf' ? services.pdfPrinter.printedDocuments[0] : content)
    .text;
}

async function launchWithImage(bytes: Uint8Array, useCount = 1) {
  const { stores } = await launchStores();
  const article = await saveTestArticle(stores, {
    contentHtml: '<img src="/a.png">'.repeat(useCount) + createParagraphHtml(),
  });
  stores.images.setState({
    readImage: async () => ({ status: 'loaded', mimeType: 'image/png', bytes }),
  });
  return { stores, article };
}

describe('an article', () => {
  it.each([
    ['markdown', 'Reading the tide.md', 'text/markdown'],
    ['text', 'Reading the tide.txt', 'text/plain'],
    ['html', 'Reading the tide.html', 'text/html'],
    ['pdf', 'Reading the tide.pdf', 'application/pdf'],
    ['epub', 'Reading the tide.epub', 'application/epub+zip'],
  ] as const)('as %s is %j of type %s', async (format, fileName, mimeType) => {
    const { stores, article } = await launchWithArticle();

    expect(await exportArticle(stores, article, format)).toMatchObject({ fileName, mimeType });
  });

  it.each(EXPORT_FORMATS)('as %s keeps its title, notes and summaries as text', async (format) => {
    const text = await exportVisibleText(format, true);

    expect(text).toContain(`Title ${UNSAFE_TEXT}`);
    expect(text).toContain(`Comment ${UNSAFE_TEXT}\n# Second line`);
    expect(text).toContain('In short, listen.');
  });

  it('has no notes or summaries unless they are included', async () => {
    expect(await exportVisibleText('text', false)).not.toMatch(/Comment|In short/);
  });

  it('as Markdown starts with front matter that parses as YAML', async () => {
    const { stores } = await launchStores();
    const article = await saveTestArticle(stores, { title: UNSAFE_TEXT });

    const file = await exportArticle(stores, article, 'markdown');

    const properties = parseYaml(String(file?.content).split('---\n')[1]);
    expect(properties).toMatchObject({
      title: UNSAFE_TEXT,
      author: 'Staff writer',
      source: STORY_URL,
    });
  });

  it('as HTML embeds its stored images', async () => {
    const { stores, article } = await launchWithImage(PNG_BYTES);

    const file = await exportArticle(stores, article, 'html');

    expect(file?.content).toContain('<img src="data:image/png;base64,iVBORw0KGgo="');
  });

  it('as PDF uses the current reader settings', async () => {
    const { stores, services, article } = await launchWithArticle();
    stores.preferences.setState(({ reader }) => ({
      reader: { ...reader, font: 'atkinson', textSize: 24 },
    }));

    await exportArticle(stores, article, 'pdf');

    const [html] = services.pdfPrinter.printedDocuments;
    expect(html).toContain('--text-size: 24px');
    expect(html).toContain("@font-face{font-family:'Atkinson Hyperlegible'");
  });
});

it("names a selection after its first chapter in the site's order", async () => {
  const { stores } = await launchStores();
  const second = await saveTestArticle(stores, { title: 'Flood', url: `${STORY_URL}/2` });
  const chapterLinks = [{ title: '', url: second.url, relation: 'next' as const }];
  const first = await saveTestArticle(stores, { title: 'Ebb', chapterLinks });

  const file = await createFile(stores, {
    kind: 'book',
    articleIds: [second.id, first.id],
    includesNotes: false,
  });

  expect(file?.fileName).toBe('Ebb and 1 more.epub');
});

it("groups the notebook by source, with each source's notes in reading order", async () => {
  const { stores } = await launchStores();
  const createdAt = '2026-01-01T00:00:00.000Z';
  await saveNote(stores, { passage: 'Later', startOffset: 9, comment: 'Why?', createdAt });
  await saveNote(stores, {
    passage: 'Hawthorn',
    sourceUrl: 'https://example.org/hedge',
    sourceTitle: 'Hedge',
  });
  await saveNote(stores, { passage: 'Earlier', createdAt });

  const file = await createFile(stores, { kind: 'notebook' });

  expect(file?.content).toContain(
    `## [Hedge](https://example.org/hedge)\n\n> Hawthorn\n\n## [Story](${STORY_URL})\n\n> Earlier\n\n> Later\n\nWhy?\n`
  );
});

describe('failures', () => {
  it('names the article whose body is missing', async () => {
    const { stores, services, article } = await launchWithArticle();
    await services.documentFiles.deleteFile(getBodyPath(article));

    expect(await exportArticle(stores, article, 'epub')).toBeNull();
    expect(getToastMessage(stores)).toBe(exportStrings.errors.unreadable(article.title));
  });

  it.each([
    ['html', MAX_EXPORT_PAGE_BYTES, exportStrings.errors.pageTooLarge],
    ['epub', MAX_EXPORT_BOOK_BYTES, exportStrings.errors.bookTooLarge],
  ] as const)('refuses %s over %d bytes', async (format, byteLength, expectedMessage) => {
    const { stores, article } = await launchWithImage(new Uint8Array(byteLength));

    expect(await exportArticle(stores, article, format)).toBeNull();
    expect(getToastMessage(stores)).toBe(expectedMessage);
  });

  it('counts each embedded copy of an image toward the limit', async () => {
    const { stores, article } = await launchWithImage(
      new Uint8Array(MAX_EXPORT_PAGE_BYTES / 2 + 1),
      2
    );

    expect(await exportArticle(stores, article, 'html')).toBeNull();
    expect(getToastMessage(stores)).toBe(exportStrings.errors.pageTooLarge);
  });

  it('returns no file and shows no toast after cancellation', async () => {
    const { stores, article } = await launchWithArticle();
    const controller = new AbortController();

    const result = createFile(
      stores,
      { kind: 'book', articleIds: [article.id], includesNotes: false },
      controller.signal
    );
    controller.abort();

    expect(await result).toBeNull();
    expect(getToastMessage(stores)).toBeUndefined();
  });

  it('shows a toast, shares nothing and leaves no file when the write fails', async () => {
    const { stores, services } = await launchStores();
    simulateFullDisk(services.cacheFiles);

    await stores.exports.getState().shareFile(TEXT_FILE);

    expect(getToastMessage(stores)).toBe(exportStrings.errors.failed);
    expect(services.shareSheet.sharedFiles).toEqual([]);
    expect(await readAllFiles(services.cacheFiles)).toEqual({});
  });
});

describe('shared files', () => {
  it('stay intact when another of the same name is shared', async () => {
    const { stores, services } = await launchStores();

    await stores.exports.getState().shareFile(TEXT_FILE);
    await stores.exports.getState().shareFile({ ...TEXT_FILE, content: 'Flood' });

    expect(Object.values(await readAllFiles(services.cacheFiles))).toEqual(['Ebb', 'Flood']);
  });

  it('are deleted at the next launch', async () => {
    const { stores, services } = await launchStores();
    await stores.exports.getState().shareFile(TEXT_FILE);

    await launchStores(services);
    await flushPromises();

    expect(await readAllFiles(services.cacheFiles)).toEqual({});
  });
});

it('keeps the language and direction of a right-to-left article in HTML', async () => {
  const { stores } = await launchStores();
  const article = await saveTestArticle(stores, { language: 'he', textDirection: 'rtl' });

  const file = await exportArticle(stores, article, 'html');

  expect(file?.content).toContain('<html lang="he" dir="rtl">');
});
