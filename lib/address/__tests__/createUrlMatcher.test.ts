import { createUrlMatcher } from '@/lib/address/createUrlMatcher';

it('matches another form of the same page', () => {
  const matchesUrl = createUrlMatcher('https://example.org/story');

  expect(matchesUrl('http://www.example.org/story/?utm_source=x')).toBe(true);
});

it('does not match a longer path', () => {
  expect(createUrlMatcher('https://example.org/story')('https://example.org/story-2')).toBe(false);
});

it('matches a URL with itself although parsing escapes its path', () => {
  const url = 'https://example.org/x^{2}';

  expect(createUrlMatcher(url)(url)).toBe(true);
});
