import { MAX_URL_LENGTH } from '@/constants/limits';
import { findSharedUrl } from '@/lib/address/findSharedUrl';

it.each([
  ['https://example.org/story', 'https://example.org/story'],
  ['Reading the tide\nhttps://example.org/story', 'https://example.org/story'],
  ['Have a look (https://example.org/story).', 'https://example.org/story'],
  ['See https://example.org/Tide_(sea)', 'https://example.org/Tide_(sea)'],
  ['https://example.org/Inc.', 'https://example.org/Inc.'],
])('finds the link in %j', (text, expected) => {
  expect(findSharedUrl(text)).toBe(expected);
});

it.each([
  'Just a thought',
  'javascript:open(https://example.org)',
  'file:///notes.html',
  'pagewren://browser?url=https://example.org',
])('finds no link in %j', (text) => {
  expect(findSharedUrl(text)).toBeNull();
});

it('refuses a link past the length limit', () => {
  expect(findSharedUrl(`https://example.org/${'a'.repeat(MAX_URL_LENGTH)}`)).toBeNull();
});
