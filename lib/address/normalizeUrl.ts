import { parseHttpUrl } from './parseHttpUrl';

const TRACKING_PARAMETER =
  /^(?:utm_\w+|fbclid|gclid|gclsrc|dclid|gbraid|wbraid|msclkid|yclid|twclid|ttclid|igshid|srsltid|mc_cid|mc_eid|mkt_tok|_ga|_gl|_hsenc|_hsmi|ref_src)(?:=|$)/i;
const ROUTE_FRAGMENT = /^#[/!]/;

/**
 * Returns a key that is equal for URLs of the same page. It is for comparison only and may not
 * load. Input that is not an http(s) URL is returned unchanged.
 */
export function normalizeUrl(url: string): string {
  const parsedUrl = parseHttpUrl(url);
  if (!parsedUrl) return url;

  const host = parsedUrl.host.toLowerCase().replace(/^www\./, '');
  const path = parsedUrl.pathname.replace(/\/$/, '');
  const parameters = parsedUrl.search
    .slice(1)
    .split('&')
    .filter((parameter) => parameter !== '' && !TRACKING_PARAMETER.test(parameter))
    .sort();
  const query = parameters.length > 0 ? `?${parameters.join('&')}` : '';
  const fragment = ROUTE_FRAGMENT.test(parsedUrl.hash) ? parsedUrl.hash : '';
  return `https://${host}${path}${query}${fragment}`;
}
