import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useDismissHandler } from '@/hooks/useDismissHandler';
import { useReaderEvent } from '@/hooks/useReaderEvent';
import { useStores } from '@/hooks/useStores';
import type { ArticleViewStore } from '@/store/articleViewStore';

/** Runs the shortcuts pressed in the Reader's document, and dismisses its footnote and selection. */
export function useDocumentShortcuts(viewStore: ArticleViewStore): void {
  const { dispatchShortcut, requestFocus } = useStores().shortcuts.getState();
  const { clearSelection, sendCommand } = viewStore.getState();
  const hasSelection = useStore(viewStore, (state) => state.selection !== null);
  const isFootnoteOpen = useStore(viewStore, (state) => state.isFootnoteOpen);

  // Unlike a website, this document runs only the app's own script.
  useReaderEvent(viewStore, 'shortcut', ({ shortcut }) => dispatchShortcut(shortcut));
  useDismissHandler(hasSelection, clearSelection);
  useDismissHandler(isFootnoteOpen, () => sendCommand({ type: 'closeFootnote' }));
  // The web view can hold the keyboard focus when it unmounts.
  useEffect(() => requestFocus, [requestFocus]);
}
