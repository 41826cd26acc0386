import { exportStrings } from '@/constants/strings/export';
import { buildEpub } from '@/lib/export/buildEpub';
import { createEpubBook } from '@/lib/export/createEpubBook';
import { createFileName } from '@/lib/export/createFileName';
import { createHtmlDocument } from '@/lib/export/createHtmlDocument';
import { createNotebookMarkdown } from '@/lib/export/createNotebookMarkdown';
import type { ExportArticle } from '@/lib/export/ExportArticle';
import { ExportError } from '@/lib/export/ExportError';
import type { ExportFile } from '@/lib/export/exportFiles';
import { FILE_TYPES, type ExportFormat } from '@/lib/export/exportFormats';
import type { ExportRequest } from '@/lib/export/ExportRequest';
import { createStepReporter, type ProgressReporter } from '@/lib/export/ProgressReporter';
import { sortChapters } from '@/lib/export/sortChapters';
import { createMarkdownDocument, createTextDocument } from '@/lib/export/textDocuments';

import type { ExportContext } from './ExportContext';
import { readExportArticles } from './readExportArticles';

/** The part of the progress bar that reading the articles fills. */
const READ_SHARE = 0.2;

function describeFile(
  title: string,
  format: ExportFormat,
  content: ExportFile['content']
): ExportFile {
  const { extension, mimeType } = FILE_TYPES[format];
  return { fileName: createFileName(title, extension), mimeType, content };
}

async function convertArticle(
  { pdfPrinter, preferences }: ExportContext,
  article: ExportArticle,
  format: ExportFormat,
  reportProgress: ProgressReporter
): Promise<ExportFile['content']> {
  const { id, title } = article.metadata;
  const readerSettings = preferences.getState().reader;
  switch (format) {
    case 'markdown':
      return createMarkdownDocument(article);
    case 'text':
      return createTextDocument(article);
    case 'html':
      return createHtmlDocument(article, readerSettings);
    case 'pdf':
      return pdfPrinter.printHtml(createHtmlDocument(article, readerSettings)).catch((cause) => {
        throw new ExportError(exportStrings.errors.printFailed, { cause });
      });
    case 'epub':
      return buildEpub(createEpubBook(id, title, [article]), reportProgress);
  }
}

/** Builds the file in memory, without using the network. */
export async function createExportFile(
  context: ExportContext,
  request: ExportRequest,
  reportProgress: ProgressReporter
): Promise<ExportFile> {
  const reportReading = createStepReporter(reportProgress, 0, READ_SHARE);
  const reportConversion = createStepReporter(reportProgress, READ_SHARE, 1);

  switch (request.kind) {
    case 'article': {
      const { articleId, format } = request;
      const [article] = await readExportArticles(context, [articleId], request, reportReading);
      const content = await convertArticle(context, article, format, reportConversion);
      return describeFile(article.metadata.title, format, content);
    }
    case 'book': {
      const options = { format: 'epub', includesNotes: request.includesNotes } as const;
      const articles = sortChapters(
        await readExportArticles(context, request.articleIds, options, reportReading)
      );
      const title =
        request.title ??
        exportStrings.book.selectionTitle(articles[0].metadata.title, articles.length - 1);
      const book = createEpubBook(context.crypto.createUuid(), title, articles);
      return describeFile(title, 'epub', await buildEpub(book, reportConversion));
    }
    case 'notebook': {
      const markdown = await createNotebookMarkdown(
        context.notes.getState().records,
        reportProgress
      );
      return describeFile(exportStrings.document.notebook, 'markdown', markdown);
    }
  }
}
