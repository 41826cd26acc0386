import { groupArticlesByScope } from '@/lib/library/articleScopes';
import { getReadingStatus } from '@/lib/library/readingStatus';
import type { Article } from '@/lib/records/article';
import type { Folder } from '@/lib/records/folder';

describe('groupArticlesByScope', () => {
  const articles = [
    { id: 'orphaned', folderId: 'missing', isFavorite: false, savedAt: '2021' },
    { id: 'filed', folderId: 'essays', isFavorite: true, savedAt: '2022' },
    { id: 'unfiled', folderId: null, isFavorite: false, savedAt: '2020' },
  ] as Article[];
  const articlesByScope = groupArticlesByScope(articles, [{ id: 'essays' }] as Folder[]);

  it.each([
    ['all', ['filed', 'orphaned', 'unfiled']],
    ['favorites', ['filed']],
    ['unfiled', ['orphaned', 'unfiled']],
    ['folder:essays', ['filed']],
  ] as const)('lists %s as %j, newest first', (scope, expectedIds) => {
    expect(articlesByScope.get(scope)?.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('getReadingStatus', () => {
  it.each([
    [undefined, 'unread'],
    [0, 'unread'],
    [0.01, 'inProgress'],
    [0.94, 'inProgress'],
    [0.95, 'finished'],
  ])('maps progress %s to %s', (progress, expectedStatus) => {
    expect(getReadingStatus(progress)).toBe(expectedStatus);
  });
});
