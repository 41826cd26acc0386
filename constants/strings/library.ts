import { MAX_FOLDER_NAME_LENGTH } from '@/constants/limits';

import { formatCount, formatNumber } from './common';

function formatSubject(articleCount: number): string {
  return articleCount === 1 ? 'Article' : formatCount(articleCount, 'article');
}

export const libraryStrings = {
  loading: 'Opening your library',
  readingProgress: 'Reading progress',
  readingMinutes: (minutes: number) => `${minutes} min`,
  articleCount: (count: number) => formatCount(count, 'article'),
  openWebsite: 'Open a website',
  showAll: 'Show all articles',
  favoriteBadge: 'In Favorites',
  articleOptions: (title: string) => `Options for ${title}`,
  scopes: { all: 'All', favorites: 'Favorites', unfiled: 'Unfiled' },
  readingFilters: {
    any: 'Everything',
    unread: 'Unread',
    inProgress: 'In progress',
    finished: 'Finished',
  },
  filter: 'Filter',
  filterHeading: 'Show',
  clearFilter: 'Clear filter',
  actions: {
    favorite: 'Favorite',
    unfavorite: 'Unfavorite',
    move: 'Move',
    select: 'Select',
  },
  selection: {
    start: 'Select articles',
    title: (count: number) => `${formatNumber(count)} selected`,
    selectAll: 'Select all',
    deselectAll: 'Deselect all',
  },
  toasts: {
    favorited: (count: number) => `${formatSubject(count)} added to Favorites`,
    unfavorited: (count: number) => `${formatSubject(count)} removed from Favorites`,
    moved: (count: number, folderName: string) => `${formatSubject(count)} moved to ${folderName}`,
    deleted: (count: number) => `${formatSubject(count)} deleted`,
    folderDeleted: (articleCount: number) =>
      articleCount === 0
        ? 'Folder deleted'
        : `Folder deleted. ${formatCount(articleCount, 'article')} moved to Unfiled.`,
  },
  folders: {
    title: 'Folders',
    none: 'Group articles by topic, project or series. Make a folder, then move articles into it.',
    moveTitle: 'Move to',
    create: 'New Folder',
    confirmCreate: 'Create',
    confirmCreateAndMove: 'Create and move',
    rename: 'Rename',
    renameTitle: 'Rename folder',
    delete: 'Delete Folder',
    deleteHint: 'Deleting a folder moves its articles to Unfiled',
    options: (name: string) => `Options for folder ${name}`,
    nameField: 'Folder name',
    nameErrors: {
      empty: 'Give the folder a name.',
      tooLong: `Use ${MAX_FOLDER_NAME_LENGTH} characters or fewer.`,
      duplicate: 'You already have a folder with this name.',
    },
    discardName: {
      title: 'Discard this name?',
      message: "It hasn't been saved",
      cancelLabel: 'Keep Editing',
    },
  },
  search: {
    field: 'Search articles',
    resultCount: (count: number) => formatCount(count, 'result'),
    searchAll: 'Search all articles',
    clear: 'Clear search',
    indexing: 'Getting search ready',
    indexProgress: (indexedCount: number, totalCount: number) =>
      `${formatNumber(indexedCount)} of ${formatNumber(totalCount)}`,
    indexFailed: 'Search may miss articles. Free up some space and try again.',
  },
  empty: {
    title: 'Convert an article to start your library.',
    message: 'Saved articles stay on this device and open without a connection',
  },
  emptyList: {
    favorites: {
      title: 'No favorites yet.',
      message: 'Swipe an article or open its menu, then choose Favorite',
    },
    unfiled: {
      title: 'Everything is in a folder.',
      message: 'New articles wait here until you move them',
    },
    folder: {
      title: 'This folder is empty.',
      message: 'Swipe an article or open its menu, then choose Move',
    },
    unread: { title: 'Nothing unread here.', message: "You've started every one of these" },
    inProgress: {
      title: 'Nothing in progress here.',
      message: 'Articles appear here once you start reading them',
    },
    finished: {
      title: 'Nothing finished here yet.',
      message: 'Articles appear here once you reach their end',
    },
    noResults: { title: 'No articles match.', message: 'Try fewer words, or part of a word' },
    noResultsYet: {
      title: 'No matches so far.',
      message: 'More may appear while search is getting ready',
    },
  },
  noOpenArticle: {
    title: 'Choose an article to read.',
    message: 'It opens here, right where you left off',
  },
} as const;
