import * as v from 'valibot';

import { chapterRelationSchema, textDirectionSchema } from '@/lib/records/article';

const extractedArticleSchema = v.object({
  title: v.string(),
  byline: v.nullable(v.string()),
  siteName: v.nullable(v.string()),
  language: v.nullable(v.string()),
  textDirection: textDirectionSchema,
  publishedAt: v.nullable(v.string()),
  leadImageUrl: v.nullable(v.string()),
  contentHtml: v.string(),
  chapterLinks: v.array(
    v.object({ title: v.string(), url: v.string(), relation: chapterRelationSchema })
  ),
});
/** What the extraction script reads from a page. Every value is untrusted. */
export type ExtractedArticle = v.InferOutput<typeof extractedArticleSchema>;

const pageFailureSchema = v.picklist([
  'notArticle',
  'tooManyElements',
  'tooDeep',
  'contentTooLong',
  'tooManyChapters',
]);
export type PageFailure = v.InferOutput<typeof pageFailureSchema>;

export const extractionResponseSchema = v.union([
  v.object({ article: extractedArticleSchema }),
  v.object({ failure: pageFailureSchema }),
]);
export type ExtractionResponse = v.InferOutput<typeof extractionResponseSchema>;

/** One part of a JSON-encoded ExtractionResponse. Parts arrive in order. */
export const extractionMessageSchema = v.object({
  type: v.literal('extraction'),
  requestId: v.string(),
  chunk: v.string(),
  isLast: v.boolean(),
});
export type ExtractionMessage = v.InferOutput<typeof extractionMessageSchema>;
