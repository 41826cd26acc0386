import { createStore } from 'zustand/vanilla';

import { MAX_NOTE_TEXT_LENGTH } from '@/constants/limits';
import { commonStrings } from '@/constants/strings/common';
import { notebookStrings } from '@/constants/strings/notebook';
import { summaryStrings } from '@/constants/strings/summary';
import type { Note } from '@/lib/records/note';
import { createTimestamp, type LiveRecord } from '@/lib/records/record';
import type { Summary } from '@/lib/records/summary';

import type { CollectionStore } from './collectionStore';
import type { StoreContext } from './StoreContext';

/** An existing note, or the fields of one that has not been saved yet. */
export type NoteDraft = Note | Omit<Note, keyof LiveRecord | 'createdAt'>;

/** Each action tells the user its outcome in a toast, and resolves to whether it succeeded. */
interface NotebookState {
  saveNote(draft: NoteDraft): Promise<boolean>;
  deleteNote(note: Note): Promise<boolean>;
  saveSummary(articleId: string, text: string): Promise<boolean>;
  deleteSummary(summary: Summary): Promise<boolean>;
}

export function createNotebookStore({ crypto, notes, summaries, toast }: StoreContext) {
  const { showToast, showError } = toast.getState();

  function createRecordFields() {
    const createdAt = createTimestamp();
    return { id: crypto.createUuid(), createdAt, updatedAt: createdAt, deleted: false as const };
  }

  /** Also revives a record that was deleted meanwhile, so that a comment being typed is not lost. */
  async function saveRecord<T extends LiveRecord>(
    collection: CollectionStore<T>,
    record: T,
    message: string
  ) {
    const isSaved = await collection
      .getState()
      .upsertRecords((recordsById) => [
        { ...record, updatedAt: createTimestamp(recordsById.get(record.id)) },
      ]);
    if (isSaved) showToast({ message, tone: 'success' });
    return isSaved;
  }

  async function deleteWithUndo<T extends LiveRecord>(
    collection: CollectionStore<T>,
    record: T,
    message: string
  ) {
    const { deleteRecords, restoreRecords } = collection.getState();
    const isDeleted = await deleteRecords([record.id]);
    if (isDeleted)
      showToast({
        message,
        action: { label: commonStrings.undo, onPress: () => restoreRecords([record]) },
      });
    return isDeleted;
  }

  return createStore<NotebookState>(() => ({
    async saveNote(draft) {
      const textLength = Math.max(draft.passage.length, draft.comment.length);
      if (textLength > MAX_NOTE_TEXT_LENGTH) {
        showError(notebookStrings.tooLong(textLength));
        return false;
      }
      return saveRecord(notes, { ...createRecordFields(), ...draft }, notebookStrings.saved);
    },

    deleteNote: (note) => deleteWithUndo(notes, note, notebookStrings.deleted),
    saveSummary: (articleId, text) =>
      saveRecord(summaries, { ...createRecordFields(), articleId, text }, summaryStrings.saved),
    deleteSummary: (summary) => deleteWithUndo(summaries, summary, summaryStrings.deleted),
  }));
}
