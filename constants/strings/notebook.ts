export const notebookStrings = {
  openLibrary: 'Open your library',
  empty: {
    title: 'Select text in the reader to save a note.',
    message: 'Each passage is kept with your comment and its source',
  },
} as const;
