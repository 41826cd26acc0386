import JSZip from 'jszip';

import type { ProgressReporter } from '@/lib/export/ProgressReporter';

export interface ArchiveEntry {
  path: string;
  content: string | Uint8Array;
}

/** Setting up a compressor costs more than a shorter text gains. EPUB needs `mimetype` stored. */
const MIN_COMPRESSED_LENGTH = 1_024;
/** Level 9 makes a book about a tenth smaller, and takes up to twice as long without a JIT. */
const COMPRESSION_LEVEL = 1;

function addEntry(zip: JSZip, { path, content }: ArchiveEntry) {
  const isText = typeof content === 'string';
  // JSZip encodes a string in chunks, which corrupts a surrogate pair that spans two of them.
  zip.file(path, isText ? new TextEncoder().encode(content) : content, {
    // Images are compressed already.
    compression: isText && content.length >= MIN_COMPRESSED_LENGTH ? 'DEFLATE' : 'STORE',
    compressionOptions: { level: COMPRESSION_LEVEL },
    createFolders: false,
  });
}

/** Returns a ZIP file with `entries` in the given order. Reports progress after each entry. */
export function createArchive(
  entries: ArchiveEntry[],
  reportProgress: ProgressReporter
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const entry of entries) addEntry(zip, entry);

  return new Promise((resolve, reject) => {
    const stream = zip.generateInternalStream({ type: 'uint8array' });
    let reportedPath: string | null = null;
    let entryCount = 0;
    stream
      .accumulate(({ currentFile }) => {
        if (!currentFile || currentFile === reportedPath) return;
        reportedPath = currentFile;
        stream.pause();
        reportProgress(++entryCount / entries.length).then(() => stream.resume(), reject);
      })
      .then(resolve, reject);
  });
}
