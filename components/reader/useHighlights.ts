import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { notebookStrings } from '@/constants/strings/notebook';
import { useOpenArticle } from '@/hooks/useOpenArticle';
import { useReaderEvent } from '@/hooks/useReaderEvent';
import { useAppStore, useStores } from '@/hooks/useStores';
import { selectArticleNotes } from '@/lib/notebook/selectArticleNotes';
import type { Note } from '@/lib/records/note';

/** Marks the open article's saved passages once its text is shown, and scrolls to `focusedNoteId`. */
export function useHighlights(
  focusedNoteId: string | undefined,
  onOpenNote: (note: Note) => void
): void {
  const { content, viewStore } = useOpenArticle();
  const { toast } = useStores();
  const { sendCommand } = viewStore.getState();
  const loadCount = useStore(viewStore, (state) => state.loadCount);
  const allNotes = useAppStore('notes', (state) => state.records);
  const notes = useMemo(() => selectArticleNotes(allNotes, content.metadata), [allNotes, content]);

  useEffect(() => {
    if (loadCount === 0) return;
    const highlights = notes.map(({ id, passage, prefix, suffix, startOffset }) => ({
      noteId: id,
      anchor: { passage, prefix, suffix, startOffset },
    }));
    sendCommand({ type: 'setHighlights', highlights });
  }, [loadCount, notes, sendCommand]);

  useEffect(() => {
    if (loadCount === 1 && focusedNoteId)
      sendCommand({ type: 'scrollToHighlight', noteId: focusedNoteId });
  }, [loadCount, focusedNoteId, sendCommand]);

  useReaderEvent(viewStore, 'highlightNotFound', () =>
    toast.getState().showToast({ message: notebookStrings.passageGone })
  );

  useReaderEvent(viewStore, 'highlightPress', ({ noteId }) => {
    const note = notes.find(({ id }) => id === noteId);
    if (note) onOpenNote(note);
  });
}
