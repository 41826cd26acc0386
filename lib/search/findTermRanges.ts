import { findMatches, type TextRange } from '@/lib/text/findMatches';

import { splitSearchTerms } from './splitSearchTerms';

/** Returns the ranges of `text` that match any word of `query`, sorted and without overlaps. */
export function findTermRanges(text: string, query: string): TextRange[] {
  const ranges = splitSearchTerms(query)
    .flatMap((term) => findMatches(text, term))
    .sort((left, right) => left.startOffset - right.startOffset);

  const mergedRanges: TextRange[] = [];
  for (const range of ranges) {
    const previous = mergedRanges.at(-1);
    if (!previous || range.startOffset > previous.endOffset) mergedRanges.push(range);
    else previous.endOffset = Math.max(previous.endOffset, range.endOffset);
  }
  return mergedRanges;
}
