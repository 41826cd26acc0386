import { MAX_URL_LENGTH } from '@/constants/limits';

import { parseHttpUrl } from './parseHttpUrl';

/** The URL must start a word, so that one nested in `javascript:` or another scheme is ignored. */
const URL_IN_TEXT = /(?:^|[\s<"“「：]|(?:^|\s)\()(https?:\/\/[^\s<>"”」]+)/i;

/** Returns the first http(s) URL in shared text, which apps often put after a title. */
export function findSharedUrl(text: string): string | null {
  let candidate = URL_IN_TEXT.exec(text)?.[1];
  if (!candidate || candidate.length > MAX_URL_LENGTH) return null;

  if (candidate !== text.trim()) {
    candidate = candidate.replace(/[.,;!?。]+$/, '');
    if (!candidate.includes('(')) candidate = candidate.replace(/\)$/, '');
  }
  return parseHttpUrl(candidate)?.href ?? null;
}
