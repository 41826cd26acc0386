import * as v from 'valibot';

import { MAX_SUMMARY_INPUT_LENGTH } from '@/constants/limits';

import { idSchema, timestampSchema } from './fields';
import { liveRecordEntries } from './record';

export const summarySchema = v.object({
  ...liveRecordEntries,
  articleId: idSchema,
  text: v.pipe(v.string(), v.maxLength(MAX_SUMMARY_INPUT_LENGTH)),
  createdAt: timestampSchema,
});
export type Summary = v.InferOutput<typeof summarySchema>;
