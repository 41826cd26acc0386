import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/lib/services/DocumentPicker';

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument(maxBytes) {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    return { status: 'picked', bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
