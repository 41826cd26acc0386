import { findMatches } from '@/lib/text/findMatches';
import { foldText } from '@/lib/text/foldText';
import { truncateText } from '@/lib/text/truncateText';

import { splitSearchTerms } from './splitSearchTerms';

/** Short enough that the match falls within the two lines of the narrowest row. */
const LEADING_CONTEXT_LENGTH = 24;
const MAX_EXCERPT_LENGTH = 240;
const LEADING_LOW_SURROGATE = /^[\uDC00-\uDFFF]/;

function cutExcerpt(line: string, matchOffset: number): string {
  if (matchOffset <= LEADING_CONTEXT_LENGTH) return truncateText(line, MAX_EXCERPT_LENGTH);
  const context = line.slice(matchOffset - LEADING_CONTEXT_LENGTH, matchOffset);
  // Starts at a word, or at a whole character in a script without spaces.
  const prefix = context.slice(context.indexOf(' ') + 1).replace(LEADING_LOW_SURROGATE, '');
  return `…${prefix}${truncateText(line.slice(matchOffset), MAX_EXCERPT_LENGTH)}`;
}

/**
 * Returns the part of `text` around the match at which the Reader opens: the whole `query` if
 * `text` has it, otherwise its first word that `text` has. Without either, returns the opening.
 */
export function createExcerpt(text: string, query: string): string {
  const terms = splitSearchTerms(query);
  const lines = text.split('\n');
  for (const candidate of new Set([terms.join(' '), ...terms])) {
    const matchingLine = lines.find((line) => foldText(line).includes(candidate));
    if (matchingLine) {
      return cutExcerpt(matchingLine, findMatches(matchingLine, candidate)[0]?.startOffset ?? 0);
    }
  }
  return cutExcerpt(lines[0], 0);
}
