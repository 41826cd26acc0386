import searchApproximately from 'approx-string-match';

import type { PassageAnchor } from '@/lib/records/note';
import type { TextRange } from '@/lib/text/findMatches';

/** An edited passage still matches while at most this share of its characters differs. */
const MAX_ERROR_RATE = 0.2;
/** Bounds the approximate search, whose time is proportional to the errors that it allows. */
const MAX_ERROR_COUNT = 256;
/** A shorter passage, such as one word, recurs by chance, so its context must agree too. */
const MIN_DISTINCTIVE_LENGTH = 16;
const MIN_CONTEXT_MATCH_LENGTH = 5;

/** Returns how many characters on either side of `range` agree with the anchor's context. */
function measureContextMatch(
  text: string,
  range: TextRange,
  { prefix, suffix }: PassageAnchor
): number {
  let prefixLength = 0;
  while (
    prefixLength < prefix.length &&
    text[range.startOffset - 1 - prefixLength] === prefix[prefix.length - 1 - prefixLength]
  ) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    suffixLength < suffix.length &&
    text[range.endOffset + suffixLength] === suffix[suffixLength]
  ) {
    suffixLength++;
  }
  return prefixLength + suffixLength;
}

function findExactRanges(text: string, passage: string): TextRange[] {
  const ranges: TextRange[] = [];
  for (
    let offset = text.indexOf(passage);
    offset >= 0;
    offset = text.indexOf(passage, offset + 1)
  ) {
    ranges.push({ startOffset: offset, endOffset: offset + passage.length });
  }
  return ranges;
}

function findApproximateRanges(text: string, passage: string): TextRange[] {
  const maxErrorCount = Math.min(MAX_ERROR_COUNT, Math.floor(passage.length * MAX_ERROR_RATE));
  return searchApproximately(text, passage, maxErrorCount).map(({ start, end }) => ({
    startOffset: start,
    endOffset: end,
  }));
}

/** Returns the range whose context agrees most and, among equals, the nearest to the old offset. */
function selectBestRange(
  text: string,
  ranges: TextRange[],
  anchor: PassageAnchor
): TextRange | null {
  const { passage, prefix, suffix, startOffset } = anchor;
  const isDistinctive = passage.length >= MIN_DISTINCTIVE_LENGTH;

  let bestRange: TextRange | null = null;
  let bestMatchLength = isDistinctive
    ? 0
    : Math.min(MIN_CONTEXT_MATCH_LENGTH, prefix.length + suffix.length);
  let bestDistance = Infinity;
  for (const range of ranges) {
    const matchLength = measureContextMatch(text, range, anchor);
    const distance = Math.abs(range.startOffset - startOffset);
    if (
      matchLength > bestMatchLength ||
      (matchLength === bestMatchLength && distance < bestDistance)
    ) {
      bestRange = range;
      bestMatchLength = matchLength;
      bestDistance = distance;
    }
  }
  return bestRange;
}

/** Locates a saved passage in `text`, which may have changed. Returns `null` when it is gone. */
export function findPassageRange(text: string, anchor: PassageAnchor): TextRange | null {
  const { passage, prefix, suffix, startOffset } = anchor;
  if (passage === '') return null;

  const contextOffset = startOffset - prefix.length;
  if (contextOffset >= 0 && text.startsWith(prefix + passage + suffix, contextOffset)) {
    return { startOffset, endOffset: startOffset + passage.length };
  }
  return (
    selectBestRange(text, findExactRanges(text, passage), anchor) ??
    selectBestRange(text, findApproximateRanges(text, passage), anchor)
  );
}
