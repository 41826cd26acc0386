export const libraryStrings = {
  loading: 'Opening your library',
  readingProgress: 'Reading progress',
  readingMinutes: (minutes: number) => `${minutes} min`,
  openWebsite: 'Open a website',
  empty: {
    title: 'Convert an article to start your library.',
    message: 'Saved articles stay on this device and open without a connection',
  },
} as const;
