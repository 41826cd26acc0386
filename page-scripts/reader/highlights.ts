import { notebookStrings } from '@/constants/strings/notebook';
import { findPassageRange } from '@/lib/notebook/findPassageRange';
import type { Highlight } from '@/lib/reader/readerProtocol';

import { replaceMarks, type MarkedRange } from './marks';
import { postEvent } from './postEvent';
import type { ScrollAnchor } from './scrollAnchor';
import type { TextIndex } from './TextIndex';

export const HIGHLIGHT_CLASS = 'highlight';

const getRangeLength = (range: MarkedRange) => range.endOffset - range.startOffset;

/** Makes the first mark of each passage a button, for keyboards and screen readers. */
function addButtonRoles(article: Element) {
  const seenKeys = new Set<string | undefined>();
  for (const mark of article.querySelectorAll<HTMLElement>(`mark.${HIGHLIGHT_CLASS}`)) {
    if (seenKeys.has(mark.dataset.key)) continue;
    seenKeys.add(mark.dataset.key);
    mark.tabIndex = 0;
    mark.setAttribute('role', 'button');
    mark.setAttribute('aria-description', notebookStrings.editHint);
  }
}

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
      addButtonRoles(index.root);
    },

    scrollToHighlight(noteId: string) {
      const range = ranges.find(({ key }) => key === noteId);
      if (range) scrollAnchor.scrollToOffset(range.startOffset, innerHeight / 4);
      else postEvent({ type: 'highlightNotFound' });
    },
  };
}
