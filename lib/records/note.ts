import * as v from 'valibot';

import { MAX_NOTE_TEXT_LENGTH } from '@/constants/limits';

import { httpUrlSchema, idSchema, timestampSchema, titleSchema } from './fields';
import { liveRecordEntries } from './record';

const noteTextSchema = v.pipe(v.string(), v.maxLength(MAX_NOTE_TEXT_LENGTH));

/** Locates a passage in an article's text: by its words, their context and their offset. */
export const passageAnchorSchema = v.object({
  passage: v.string(),
  prefix: noteTextSchema,
  suffix: noteTextSchema,
  startOffset: v.number(),
});
export type PassageAnchor = v.InferOutput<typeof passageAnchorSchema>;

export const noteSchema = v.object({
  ...liveRecordEntries,
  ...passageAnchorSchema.entries,
  passage: noteTextSchema,
  articleId: v.nullable(idSchema),
  sourceUrl: httpUrlSchema,
  sourceTitle: titleSchema,
  comment: noteTextSchema,
  createdAt: timestampSchema,
});
export type Note = v.InferOutput<typeof noteSchema>;
