import { MAX_URL_LENGTH } from '@/constants/limits';
import { parseAddressInput } from '@/lib/address/parseAddressInput';

it.each([
  ['example.org/story', 'https://example.org/story'],
  ['  Example.ORG  ', 'https://example.org/'],
  ['example.org/Help:Maps', 'https://example.org/Help:Maps'],
  ['example.org:8443', 'https://example.org:8443/'],
  ['HTTP://example.org', 'http://example.org/'],
  ['192.0.2.1', 'http://192.0.2.1/'],
  ['localhost:3000', 'http://localhost:3000/'],
])('opens %j as %s', (input, url) => {
  expect(parseAddressInput(input)).toEqual({ kind: 'url', url });
});

it.each(['tides', 'site:example.org tides', '3.14', 'javascript:x()', 'node.js'])(
  'searches for %j',
  (query) => {
    expect(parseAddressInput(query)).toEqual({ kind: 'search', query });
  }
);

it('returns null for blank input', () => {
  expect(parseAddressInput('  ')).toBeNull();
});

it('returns null for input past the length limit', () => {
  expect(parseAddressInput('a'.repeat(MAX_URL_LENGTH + 1))).toBeNull();
});
