import * as v from 'valibot';

import { MAX_CHAPTER_LINK_COUNT, MAX_CONTENT_HTML_LENGTH } from '@/constants/limits';

import { digestSchema, httpUrlSchema, idSchema, timestampSchema, titleSchema } from './fields';
import { liveRecordEntries } from './record';

export const languageTagSchema = v.pipe(v.string(), v.regex(/^[a-z]{2,3}(?:-[a-z\d]{2,8}){0,3}$/i));

export const textDirectionSchema = v.picklist(['ltr', 'rtl']);
export type TextDirection = v.InferOutput<typeof textDirectionSchema>;

export const chapterRelationSchema = v.picklist(['next', 'previous', 'chapter']);

const chapterLinkSchema = v.object({
  title: titleSchema,
  url: httpUrlSchema,
  relation: chapterRelationSchema,
});
export type ChapterLink = v.InferOutput<typeof chapterLinkSchema>;

/** The part of an article that is stored in its own file and read only when it is opened. */
export const articleBodySchema = v.object({
  contentHtml: v.pipe(v.string(), v.maxLength(MAX_CONTENT_HTML_LENGTH)),
  chapterLinks: v.pipe(v.array(chapterLinkSchema), v.maxLength(MAX_CHAPTER_LINK_COUNT)),
});
export type ArticleBody = v.InferOutput<typeof articleBodySchema>;

/** The fields that a conversion produces, as opposed to those that the user controls. */
const articleMetadataSchema = v.object({
  id: idSchema,
  url: httpUrlSchema,
  title: titleSchema,
  byline: v.nullable(titleSchema),
  siteName: titleSchema,
  language: v.nullable(languageTagSchema),
  textDirection: textDirectionSchema,
  publishedAt: v.nullable(timestampSchema),
  leadImageUrl: v.nullable(httpUrlSchema),
  readingMinutes: v.number(),
  textLength: v.number(),
  contentHash: digestSchema,
});
export type ArticleMetadata = v.InferOutput<typeof articleMetadataSchema>;

export const articleSchema = v.object({
  ...articleMetadataSchema.entries,
  ...liveRecordEntries,
  folderId: v.nullable(idSchema),
  isFavorite: v.boolean(),
  savedAt: timestampSchema,
});
export type Article = v.InferOutput<typeof articleSchema>;

/** A sanitized article that can be shown, whether or not it is in the library. */
export interface ArticleContent {
  metadata: ArticleMetadata;
  body: ArticleBody;
}
