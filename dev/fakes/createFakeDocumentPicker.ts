import type { DocumentPicker } from '@/lib/services/DocumentPicker';

/** Picks `bytes`, or is cancelled while that is `null`. */
export function createFakeDocumentPicker() {
  const picker: DocumentPicker & { bytes: Uint8Array | null } = {
    bytes: null,
    async pickDocument(maxBytes) {
      const { bytes } = picker;
      if (!bytes) return { status: 'cancelled' };
      return bytes.length > maxBytes ? { status: 'tooLarge' } : { status: 'picked', bytes };
    },
  };
  return picker;
}
