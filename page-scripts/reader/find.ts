import { findMatches, type TextRange } from '@/lib/text/findMatches';

import { replaceMarks } from './marks';
import { postEvent } from './postEvent';
import type { ScrollAnchor } from './scrollAnchor';
import type { TextIndex } from './TextIndex';

/** Bounds the DOM work for a one-letter query. Later matches are still counted and visited. */
const MAX_MARKED_MATCH_COUNT = 500;

export function createFindController(index: TextIndex, scrollAnchor: ScrollAnchor) {
  let matches: TextRange[] = [];
  let matchIndex = 0;

  function showCurrentMatch() {
    postEvent({ type: 'findResult', matchCount: matches.length, matchIndex });
    if (matches.length === 0) return;
    replaceMarks(index, 'current-match', [matches[matchIndex]]);
    // Reveals a match in a table or code block that scrolls sideways.
    index.root
      .querySelector('.current-match')
      ?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
    scrollAnchor.scrollToOffset(matches[matchIndex].startOffset, innerHeight / 4);
  }

  return {
    findText(query: string) {
      matches = findMatches(index.text, query);
      matchIndex = 0;
      replaceMarks(index, 'current-match', []);
      replaceMarks(index, 'match', matches.slice(0, MAX_MARKED_MATCH_COUNT));
      showCurrentMatch();
    },

    stepMatch(step: 1 | -1) {
      if (matches.length === 0) return;
      matchIndex = (matchIndex + step + matches.length) % matches.length;
      showCurrentMatch();
    },
  };
}
