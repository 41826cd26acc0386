import * as v from 'valibot';

import { idSchema, timestampSchema } from './fields';

/** The fields that every record of a collection has. */
export const liveRecordEntries = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: v.literal(false),
};

export interface LiveRecord {
  id: string;
  updatedAt: string;
  deleted: false;
}

/** What remains of a deleted record, so that the deletion reaches other devices. */
export const tombstoneSchema = v.object({
  ...liveRecordEntries,
  deleted: v.literal(true),
  /** Set on a folder that was merged into another of the same name, so that its articles follow. */
  mergedIntoId: v.optional(idSchema),
});
export type Tombstone = v.InferOutput<typeof tombstoneSchema>;

export type StoredRecord<T extends LiveRecord> = T | Tombstone;

/** Returns the current time, or 1 ms after `previous.updatedAt` when the clock is behind that. */
export function createTimestamp(previous?: { updatedAt: string }): string {
  const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestMs)).toISOString();
}

/** Stamps a change that the app derives by itself, so that any later edit by the user replaces it. */
export function createDerivedTimestamp(previous: { updatedAt: string }): string {
  return new Date(Date.parse(previous.updatedAt) + 1).toISOString();
}

export function updateRecord<T extends LiveRecord>(record: T, changes: Partial<T>): T {
  return { ...record, ...changes, updatedAt: createTimestamp(record) };
}

export function createTombstone(record: LiveRecord): Tombstone {
  return { id: record.id, updatedAt: createTimestamp(record), deleted: true };
}

export function isLiveRecord<T extends LiveRecord>(
  record: StoredRecord<T> | undefined
): record is T {
  return record?.deleted === false;
}
