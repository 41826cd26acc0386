import { normalizeUrl } from './normalizeUrl';
import { parseHttpUrl } from './parseHttpUrl';

/**
 * Returns a predicate that tests whether a stored URL equals `url` after normalization.
 * Parsing a URL is slow on Hermes, so candidates are first filtered by substring.
 */
export function createUrlMatcher(url: string): (storedUrl: string) => boolean {
  const normalizedUrl = normalizeUrl(url);
  const { hostname = '', pathname = '' } = parseHttpUrl(normalizedUrl) ?? {};
  // A web view can report a path with characters that `pathname` has escaped, such as `^`.
  const isCandidate = (storedUrl: string) =>
    storedUrl === url ||
    (storedUrl.includes(pathname) && storedUrl.toLowerCase().includes(hostname));
  return (storedUrl) => isCandidate(storedUrl) && normalizeUrl(storedUrl) === normalizedUrl;
}
