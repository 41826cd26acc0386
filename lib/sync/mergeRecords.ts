interface VersionedRecord {
  id: string;
  /** An ISO 8601 time. */
  updatedAt: string;
  deleted: boolean;
}

/** Serializes with sorted keys, so that the result does not depend on how a record was built. */
function serializeRecord(record: VersionedRecord): string {
  return JSON.stringify(Object.entries(record).sort(([left], [right]) => (left < right ? -1 : 1)));
}

/**
 * Returns whether `candidate` replaces `current`. The order is total, and so the same on every
 * device: the later `updatedAt`, then a tombstone, then the greater serialized content.
 */
export function isNewerRecord(
  candidate: VersionedRecord,
  current: VersionedRecord | undefined
): boolean {
  if (!current) return true;
  const differenceMs = Date.parse(candidate.updatedAt) - Date.parse(current.updatedAt);
  if (differenceMs !== 0) return differenceMs > 0;
  if (candidate.deleted !== current.deleted) return candidate.deleted;
  return serializeRecord(candidate) > serializeRecord(current);
}

/** Returns the newest version of every record of either side, tombstones included. */
export function mergeRecords<T extends VersionedRecord>(
  localRecords: T[],
  remoteRecords: T[]
): T[] {
  const recordsById = new Map<string, T>();
  for (const record of [...localRecords, ...remoteRecords]) {
    if (isNewerRecord(record, recordsById.get(record.id))) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}
