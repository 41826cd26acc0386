import type * as v from 'valibot';

import { articleSchema } from '@/lib/records/article';
import { folderSchema } from '@/lib/records/folder';
import { noteSchema } from '@/lib/records/note';
import type { LiveRecord } from '@/lib/records/record';
import { summarySchema } from '@/lib/records/summary';
import type { FileSystem } from '@/lib/services/FileSystem';
import { createCollectionFile, type CollectionName } from '@/lib/storage/collectionFile';

import { createCollectionStore } from './collectionStore';
import type { ToastStore } from './toastStore';

export function createCollections(documentFiles: FileSystem, toast: ToastStore) {
  function createCollection<T extends LiveRecord>(
    name: CollectionName,
    schema: v.GenericSchema<T>
  ) {
    return createCollectionStore(createCollectionFile(documentFiles, name, schema), toast);
  }

  return {
    articles: createCollection('articles', articleSchema),
    folders: createCollection('folders', folderSchema),
    notes: createCollection('notes', noteSchema),
    summaries: createCollection('summaries', summarySchema),
  };
}

export type Collections = ReturnType<typeof createCollections>;
