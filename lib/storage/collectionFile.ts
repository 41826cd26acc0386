import * as v from 'valibot';

import { compileSchema } from '@/lib/records/compileSchema';
import { tombstoneSchema, type LiveRecord, type StoredRecord } from '@/lib/records/record';
import type { FileSystem } from '@/lib/services/FileSystem';
import { parseJson } from '@/lib/text/parseJson';

const SCHEMA_VERSION = 1;

export type CollectionName = 'articles' | 'folders' | 'notes' | 'summaries';

export interface CollectionSnapshot<T extends LiveRecord> {
  /** `corrupt`: the file was damaged, and `records` are those that could be recovered. */
  status: 'valid' | 'corrupt' | 'newerVersion';
  records: StoredRecord<T>[];
}

export interface CollectionFile<T extends LiveRecord> {
  readRecords(): Promise<CollectionSnapshot<T>>;
  /** Calls must not overlap. A failure at any step leaves the previous records readable. */
  writeRecords(records: StoredRecord<T>[]): Promise<void>;
}

const newerVersionSchema = v.object({
  schemaVersion: v.pipe(v.number(), v.gtValue(SCHEMA_VERSION)),
});
const envelopeSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  records: v.custom<unknown[]>(Array.isArray),
});
const isValidTombstone = compileSchema(tombstoneSchema);

export function createCollectionFile<T extends LiveRecord>(
  fileSystem: FileSystem,
  name: CollectionName,
  recordSchema: v.GenericSchema<T>
): CollectionFile<T> {
  const path = `library/${name}.json`;
  const temporaryPath = `${path}.tmp`;
  const backupPath = `${path}.bak`;
  const isValidLiveRecord = compileSchema(recordSchema);

  function isValidRecord(record: unknown): record is StoredRecord<T> {
    return isValidLiveRecord(record) || isValidTombstone(record);
  }

  function parseSnapshot(text: string): CollectionSnapshot<T> {
    const envelope = parseJson(text);
    if (!v.is(envelopeSchema, envelope)) {
      const status = v.is(newerVersionSchema, envelope) ? 'newerVersion' : 'corrupt';
      return { status, records: [] };
    }
    const records = envelope.records.filter(isValidRecord);
    return { status: records.length === envelope.records.length ? 'valid' : 'corrupt', records };
  }

  async function readSnapshot(filePath: string): Promise<CollectionSnapshot<T>> {
    try {
      return parseSnapshot(await fileSystem.readText(filePath));
    } catch {
      // iOS rejects a file that is cut inside a character. If its bytes can be read, it is corrupt.
      await fileSystem.readBytes(filePath);
      return parseSnapshot(await fileSystem.readText(filePath).catch(() => ''));
    }
  }

  async function readBackup(): Promise<CollectionSnapshot<T>> {
    if (!(await fileSystem.hasFile(backupPath))) return { status: 'valid', records: [] };
    return readSnapshot(backupPath);
  }

  /** Writes `records` to a temporary file, moves the current file to `archivePath`, renames. */
  async function replaceFile(records: StoredRecord<T>[], archivePath: string) {
    const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, records });
    await fileSystem.writeFile(temporaryPath, text);
    if (await fileSystem.hasFile(path)) {
      await fileSystem.deleteFile(archivePath);
      await fileSystem.moveFile(path, archivePath);
    }
    await fileSystem.moveFile(temporaryPath, path);
  }

  async function repairFile(validRecords: StoredRecord<T>[]): Promise<CollectionSnapshot<T>> {
    const backup = await readBackup();
    if (backup.status === 'newerVersion') return backup;
    const candidates = [...backup.records, ...validRecords];
    const records = [...new Map(candidates.map((record) => [record.id, record])).values()];
    await replaceFile(records, `${path}.corrupt-${Date.now()}`);
    return { status: 'corrupt', records };
  }

  return {
    async readRecords() {
      // The file is missing on a fresh install, and after a kill between the two renames.
      if (!(await fileSystem.hasFile(path))) return readBackup();
      const snapshot = await readSnapshot(path);
      return snapshot.status === 'corrupt' ? repairFile(snapshot.records) : snapshot;
    },

    writeRecords: (records) => replaceFile(records, backupPath),
  };
}
