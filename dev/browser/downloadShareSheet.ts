import type { ShareSheet } from '@/lib/services/ShareSheet';

/** Downloads the file, in place of the system's share sheet. */
export const downloadShareSheet: ShareSheet = {
  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
