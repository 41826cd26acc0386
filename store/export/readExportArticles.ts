import { exportStrings } from '@/constants/strings/export';
import { parseArticleHtml } from '@/lib/article/parseArticleHtml';
import { createAnnotationLookup } from '@/lib/export/createAnnotationLookup';
import { createByteCounter } from '@/lib/export/createByteCounter';
import { createAnnotationsHtml } from '@/lib/export/createNotesHtml';
import type { ExportImage } from '@/lib/export/epub/EpubBook';
import type { ExportArticle } from '@/lib/export/ExportArticle';
import { ExportError } from '@/lib/export/ExportError';
import type { ExportFormat } from '@/lib/export/exportFormats';
import type { ProgressReporter } from '@/lib/export/ProgressReporter';

import type { ExportContext } from './ExportContext';

const { errors } = exportStrings;

/**
 * Reads at least one article from this device. An image that several of them use comes with the
 * first that has it stored. Rejects with an ExportError.
 */
export async function readExportArticles(
  { articles, images, library, notes, summaries }: ExportContext,
  articleIds: string[],
  { format, includesNotes }: { format: ExportFormat; includesNotes: boolean },
  reportProgress: ProgressReporter
): Promise<ExportArticle[]> {
  const records = articleIds.flatMap((id) => articles.getState().getRecord(id) ?? []);
  if (records.length === 0) throw new ExportError(errors.deleted);

  const getAnnotations = createAnnotationLookup({
    notes: includesNotes ? notes.getState().records : [],
    summaries: includesNotes ? summaries.getState().records : [],
  });
  const hasImages = format !== 'markdown' && format !== 'text';
  const loadedUrls = new Set<string>();
  const exportArticles: ExportArticle[] = [];
  const countBytes = createByteCounter(format);

  for (const metadata of records) {
    const progress = exportArticles.length / records.length;
    await reportProgress(progress);
    const body = (await library.getState().readArticleContent(metadata.id))?.body;
    if (!body) throw new ExportError(errors.unreadable(metadata.title));
    countBytes(body.contentHtml.length);

    const articleImages: ExportImage[] = [];
    for (const url of hasImages ? parseArticleHtml(body.contentHtml).imageUrls : []) {
      if (loadedUrls.has(url)) continue;
      await reportProgress(progress);
      const image = await images.getState().readImage(metadata.id, url);
      if (image.status !== 'loaded') continue;
      countBytes(image.bytes.length);
      loadedUrls.add(url);
      articleImages.push({ url, mimeType: image.mimeType, bytes: image.bytes });
    }

    const contentHtml = body.contentHtml + createAnnotationsHtml(getAnnotations(metadata));
    exportArticles.push({ metadata, body: { ...body, contentHtml }, images: articleImages });
  }
  return exportArticles;
}
