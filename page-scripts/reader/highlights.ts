import { findPassageRange } from '@/lib/notebook/findPassageRange';
import type { Highlight } from '@/lib/reader/readerProtocol';

import { replaceMarks, type MarkedRange } from './marks';
import { postEvent } from './postEvent';
import type { ScrollAnchor } from './scrollAnchor';
import type { TextIndex } from './TextIndex';

export const HIGHLIGHT_CLASS = 'highlight';

const getRangeLength = (range: MarkedRange) => range.endOffset - range.startOffset;

export function createHighlightController(index: TextIndex, scrollAnchor: ScrollAnchor) {
  let ranges: MarkedRange[] = [];

  return {
    setHighlights(highlights: Highlight[]) {
      ranges = highlights.flatMap(({ noteId, anchor }) => {
        const range = findPassageRange(index.text, anchor);
        return range ? [{ ...range, key: noteId }] : [];
      });
      // Shortest first, so that a passage inside a longer one can still be tapped.
      ranges.sort((left, right) => getRangeLength(left) - getRangeLength(right));
      replaceMarks(index, HIGHLIGHT_CLASS, ranges);
    },

    scrollToHighlight(noteId: string) {
      const range = ranges.find(({ key }) => key === noteId);
      if (range) scrollAnchor.scrollToOffset(range.startOffset, innerHeight / 4);
      else postEvent({ type: 'highlightNotFound' });
    },
  };
}
