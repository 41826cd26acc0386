import {
  BYTES_PER_MEGABYTE,
  MAX_EXPORT_BOOK_BYTES,
  MAX_EXPORT_PAGE_BYTES,
} from '@/constants/limits';

import { formatCount } from './common';

export const exportStrings = {
  export: 'Export',
  exportFolder: 'Export as EPUB',
  exportNotebook: 'Export notebook',
  format: 'Format',
  formats: {
    markdown: {
      label: 'Markdown',
      title: 'For notes apps',
      subtitle: 'With links, tables and footnotes',
    },
    text: { label: 'TXT', title: 'For any app', subtitle: 'Just the words, without images' },
    html: {
      label: 'HTML',
      title: 'For any browser',
      subtitle: 'One file, with its images and fonts',
    },
    pdf: { label: 'PDF', title: 'For printing and sending', subtitle: 'Uses your reader settings' },
    epub: {
      label: 'EPUB',
      title: 'For e-readers',
      subtitle: 'With images and a table of contents',
    },
  },
  book: {
    title: 'One EPUB book',
    subtitle: (articleCount: number) =>
      `${formatCount(articleCount, 'chapter')}, with images and a table of contents`,
    selectionTitle: (firstTitle: string, otherCount: number) =>
      otherCount === 0 ? firstTitle : `${firstTitle} and ${otherCount} more`,
  },
  notebook: { title: 'One Markdown file', subtitle: 'Passages and comments, grouped by source' },
  noteCount: (count: number) => formatCount(count, 'note'),
  includeNotes: 'Include my notes',
  annotationCount: (noteCount: number, summaryCount: number) =>
    [
      noteCount > 0 && formatCount(noteCount, 'note'),
      summaryCount > 0 && formatCount(summaryCount, 'summary', 'summaries'),
    ]
      .filter(Boolean)
      .join(', ') || 'No notes or summaries yet',
  exporting: 'Preparing your file',
  errors: {
    failed: "That can't be exported right now. Free up some space and try again.",
    printFailed: "The PDF can't be made right now. Try again, or choose another format.",
    deleted: 'That is no longer in your library.',
    unreadable: (title: string) => `“${title}” can't be opened. Convert it again to export it.`,
    bookTooLarge: `That book would be over ${MAX_EXPORT_BOOK_BYTES / BYTES_PER_MEGABYTE} MB. Select fewer articles.`,
    pageTooLarge: `This article is over ${MAX_EXPORT_PAGE_BYTES / BYTES_PER_MEGABYTE} MB with its images. Choose EPUB instead.`,
  },
  /** Text inside the exported files. */
  document: {
    notebook: 'Pagewren Notebook',
    notes: 'My notes',
    source: 'Source',
    summaries: (count: number) => (count === 1 ? 'Summary' : 'Summaries'),
    untitled: 'Untitled',
  },
} as const;
