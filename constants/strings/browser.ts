import { MAX_URL_LENGTH } from '@/constants/limits';

import { formatNumber } from './common';

export const browserStrings = {
  address: 'Address',
  addressTooLong: `That address is over the limit of ${formatNumber(MAX_URL_LENGTH)} characters.`,
  editAddress: (hostname: string) => `Edit address: ${hostname}`,
  forward: 'Forward',
  loadProgress: 'Page load',
  reload: 'Reload',
  stop: 'Stop loading',
  offlineMessage: 'Your library and notebook work offline',
  loadFailed: {
    title: "This page can't be opened.",
    message: (hostname: string) => `${hostname} isn't answering. Check the address and try again.`,
  },
} as const;
