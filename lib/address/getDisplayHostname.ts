import { parseHttpUrl } from './parseHttpUrl';

/** Returns the hostname of `url` without `www.`, or an empty string when it is not http(s). */
export function getDisplayHostname(url: string): string {
  return parseHttpUrl(url)?.hostname.replace(/^www\./, '') ?? '';
}
