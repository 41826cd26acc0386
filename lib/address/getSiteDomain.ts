import { getDomain } from 'tldts';

import { parseHttpUrl } from './parseHttpUrl';

/** Returns the registrable domain of `url`, or else its hostname; `null` unless it is http(s). */
export function getSiteDomain(url: string): string | null {
  const hostname = parseHttpUrl(url)?.hostname;
  if (!hostname) return null;
  return getDomain(hostname, { allowPrivateDomains: true }) ?? hostname;
}
