import { parse as parseDomain } from 'tldts';

import { MAX_URL_LENGTH } from '@/constants/limits';

import { parseHttpUrl } from './parseHttpUrl';

export type AddressInput = { kind: 'url'; url: string } | { kind: 'search'; query: string };

const HTTP_SCHEME = /^https?:/i;
/** A hostname or bracketed IPv6 address with an optional port, up to the path, query or end. */
const AUTHORITY = /^(\[[\da-f:.]+\]|[^\s:/?#@]+)(:\d+)?(?=[/?#]|$)/i;
/** Shorter forms, such as `3.14`, are valid in a URL but are meant as searches when typed. */
const IP_ADDRESS = /^(?:\d{1,3}(?:\.\d{1,3}){3}|\[.+\])$/;
/** A name on the local network, such as `nas`. It is taken for a host only with a port. */
const LOCAL_HOSTNAME = /^(?!(?:javascript|file|data|about|blob|mailto|tel|sms|site)$)[a-z][\w-]*$/i;
/** Suffixes that are reserved for private or documentation use, and so are not public. */
const PRIVATE_SUFFIXES = ['example', 'test', 'local', 'localhost', 'internal', 'lan'];

function inferScheme(input: string): 'http' | 'https' | null {
  const [, hostname, port] = AUTHORITY.exec(input) ?? [];
  if (!hostname) return null;

  // Chinese and Japanese keyboards type full-width letters and an ideographic full stop.
  const { isIcann, domain, publicSuffix } = parseDomain(
    hostname.normalize('NFKC').replaceAll('。', '.')
  );
  const isLocalName = publicSuffix === 'localhost' || (port && LOCAL_HOSTNAME.test(hostname));
  // Routers and local servers rarely have a certificate.
  if (IP_ADDRESS.test(hostname) || isLocalName) return port === ':443' ? 'https' : 'http';
  if (!domain || /^\d+$/.test(publicSuffix ?? '')) return null;
  return isIcann || port || PRIVATE_SUFFIXES.includes(publicSuffix ?? '') ? 'https' : null;
}

function parseTypedUrl(input: string): URL | null {
  if (HTTP_SCHEME.test(input)) return parseHttpUrl(input);
  const scheme = inferScheme(input);
  return scheme && parseHttpUrl(`${scheme}://${input}`);
}

/** Classifies address field text. Returns `null` when it is blank or exceeds MAX_URL_LENGTH. */
export function parseAddressInput(input: string): AddressInput | null {
  const trimmedInput = input.trim();
  if (trimmedInput === '' || trimmedInput.length > MAX_URL_LENGTH) return null;

  const url = parseTypedUrl(trimmedInput);
  return url ? { kind: 'url', url: url.href } : { kind: 'search', query: trimmedInput };
}
