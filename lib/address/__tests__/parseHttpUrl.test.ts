import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

afterEach(() => jest.restoreAllMocks());

it('resolves a reference against baseUrl', () => {
  expect(parseHttpUrl('../a', 'https://example.org/b/c/d')?.href).toBe('https://example.org/b/a');
});

it.each(['mailto:desk@example.org', 'data:,a', 'https://'])('returns null for %s', (input) => {
  expect(parseHttpUrl(input)).toBeNull();
});

it('does not run the URL parser on a data: URI', () => {
  const urlConstructor = jest.spyOn(globalThis, 'URL');

  parseHttpUrl('data:image/svg+xml;base64,AAAA');

  expect(urlConstructor).not.toHaveBeenCalled();
});
