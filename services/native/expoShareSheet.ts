import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/lib/services/ShareSheet';

export const expoShareSheet: ShareSheet = {
  // iOS ignores `mimeType` and derives the type from the extension.
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
