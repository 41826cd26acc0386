export const homeStrings = {
  addressField: 'Address or search',
  go: 'Go',
  empty: {
    title: 'Type an address to begin.',
    message: 'Your favorite and recent sites will appear here',
  },
} as const;
