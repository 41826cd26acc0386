import { createArchive } from './epub/createArchive';
import { createChapter, type ChapterResource } from './epub/createChapter';
import { createImagePackager } from './epub/createImagePackager';
import { createNavigation } from './epub/createNavigation';
import { createContainerDocument, createPackageDocument } from './epub/createPackageDocument';
import type { EpubBook } from './epub/EpubBook';
import { STYLESHEET } from './epub/stylesheet';
import { FILE_TYPES } from './exportFormats';
import { createStepReporter, type ProgressReporter } from './ProgressReporter';

const CONTENT_DIRECTORY = 'EPUB';
const PACKAGE_PATH = `${CONTENT_DIRECTORY}/package.opf`;
/** Converting the chapters takes about this part of the time, and compressing them the rest. */
const CONVERSION_SHARE = 0.2;

/** Returns an EPUB 3 file. An image that is not in `book.images` is replaced by its description. */
export async function buildEpub(
  book: EpubBook,
  reportProgress: ProgressReporter = async () => {}
): Promise<Uint8Array> {
  const chapterCount = book.chapters.length;
  if (chapterCount === 0) throw new RangeError('book.chapters must not be empty');

  const imagePackager = createImagePackager(book.images);
  const chapters: ChapterResource[] = [];
  for (let chapterIndex = 0; chapterIndex < chapterCount; chapterIndex++) {
    await reportProgress((CONVERSION_SHARE * chapterIndex) / chapterCount);
    chapters.push(createChapter(book, chapterIndex, imagePackager));
  }

  const navigation = createNavigation(book, chapters);
  const resources = [navigation, STYLESHEET, ...chapters, ...imagePackager.listResources()];
  return createArchive(
    [
      { path: 'mimetype', content: FILE_TYPES.epub.mimeType },
      { path: 'META-INF/container.xml', content: createContainerDocument(PACKAGE_PATH) },
      { path: PACKAGE_PATH, content: createPackageDocument(book, resources, chapters) },
      ...resources.map(({ path, content }) => ({ path: `${CONTENT_DIRECTORY}/${path}`, content })),
    ],
    createStepReporter(reportProgress, CONVERSION_SHARE, 1)
  );
}
