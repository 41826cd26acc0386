import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import { normalizeUrl } from '@/lib/address/normalizeUrl';

const PAGE_URL = 'https://example.org/p?id=7&page=2';

describe.each([
  ['the scheme', 'http://example.org/p?id=7&page=2'],
  ['host case', 'https://EXAMPLE.org/p?id=7&page=2'],
  ['www', 'https://www.example.org/p?id=7&page=2'],
  ['the default port', 'https://example.org:443/p?id=7&page=2'],
  ['a trailing slash', 'https://example.org/p/?id=7&page=2'],
  ['parameter order', 'https://example.org/p?page=2&id=7'],
  ['tracking parameters', 'https://example.org/p?id=7&utm_source=x&page=2&fbclid=y'],
  ['a fragment', 'https://example.org/p?id=7&page=2#top'],
])('a URL that differs in %s', (_difference, url) => {
  it('has the same normalized form', () => {
    expect(normalizeUrl(url)).toBe(normalizeUrl(PAGE_URL));
  });

  it('is accepted by the matcher', () => {
    expect(createUrlMatcher(PAGE_URL)(url)).toBe(true);
  });
});

it.each([
  ['a parameter value', 'https://example.org/p?id=8&page=2'],
  ['path case', 'https://example.org/P?id=7&page=2'],
  ['another port', 'https://example.org:8443/p?id=7&page=2'],
  ['a route fragment', 'https://example.org/p?id=7&page=2#/next'],
  ['a hashbang fragment', 'https://example.org/p?id=7&page=2#!next'],
])('distinguishes %s', (_difference, url) => {
  expect(normalizeUrl(url)).not.toBe(normalizeUrl(PAGE_URL));
});
