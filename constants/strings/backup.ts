import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_ARTICLE_COUNT,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_ENTRY_BYTES,
} from '@/constants/limits';

import { formatCount, formatNumber } from './common';

type RestoredCounts = Record<'articles' | 'folders' | 'notes' | 'summaries', number>;

function describeRestore({ articles, folders, notes, summaries }: RestoredCounts): string {
  const parts = [
    articles > 0 && formatCount(articles, 'article'),
    folders > 0 && formatCount(folders, 'folder'),
    notes > 0 && formatCount(notes, 'note'),
    summaries > 0 && formatCount(summaries, 'summary', 'summaries'),
  ].filter(Boolean);
  return parts.length > 0
    ? `Restored ${parts.join(', ')}`
    : 'Everything in that backup is already here';
}

export const backupStrings = {
  backUp: {
    title: 'Back Up Library',
    subtitle: 'Library and notebook in one file',
  },
  restore: { title: 'Restore from Backup', subtitle: "Adds what's missing" },
  inProgress: { backUp: 'Backing up your library', restore: 'Restoring your library' },
  keepOpen: 'Keep Pagewren open until this finishes',
  emptyLibrary: "There's nothing to back up yet. Convert an article first.",
  describeRestore,
  failures: {
    notBackup: "That file isn't a Pagewren backup.",
    damaged: 'That backup is incomplete or damaged. Nothing was changed.',
    newerVersion: 'That backup comes from a newer Pagewren. Update the app to restore it.',
    fileTooLarge: `A backup can be at most ${MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE} MB.`,
    entryTooLarge: `No part of a backup can be over ${MAX_BACKUP_ENTRY_BYTES / BYTES_PER_MEGABYTE} MB when unpacked.`,
    tooManyArticles: `A backup can hold at most ${formatNumber(MAX_BACKUP_ARTICLE_COUNT)} articles.`,
    storage: "That couldn't be finished. Free up some space and try again.",
  },
} as const;
