import type { PassageAnchor } from '@/lib/records/note';
import type { TextRange } from '@/lib/text/findMatches';

const CONTEXT_LENGTH = 32;

/** Returns the anchor of `range` without its outer whitespace, or `null` when nothing is left. */
export function createPassageAnchor(text: string, range: TextRange): PassageAnchor | null {
  const selectedText = text.slice(range.startOffset, range.endOffset);
  const passage = selectedText.trim();
  if (passage === '') return null;

  const startOffset = range.endOffset - selectedText.trimStart().length;
  const endOffset = startOffset + passage.length;
  return {
    passage,
    prefix: text.slice(Math.max(0, startOffset - CONTEXT_LENGTH), startOffset),
    suffix: text.slice(endOffset, endOffset + CONTEXT_LENGTH),
    startOffset,
  };
}
