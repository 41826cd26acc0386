import { MAX_URL_LENGTH } from '@/constants/limits';

import { formatNumber } from './common';

export const browserStrings = {
  address: 'Address',
  addressTooLong: `That address is over the limit of ${formatNumber(MAX_URL_LENGTH)} characters.`,
  editAddress: (description: string) => `Edit address: ${description}`,
  notSecure: 'Not secure',
  forward: 'Forward',
  loadProgress: 'Page load',
  reload: 'Reload',
  stop: 'Stop loading',
  addFavorite: 'Add Favorite',
  removeFavorite: 'Remove Favorite',
  favoriteAdded: 'Added to Favorites',
  hideControls: 'Hide Controls',
  showControls: 'Show Controls',
  pageMenu: 'Page options',
  copyAddress: 'Copy Address',
  shareAddress: 'Share Address',
  shareFailed: "That address can't be shared right now.",
  noDownloads: "Pagewren doesn't download files.",
  offlineMessage:
    'This page will load when you are back online. Your library and notebook still work.',
  loadFailed: {
    title: "This page can't be opened.",
    message: (hostname: string) => `${hostname} didn't load. Check the address and try again.`,
  },
  externalLink: {
    title: 'Open in another app?',
    message: (hostname: string, url: string) => `${hostname} wants to open ${url}`,
    leavesIncognito: "Incognito doesn't apply there.",
    open: 'Open',
    failed: 'No app on this device opens that link.',
  },
  sessionEnded: {
    title: 'This page is closed.',
    message: 'The browsing session that opened it has ended',
    reopen: 'Open Again',
  },
  incognitoUnsupported: {
    title: "Incognito isn't available.",
    message:
      'Update Android System WebView to keep sessions separate. Until then, browse in Standard from Home.',
  },
  suggestions: {
    label: 'Suggestions',
    openAddress: 'Open this address',
    searchWith: (engineName: string) => `Search with ${engineName}`,
    favorite: 'Favorite',
  },
} as const;
