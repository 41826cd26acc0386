import * as v from 'valibot';

import type { CollectionName } from '@/lib/storage/collectionFile';

import { articleSchema } from './article';
import { folderSchema } from './folder';
import { noteSchema } from './note';
import { tombstoneSchema, type LiveRecord } from './record';
import { summarySchema } from './summary';

function createEntrySchema<Name extends CollectionName, T extends LiveRecord>(
  collection: Name,
  recordSchema: v.GenericSchema<T>
) {
  return v.object({
    collection: v.literal(collection),
    record: v.union([recordSchema, tombstoneSchema]),
  });
}

/** A record or tombstone together with the name of its collection. */
export const collectionEntrySchema = v.variant('collection', [
  createEntrySchema('articles', articleSchema),
  createEntrySchema('folders', folderSchema),
  createEntrySchema('notes', noteSchema),
  createEntrySchema('summaries', summarySchema),
]);
export type CollectionEntry = v.InferOutput<typeof collectionEntrySchema>;
