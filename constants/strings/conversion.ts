import {
  MAX_CHAPTER_LINK_COUNT,
  MAX_CONTENT_HTML_LENGTH,
  MAX_PAGE_DEPTH,
  MAX_PAGE_ELEMENT_COUNT,
} from '@/constants/limits';

import { formatNumber } from './common';

function describeLimit(limit: number, unit: string): string {
  return `This page is too large to convert. The limit is ${formatNumber(limit)} ${unit}.`;
}

export const conversionStrings = {
  convert: 'Convert',
  repeatShortcut: 'Press the shortcut again to convert',
  saved: 'Saved to your library',
  updated: 'Updated in your library',
  failures: {
    notArticle: "This page can't be converted.",
    invalidResponse: "This page can't be converted.",
    timeout: "This page isn't responding. Reload it and try again.",
    navigated: 'The page changed before it was converted. Try again.',
    tooManyElements: describeLimit(MAX_PAGE_ELEMENT_COUNT, 'elements'),
    tooDeep: describeLimit(MAX_PAGE_DEPTH, 'nested levels'),
    contentTooLong: describeLimit(MAX_CONTENT_HTML_LENGTH, 'characters'),
    tooManyChapters: describeLimit(MAX_CHAPTER_LINK_COUNT, 'chapter links'),
  },
  replaceDialog: {
    title: 'Replace your saved copy?',
    message:
      'This page now has less than half the text you saved. It may be asking you to sign in.',
    confirmLabel: 'Replace',
    cancelLabel: 'Keep Saved Copy',
  },
} as const;
