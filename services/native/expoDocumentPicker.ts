import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker } from '@/lib/services/DocumentPicker';

export const expoDocumentPicker: DocumentPicker = {
  async pickDocument(maxBytes) {
    // File providers disagree on the MIME type of a zip, so every type can be picked.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return { status: 'cancelled' };

    const cachedCopy = new File(result.assets[0].uri);
    try {
      if (cachedCopy.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
