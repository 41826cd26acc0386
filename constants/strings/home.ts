import { formatNumber } from './common';

export const homeStrings = {
  addressField: 'Address or search',
  go: 'Go',
  browsingMode: 'Browsing mode',
  modes: { standard: 'Standard', incognito: 'Incognito' },
  incognitoNeedsUpdate:
    'Incognito needs a newer Android System WebView. Update it in your app store.',
  recents: 'Recents',
  seeAll: 'See all',
  seeAllFavorites: (count: number) => `See all ${formatNumber(count)}`,
  editFavorite: (title: string) => `Edit ${title}`,
  empty: {
    title: 'Type an address to begin.',
    message: 'Your favorite and recent sites will appear here',
  },
  incognito: {
    title: "You're in Incognito",
    discarded: 'Visits and site data go when you come back to Home',
    kept: 'Only what you choose to save is kept',
    notAnonymous: "You aren't anonymous: websites and your network can still see your requests",
  },
} as const;
