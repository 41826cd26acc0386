import { unzipSync, type UnzipFileFilter } from 'fflate';
import * as v from 'valibot';

import { MAX_BACKUP_ARTICLE_COUNT, MAX_BACKUP_ENTRY_BYTES } from '@/constants/limits';
import { articleSchema } from '@/lib/records/article';
import { folderSchema } from '@/lib/records/folder';
import { noteSchema } from '@/lib/records/note';
import { summarySchema } from '@/lib/records/summary';
import { parseJson } from '@/lib/text/parseJson';

import { BackupError } from './BackupError';
import {
  BACKUP_VERSION,
  bodyFileSchema,
  getBodyFileName,
  MANIFEST_NAME,
  manifestSchema,
  type BackupRecords,
  type BodyFile,
} from './backupFormat';

export interface BackupArchive {
  records: BackupRecords;
  bodyFileCount: number;
  /** Unpacks one file of bodies. Their HTML is not yet sanitized. */
  readBodyFile(fileIndex: number): BodyFile;
}

const ZIP_SIGNATURE = 'PK';
const newerManifestSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)),
});

function unpackFiles(bytes: Uint8Array, filter: UnzipFileFilter) {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new BackupError('damaged');
  }
}

function parseValue<T>(schema: v.GenericSchema<T>, value: unknown): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw new BackupError('damaged');
  return result.output;
}

/** Validates a backup's records. It and `readBodyFile` throw a BackupError that names the cause. */
export function openBackupArchive(bytes: Uint8Array): BackupArchive {
  if (String.fromCharCode(bytes[0], bytes[1]) !== ZIP_SIGNATURE) throw new BackupError('notBackup');

  const entrySizes = new Map<string, number>();
  unpackFiles(bytes, ({ name, originalSize }) => {
    entrySizes.set(name, originalSize);
    return false;
  });

  // A backup that was unzipped and zipped again has its files inside a directory.
  const manifestPath = [...entrySizes.keys()].find(
    (path) => path.split(/[/\\]/).at(-1) === MANIFEST_NAME
  );
  if (!manifestPath) throw new BackupError('notBackup');
  const directoryPrefix = manifestPath.slice(0, -MANIFEST_NAME.length);

  function readJson(name: string): unknown {
    const path = directoryPrefix + name;
    const byteLength = entrySizes.get(path);
    if (byteLength === undefined) throw new BackupError('damaged');
    // fflate allocates the declared size and never grows past it.
    if (byteLength > MAX_BACKUP_ENTRY_BYTES) throw new BackupError('entryTooLarge');
    return parseJson(
      new TextDecoder().decode(unpackFiles(bytes, (entry) => entry.name === path)[path])
    );
  }

  const manifest = readJson(MANIFEST_NAME);
  if (v.is(newerManifestSchema, manifest)) throw new BackupError('newerVersion');
  const articles = readJson('articles.json');
  if (Array.isArray(articles) && articles.length > MAX_BACKUP_ARTICLE_COUNT)
    throw new BackupError('tooManyArticles');

  return {
    records: {
      articles: parseValue(v.array(articleSchema), articles),
      folders: parseValue(v.array(folderSchema), readJson('folders.json')),
      notes: parseValue(v.array(noteSchema), readJson('notes.json')),
      summaries: parseValue(v.array(summarySchema), readJson('summaries.json')),
    },
    bodyFileCount: parseValue(manifestSchema, manifest).bodyFileCount,
    readBodyFile: (fileIndex) => parseValue(bodyFileSchema, readJson(getBodyFileName(fileIndex))),
  };
}
