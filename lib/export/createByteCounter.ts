import { MAX_EXPORT_BOOK_BYTES, MAX_EXPORT_PAGE_BYTES } from '@/constants/limits';
import { exportStrings } from '@/constants/strings/export';

import { ExportError } from './ExportError';
import type { ExportFormat } from './exportFormats';

/** Returns a function that adds to a file's size, and throws an ExportError past its limit. */
export function createByteCounter(format: ExportFormat): (byteLength: number) => void {
  const { maxBytes, message } =
    format === 'epub'
      ? { maxBytes: MAX_EXPORT_BOOK_BYTES, message: exportStrings.errors.bookTooLarge }
      : { maxBytes: MAX_EXPORT_PAGE_BYTES, message: exportStrings.errors.pageTooLarge };
  let totalBytes = 0;
  return (byteLength) => {
    totalBytes += byteLength;
    if (totalBytes > maxBytes) throw new ExportError(message);
  };
}
