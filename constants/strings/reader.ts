import { BYTES_PER_MEGABYTE, MAX_ARTICLE_IMAGE_BYTES, MAX_IMAGE_BYTES } from '@/constants/limits';

import { formatNumber } from './common';

export const readerStrings = {
  article: 'Article',
  readingProgress: 'Reading progress',
  readingTime: (minutes: number) => `${minutes} min read`,
  views: { label: 'View', converted: 'Converted', raw: 'Raw', both: 'Side by Side' },
  deleted: { title: 'This article has been deleted.', message: 'Go back to choose another' },
  converting: (hostname: string) => `Converting a page from ${hostname}`,
  openInBrowser: 'Open in Browser',
  copyLink: 'Copy Link',
  offlineMessage: "This page isn't in your library yet. Try again when you're online.",
  cannotConvertMessage: 'You can still open it as a website',
  missingBody: {
    title: "This article's text is missing.",
    message: 'Convert it again to bring it back. Your notes are kept.',
    action: 'Convert Again',
  },
  preview: { title: 'Preview', unsaved: 'Not in your library', update: 'Updates your saved copy' },
  chapters: {
    title: 'Chapters',
    previous: 'Previous',
    next: 'Next',
    headings: 'In this article',
    contents: 'Contents',
    current: 'Reading now',
    saved: 'Saved',
  },
  find: {
    title: 'Find in Article',
    previous: 'Previous match',
    next: 'Next match',
    noMatches: 'No matches',
    position: (matchNumber: number, matchCount: number) =>
      `${formatNumber(matchNumber)} of ${formatNumber(matchCount)}`,
  },
  image: 'Image',
  imageFailures: {
    pending: "This image isn't saved yet. It's tried again when you're online.",
    notFound: 'This image is no longer available',
    imageTooLarge: `Not saved: this image is over ${MAX_IMAGE_BYTES / BYTES_PER_MEGABYTE} MB`,
    articleTooLarge: `Not saved: this article has over ${MAX_ARTICLE_IMAGE_BYTES / BYTES_PER_MEGABYTE} MB of images`,
  },
  settings: {
    title: 'Reader settings',
    symbol: 'Aa',
    reset: 'Reset',
    font: 'Font',
    fonts: {
      literata: 'Literata',
      nunito: 'Nunito',
      atkinson: 'Atkinson Hyperlegible',
      system: 'System',
    },
    background: 'Background',
    backgrounds: { white: 'White', sepia: 'Sepia', gray: 'Gray', black: 'Black' },
    textSize: 'Text size',
    lineSpacing: 'Line spacing',
    lineWidth: 'Line width',
  },
} as const;
