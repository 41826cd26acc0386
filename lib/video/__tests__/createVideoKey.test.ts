import { createVideoKey } from '@/lib/video/createVideoKey';

const PAGE_URL = 'https://lectures.example/tides';
const createKey = (query: string) => createVideoKey(PAGE_URL, `https://cdn.example/v.mp4?${query}`);

it.each([
  ['id=4&sig=A', 'sig=B&id=4'],
  ['Expires=1&Signature=a&Key-Pair-Id=k', 'Expires=2&Signature=b&Key-Pair-Id=j'],
  ['X-Amz-Date=1&X-Amz-Signature=a', ''],
  ['hdnts=exp=1~hmac=a', 'hdnts=exp=2~hmac=b'],
  ['sv=1&se=2026&sig=a', 'sv=1&se=2027&sig=b'],
])('gives "%s" and "%s" the same key', (leftQuery, rightQuery) => {
  expect(createKey(leftQuery)).toBe(createKey(rightQuery));
});

it.each([
  ['id=4&sig=A', 'id=5&sig=A'],
  ['se=1', 'se=2'],
])('gives "%s" and "%s" different keys', (leftQuery, rightQuery) => {
  expect(createKey(leftQuery)).not.toBe(createKey(rightQuery));
});

it('joins the normalized page URL and source URL', () => {
  expect(
    createVideoKey(
      'http://www.lectures.example/tides/?utm_source=a',
      'https://cdn.example/v.mp4#t=9'
    )
  ).toBe('https://lectures.example/tides https://cdn.example/v.mp4');
});

it.each(['blob:https://lectures.example/1', 'data:video/mp4;base64,AA', ''])(
  'has no key for the source "%s"',
  (sourceUrl) => {
    expect(createVideoKey(PAGE_URL, sourceUrl)).toBeNull();
  }
);
