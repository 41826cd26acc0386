import { MAX_URL_LENGTH } from '@/constants/limits';

import { formatNumber } from './common';

export const sharedLinkStrings = {
  notAccepted: `Pagewren opens only web links, of up to ${formatNumber(MAX_URL_LENGTH)} characters.`,
} as const;
