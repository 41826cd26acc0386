import * as v from 'valibot';

import { articleBodySchema } from '@/lib/records/article';
import { collectionEntrySchema } from '@/lib/records/collectionEntry';
import type { CryptoProvider } from '@/lib/services/CryptoProvider';
import type { RemoteBatch, SyncDirectory, SyncKind, SyncStore } from '@/lib/services/SyncStore';
import { serializeBody } from '@/lib/storage/articleBodyFiles';
import { parseJson } from '@/lib/text/parseJson';

import {
  getBatchFileName,
  getBodyFileName,
  isBatchFileName,
  isBodyFileName,
  SYNC_FORMAT_VERSION,
} from './fileNames';

const batchSchema = v.object({
  schemaVersion: v.literal(SYNC_FORMAT_VERSION),
  records: v.array(v.unknown()),
});

/** Implements SyncStore as batch files and body files in `directory`. */
export function createBatchSyncStore(
  kind: SyncKind,
  directory: SyncDirectory,
  crypto: CryptoProvider
): SyncStore {
  const readJson = async (fileName: string) =>
    parseJson((await directory.readFile(fileName)) ?? '');

  async function readBatch(fileName: string): Promise<RemoteBatch> {
    const batch = await readJson(fileName);
    if (!v.is(batchSchema, batch)) return { fileName, entries: [], isComplete: false };
    const entries = batch.records.flatMap((record) => {
      const { success, output } = v.safeParse(collectionEntrySchema, record);
      return success ? [output] : [];
    });
    return { fileName, entries, isComplete: entries.length === batch.records.length };
  }

  return {
    kind,
    available: () => directory.isAvailable(),

    async pull(seenFileNames = new Set()) {
      const listedNames = await directory.listFileNames();
      const fileNames = new Set(
        listedNames.filter((name) => isBatchFileName(name) || isBodyFileName(name))
      );
      const batches: RemoteBatch[] = [];
      for (const fileName of fileNames) {
        if (isBatchFileName(fileName) && !seenFileNames.has(fileName))
          batches.push(await readBatch(fileName));
      }
      return { fileNames, batches };
    },

    async push({ writerId, entries }) {
      const fileName = getBatchFileName(writerId, crypto.createUuid());
      await directory.writeFile(
        fileName,
        JSON.stringify({ schemaVersion: SYNC_FORMAT_VERSION, records: entries })
      );
      return fileName;
    },

    async pullBody(contentHash) {
      const { success, output } = v.safeParse(
        articleBodySchema,
        await readJson(getBodyFileName(contentHash))
      );
      return success ? output : null;
    },

    pushBody: (contentHash, body) =>
      directory.writeFile(getBodyFileName(contentHash), serializeBody(body)),
    deleteFile: (fileName) => directory.deleteFile(fileName),
  };
}
