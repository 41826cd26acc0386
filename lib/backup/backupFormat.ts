import * as v from 'valibot';

import { articleBodySchema, type Article } from '@/lib/records/article';
import { idSchema } from '@/lib/records/fields';
import type { Folder } from '@/lib/records/folder';
import type { Note } from '@/lib/records/note';
import type { Summary } from '@/lib/records/summary';

export const BACKUP_VERSION = 1;
export const MANIFEST_NAME = 'pagewren-backup.json';

export const manifestSchema = v.object({
  schemaVersion: v.literal(BACKUP_VERSION),
  bodyFileCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

export const bodyFileSchema = v.array(v.object({ articleId: idSchema, body: articleBodySchema }));
export type BodyFile = v.InferOutput<typeof bodyFileSchema>;

export function getBodyFileName(fileIndex: number): string {
  return `bodies-${fileIndex + 1}.json`;
}

/** Each collection is stored as `<name>.json`. A backup has no tombstones. */
export interface BackupRecords {
  articles: Article[];
  folders: Folder[];
  notes: Note[];
  summaries: Summary[];
}
