import { normalizeUrl } from '@/lib/address/normalizeUrl';
import { sortChapters } from '@/lib/export/sortChapters';
import type { ChapterLink } from '@/lib/records/article';

jest.mock('@/lib/address/normalizeUrl', () => ({
  normalizeUrl: jest.fn(jest.requireActual('@/lib/address/normalizeUrl').normalizeUrl),
}));

type Links = Partial<Record<ChapterLink['relation'], string[]>>;

const createUrl = (name: string) => `https://example.org/${name}`;

/** Sorts chapters that were saved in the given order, and returns their names. */
function sortNames(...entries: [name: string, links?: Links][]): string[] {
  const chapters = entries.map(([name, links = {}], index) => ({
    name,
    metadata: { url: createUrl(name), savedAt: new Date(index).toISOString() },
    body: {
      chapterLinks: (['chapter', 'next', 'previous'] as const).flatMap((relation) =>
        (links[relation] ?? []).map((title) => ({ title, url: createUrl(title), relation }))
      ),
    },
  }));
  return sortChapters(chapters.reverse()).map((chapter) => chapter.name);
}

const saveInReverse = (names: string[]) =>
  [...names].reverse().map((name): [string, Links] => [name, { chapter: names }]);

it('follows the contents list', () => {
  const names = ['1', 'interlude', '2', '10'];

  expect(sortNames(...saveInReverse(names))).toEqual(names);
});

it('merges contents lists that leave out their own page', () => {
  const names = sortNames(['c', { chapter: ['a', 'b'] }], ['a', { chapter: ['b', 'c'] }], ['b']);

  expect(names).toEqual(['a', 'b', 'c']);
});

it('prefers the contents list to a next link', () => {
  expect(sortNames(['b', { next: ['a'] }], ['a', { chapter: ['a', 'b'] }])).toEqual(['a', 'b']);
});

it('follows next and previous links across a chapter that is not saved', () => {
  expect(sortNames(['c', { previous: ['b'] }], ['a', { next: ['b?utm_source=x'] }])).toEqual([
    'a',
    'c',
  ]);
});

it('keeps every chapter of a cycle', () => {
  expect(sortNames(['a', { chapter: ['a', 'b', 'a'] }], ['b']).sort()).toEqual(['a', 'b']);
});

it('keeps a series together among articles in the order of saving', () => {
  expect(sortNames(['x'], ['b'], ['y'], ['a', { next: ['b'] }])).toEqual(['x', 'a', 'b', 'y']);
});

it('parses each URL once, however many chapters list it', () => {
  const names = Array.from({ length: 200 }, (_item, index) => String(index));
  jest.mocked(normalizeUrl).mockClear();

  sortNames(...saveInReverse(names));

  expect(normalizeUrl).toHaveBeenCalledTimes(200);
});
