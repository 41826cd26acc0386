import { MAX_NOTE_TEXT_LENGTH } from '@/constants/limits';

import { formatNumber } from './common';

export const notebookStrings = {
  loading: 'Opening your notebook',
  search: 'Search notes',
  openLibrary: 'Open your library',
  empty: {
    title: 'Select text in the reader to save a note.',
    message: 'Passages are kept with their source',
  },
  noResults: { title: 'No notes match.', message: 'Try fewer or different words' },
  clearSearch: 'Clear Search',
  openSource: 'Open Source',
  noteOptions: 'Note options',
  note: 'Note',
  editHint: 'Opens the note for editing',
  copyWithCitation: 'Copy with Citation',
  citation: (note: { passage: string; sourceTitle: string; sourceUrl: string }) =>
    `“${note.passage}”\n— ${note.sourceTitle}, ${note.sourceUrl}`,
  saveToNotebook: 'Save to Notebook',
  comment: 'Comment',
  commentPlaceholder: 'Add a comment, if you like',
  discardQuestion: 'Discard what you wrote?',
  keepEditing: 'Keep Editing',
  saved: 'Saved to your notebook',
  deleted: 'Note deleted',
  passageGone: 'That passage is no longer in this article. Your note is kept.',
  tooLong: (length: number) =>
    `That's ${formatNumber(length)} characters. Shorten it to ${formatNumber(MAX_NOTE_TEXT_LENGTH)} or fewer to save it.`,
} as const;
