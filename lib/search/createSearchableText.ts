import type { SearchEntry } from '@/lib/services/SearchIndex';

import { splitSearchTerms } from './splitSearchTerms';

/**
 * Returns the text in which terms are looked up. A term never spans two words, so each distinct
 * word is needed only once, which shrinks the index and its position lists.
 */
export function createSearchableText({ title, byline, text }: SearchEntry): string {
  return splitSearchTerms(`${title} ${byline ?? ''} ${text}`).join(' ');
}
