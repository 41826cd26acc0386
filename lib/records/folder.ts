import * as v from 'valibot';

import { MAX_FOLDER_NAME_LENGTH } from '@/constants/limits';

import { timestampSchema } from './fields';
import { liveRecordEntries } from './record';

export const folderSchema = v.object({
  ...liveRecordEntries,
  name: v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_FOLDER_NAME_LENGTH)),
  createdAt: timestampSchema,
});
export type Folder = v.InferOutput<typeof folderSchema>;
