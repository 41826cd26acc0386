import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

const ORIGIN = /^https?:\/\/(?:[\w.-]+|\[[\da-f:.]+\])(?::\d+)?(?=[/?#]|$)/i;
/** Browsers accept these in a URL, but RFC 3986 and EPUBCheck do not. */
const INVALID_URI_TEXT = /[^\w.~:/?@!$&'()*+,;=%-]+|%(?![\da-f]{2})/gi;

function encodeInvalidText(text: string): string {
  return text.replace(INVALID_URI_TEXT, encodeURIComponent);
}

/** Returns `reference` as a strictly valid http(s) URL, or `null` when it is not one. */
export function resolveLinkUrl(reference: string, baseUrl: string): string | null {
  // Stored links are absolute already, and parsing a URL is slow on Hermes.
  const url = ORIGIN.test(reference) ? reference : (parseHttpUrl(reference, baseUrl)?.href ?? '');
  const origin = ORIGIN.exec(url)?.[0];
  if (!origin) return null;
  const [resource, ...fragmentParts] = url.slice(origin.length).split('#');
  const fragment = encodeInvalidText(fragmentParts.join('#'));
  return origin + encodeInvalidText(resource) + (fragment && `#${fragment}`);
}
