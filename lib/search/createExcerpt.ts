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

/** Returns the offset in `line` of the first match of the folded `term`, or -1. */
function findMatchOffset(line: string, term: string): number {
  const foldedLine = foldText(line);
  const foldedOffset = foldedLine.indexOf(term);
  // findMatches is much slower, and needed only when folding has shifted the offsets.
  if (foldedOffset === -1 || foldedLine.length === line.length) return foldedOffset;
  return findMatches(line, term)[0]?.startOffset ?? foldedOffset;
}

/**
 * Returns the part of `text` around the match at which the Reader opens: the whole `query` if
 * `text` has it, otherwise its first word that `text` has. Without either, returns the opening.
 */
export function createExcerpt(text: string, query: string): string {
  const terms = splitSearchTerms(query);
  const lines = text.split('\n');
  for (const candidate of new Set([terms.join(' '), ...terms])) {
    for (const line of lines) {
      const matchOffset = findMatchOffset(line, candidate);
      if (matchOffset !== -1) return cutExcerpt(line, matchOffset);
    }
  }
  return cutExcerpt(lines[0], 0);
}
