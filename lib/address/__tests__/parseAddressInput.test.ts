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
  ['nas:5000/photos', 'http://nas:5000/photos'],
  ['[2001:db8::1]:8080', 'http://[2001:db8::1]:8080/'],
  ['bücher.example', 'https://xn--bcher-kva.example/'],
  ['example。org', 'https://example.org/'],
  ['example.org.', 'https://example.org./'],
  ['example.org/low tide', 'https://example.org/low%20tide'],
  ['example.org?q=1', 'https://example.org/?q=1'],
  ['https://example.org/long\n-path\n', 'https://example.org/long-path'],
])('opens %j as %s', (input, url) => {
  expect(parseAddressInput(input)).toEqual({ kind: 'url', url });
});

it.each([
  'tides',
  'site:example.org tides',
  '3.14',
  'javascript:x()',
  'JavaScript:1',
  'javascript://example.org/%0Ax()',
  'file:///notes.txt',
  'data:text/html,example.org',
  'node.js',
  'example.org tides',
  'reader@example.org',
  'http: status codes',
  'https://',
  '10:30',
  '999.1.1.1',
  'example.org:99999',
])('searches for %j', (query) => {
  expect(parseAddressInput(query)).toEqual({ kind: 'search', query });
});

it('returns null for blank input', () => {
  expect(parseAddressInput('  ')).toBeNull();
});

it('returns null for input past the length limit', () => {
  expect(parseAddressInput('a'.repeat(MAX_URL_LENGTH + 1))).toBeNull();
});
