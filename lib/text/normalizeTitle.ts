import { MAX_TITLE_LENGTH } from '@/constants/limits';

import { truncateText } from './truncateText';

/** Returns `text` as one line, without control characters, of at most MAX_TITLE_LENGTH. */
export function normalizeTitle(text: string): string {
  return truncateText(text.replace(/[\s\p{Cc}]+/gu, ' ').trim(), MAX_TITLE_LENGTH);
}
