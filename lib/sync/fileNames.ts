export const SYNC_FORMAT_VERSION = 1;

/** The random `batchId` keeps names distinct even when a cloned device has the same `writerId`. */
export function getBatchFileName(writerId: string, batchId: string): string {
  return `v${SYNC_FORMAT_VERSION}-${writerId}-${batchId}.json`;
}

export function getBodyFileName(contentHash: string): string {
  return `body-${contentHash}.json`;
}

/** Also matches the batches of newer format versions. */
export function isBatchFileName(fileName: string): boolean {
  return /^v\d+-[\da-f-]+\.json$/.test(fileName);
}

export function isBodyFileName(fileName: string): boolean {
  return /^body-[\da-f]{64}\.json$/.test(fileName);
}
