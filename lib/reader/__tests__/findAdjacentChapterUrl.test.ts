import { findAdjacentChapterUrl } from '@/lib/reader/findAdjacentChapterUrl';
import type { ChapterLink } from '@/lib/records/article';

const getUrl = (name: string) => `https://serial.example/${name}`;
const createLink = (name: string, relation: ChapterLink['relation'] = 'chapter') => ({
  title: name,
  url: getUrl(name),
  relation,
});
const contents = ['1', 'interlude', '2', '10'].map((name) => createLink(name));

it.each([
  ['1', 'next', 'interlude'],
  ['2', 'next', '10'],
  ['2', 'previous', 'interlude'],
  ['introduction', 'next', '1'],
] as const)('follows the contents list from %s to its %s, %s', (page, relation, expected) => {
  expect(findAdjacentChapterUrl(getUrl(page), contents, relation)).toBe(getUrl(expected));
});

it('has no next chapter after the last', () => {
  expect(findAdjacentChapterUrl(getUrl('10'), contents, 'next')).toBeUndefined();
});

it('does not lead from an unlisted epilogue back to the first chapter', () => {
  expect(
    findAdjacentChapterUrl(getUrl('epilogue'), [createLink('10', 'previous'), ...contents], 'next')
  ).toBeUndefined();
});

it("prefers the page's own link to the contents", () => {
  expect(findAdjacentChapterUrl(getUrl('1'), [createLink('1b', 'next'), ...contents], 'next')).toBe(
    getUrl('1b')
  );
});
