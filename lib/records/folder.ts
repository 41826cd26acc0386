import * as v from 'valibot';

import { MAX_FOLDER_NAME_LENGTH } from '@/constants/limits';
import { libraryStrings } from '@/constants/strings/library';

import { timestampSchema } from './fields';
import { liveRecordEntries } from './record';

const { nameErrors } = libraryStrings.folders;

export const folderNameSchema = v.pipe(
  v.string(),
  v.nonEmpty(nameErrors.empty),
  // Counts code points, so that a character outside the Basic Multilingual Plane counts once.
  v.check((name) => [...name].length <= MAX_FOLDER_NAME_LENGTH, nameErrors.tooLong)
);

export const folderSchema = v.object({
  ...liveRecordEntries,
  name: folderNameSchema,
  createdAt: timestampSchema,
});
export type Folder = v.InferOutput<typeof folderSchema>;
