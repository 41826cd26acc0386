import { createPassageAnchor } from '@/lib/notebook/createPassageAnchor';
import type { PassageAnchor } from '@/lib/records/note';

import { postEvent } from './postEvent';
import type { TextIndex } from './TextIndex';

const REPORT_DELAY_MS = 120;

function readSelection(index: TextIndex): PassageAnchor | null {
  const selection = getSelection();
  if (!selection || selection.isCollapsed) return null;
  const range = selection.getRangeAt(0);
  return createPassageAnchor(index.text, {
    startOffset: index.getTextOffset(range.startContainer, range.startOffset),
    endOffset: index.getTextOffset(range.endContainer, range.endOffset),
  });
}

/** Reports the selected passage. The app shows its own actions beside the system's menu. */
export function trackSelection(index: TextIndex): void {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  document.addEventListener('selectionchange', () => {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(
      () => postEvent({ type: 'selection', anchor: readSelection(index) }),
      REPORT_DELAY_MS
    );
  });
}
