import { foldText } from '@/lib/text/foldText';

/** SQLite ends a string at NUL, so it separates words as whitespace does. */
const SEPARATORS = /[\s\0]+/;

/** Returns the distinct words of `text`, without case and accents. Punctuation is kept. */
export function splitSearchTerms(text: string): string[] {
  const terms = new Set(foldText(text).split(SEPARATORS));
  terms.delete('');
  return [...terms];
}
