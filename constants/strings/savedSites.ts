import { formatCount } from './common';

export const savedSitesStrings = {
  tabs: { favorites: 'Favorites', history: 'History', watchHistory: 'Watch History' },
  favoriteKinds: { site: 'Sites', watch: 'Watch' },
  search: 'Search titles and addresses',
  openWebsite: 'Open a website',
  rename: 'Rename',
  renameSite: (title: string) => `Rename ${title}`,
  renameFavorite: 'Rename Favorite',
  name: 'Name',
  nameRequired: 'Enter a name.',
  discardName: {
    title: 'Discard the new name?',
    message: 'This Favorite will keep its current one',
    cancelLabel: 'Keep Editing',
  },
  remove: 'Remove',
  deleteSite: (title: string) => `Delete ${title}`,
  favoriteRemoved: 'Removed from Favorites',
  favoritesFull: (count: number) =>
    `Favorites is full at ${formatCount(count, 'site')}. Remove one to add another.`,
  visitDeleted: 'Removed from History',
  clearHistory: {
    action: 'Clear History',
    title: 'Clear all history?',
    message: 'History, Watch History and saved playback positions are removed. Favorites stay.',
    confirm: 'Clear All',
    done: 'History cleared',
  },
  noResults: { title: 'No sites match.', message: 'Try fewer words, or part of the address' },
  empty: {
    favorites: {
      title: 'No Favorites yet.',
      message: 'Tap the star in the browser to keep a site here and on Home',
    },
    history: {
      title: 'No history yet.',
      message: 'Sites you open in Standard mode are listed here, on this device only',
    },
    watchHistory: {
      title: 'Nothing watched yet.',
      message: 'Pages where you play a video are listed here, on this device only',
    },
  },
} as const;
