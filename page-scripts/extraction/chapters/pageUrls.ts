import { parseHttpUrl } from '@/lib/address/parseHttpUrl';

const PAGE_NUMBER = /(?:[?&;](?:p|pg|pn|page\w*)=|[/_-](?:page|p)[/_-]?)(\d{1,5})(?![\w-])/i;

function getSiteHostname(url: URL): string {
  return url.hostname.replace(/^(?:www\d?|m)\./, '');
}

/** Resolves `reference` without its fragment, or returns `null` when it leaves the site. */
export function resolveSiteUrl(reference: string, document: Document): URL | null {
  // Script-driven links have no real target, and must not resolve to the page's base element.
  const isSamePage = reference === '' || reference.startsWith('#');
  const url = parseHttpUrl(reference, isSamePage ? document.URL : document.baseURI);
  if (!url || getSiteHostname(url) !== getSiteHostname(new URL(document.URL))) return null;
  if (!/^#[/!]./.test(url.hash)) url.hash = '';
  return url;
}

/** Returns a key that is equal for two URLs of one site that address the same page. */
export function getPageKey(url: URL): string {
  return url.pathname.replace(/\/(?:index\.\w+)?$/, '') + url.search + url.hash;
}

/** Returns the page number that `url` states, as in `?page=3` and `/page/3`. */
function parsePageNumber(url: URL): number | null {
  const match = PAGE_NUMBER.exec(url.pathname + url.search);
  return match ? Number(match[1]) : null;
}

/** Returns by how much the page or chapter number of `url` exceeds that of `pageUrl`. */
export function computeNumberStep(pageUrl: URL, url: URL): number | null {
  const [pageNumber, number] = [parsePageNumber(pageUrl), parsePageNumber(url)];
  if (pageNumber !== null || number !== null) return (number ?? 1) - (pageNumber ?? 1);

  const pageParts = getPageKey(pageUrl).split(/(\d+)/);
  const parts = getPageKey(url).split(/(\d+)/);
  if (parts.length !== pageParts.length) return null;
  const steps = parts.flatMap((part, index) =>
    part === pageParts[index] ? [] : [Number(part) - Number(pageParts[index])]
  );
  return steps.length === 1 && !Number.isNaN(steps[0]) ? steps[0] : null;
}
