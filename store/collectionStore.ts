import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { commonStrings } from '@/constants/strings/common';
import {
  createTimestamp,
  createTombstone,
  isLiveRecord,
  updateRecord,
  type LiveRecord,
  type StoredRecord,
} from '@/lib/records/record';
import type { CollectionFile } from '@/lib/storage/collectionFile';

import type { ToastStore } from './toastStore';

export type CollectionStatus = 'loading' | 'ready' | 'readFailed' | 'newerVersion';

type RecordMap<T extends LiveRecord> = ReadonlyMap<string, StoredRecord<T>>;

export interface CollectionState<T extends LiveRecord> {
  status: CollectionStatus;
  /** Live records, in the order in which they were first stored. */
  records: T[];
  /** Live records and tombstones. */
  recordsById: RecordMap<T>;
  getRecord(id: string): T | undefined;
  /** Reads the file unless it is loaded already. Await this before reading `records`. */
  loadRecords(): Promise<void>;
  /**
   * Inserts or replaces, in one write, the records that `getChanges` derives from the latest
   * state. State changes only after the write. On failure, shows a toast and resolves `false`.
   */
  upsertRecords(getChanges: (recordsById: RecordMap<T>) => StoredRecord<T>[]): Promise<boolean>;
  updateRecords(ids: string[], changes: Partial<T>): Promise<boolean>;
  deleteRecords(ids: string[]): Promise<boolean>;
  /** Revives those of `records` that are deleted or unknown, with a new `updatedAt`. */
  restoreRecords(records: T[]): Promise<boolean>;
}

export type CollectionStore<T extends LiveRecord> = StoreApi<CollectionState<T>>;

export function createCollectionStore<T extends LiveRecord>(
  file: CollectionFile<T>,
  toast: ToastStore
): CollectionStore<T> {
  const enqueueTask = pLimit(1);
  const { showError } = toast.getState();

  return createStore<CollectionState<T>>((set, get) => {
    async function readFileOnce() {
      if (get().status === 'ready') return;
      const snapshot = await file.readRecords().catch(() => null);
      if (!snapshot) return set({ status: 'readFailed' });
      if (snapshot.status === 'newerVersion') return set({ status: 'newerVersion' });
      if (snapshot.status === 'corrupt') showError(commonStrings.storage.recovered);

      const recordsById = new Map(snapshot.records.map((record) => [record.id, record]));
      set({ status: 'ready', recordsById, records: snapshot.records.filter(isLiveRecord) });
    }

    async function writeChanges(changes: StoredRecord<T>[]): Promise<boolean> {
      if (changes.length === 0) return true;
      const recordsById = new Map(get().recordsById);
      for (const record of changes) recordsById.set(record.id, record);
      const storedRecords = [...recordsById.values()];
      try {
        await file.writeRecords(storedRecords);
      } catch {
        showError(commonStrings.storage.writeFailed);
        return false;
      }
      set({ recordsById, records: storedRecords.filter(isLiveRecord) });
      return true;
    }

    function getLiveRecords(ids: string[]): T[] {
      return ids.flatMap((id) => get().getRecord(id) ?? []);
    }

    return {
      status: 'loading',
      records: [],
      recordsById: new Map(),

      getRecord(id) {
        const record = get().recordsById.get(id);
        return isLiveRecord(record) ? record : undefined;
      },

      loadRecords: () => enqueueTask(readFileOnce),

      upsertRecords: (getChanges) =>
        enqueueTask(async () => {
          await readFileOnce();
          const { status, recordsById } = get();
          if (status === 'readFailed' || status === 'newerVersion') {
            showError(commonStrings.storage[status]);
            return false;
          }
          return writeChanges(getChanges(recordsById));
        }),

      updateRecords: (ids, changes) =>
        get().upsertRecords(() =>
          getLiveRecords(ids).map((record) => updateRecord(record, changes))
        ),

      deleteRecords: (ids) => get().upsertRecords(() => getLiveRecords(ids).map(createTombstone)),

      restoreRecords: (records) =>
        get().upsertRecords((recordsById) =>
          records
            .filter((record) => !isLiveRecord(recordsById.get(record.id)))
            .map((record) => ({
              ...record,
              updatedAt: createTimestamp(recordsById.get(record.id) ?? record),
            }))
        ),
    };
  });
}
