const SITES_URL = `${location.origin}/sites/`;

export const SITE_LIST_URL = `${SITES_URL}index.html`;

/** Maps `https://HOST/PATH` to the file under dev/public/sites/ that stands for it. */
export function convertToLocalUrl(siteUrl: string): string {
  const { hostname, pathname, search, hash } = new URL(siteUrl);
  const path = pathname.endsWith('/') ? `${pathname}index` : pathname;
  const extension = /\.\w+$/.test(path) ? '' : '.html';
  return SITES_URL + hostname.replace(/^www\./, '') + path + extension + search + hash;
}

/** Replaces every local URL in `text` with the address that it stands for. */
export function restoreSiteUrls(text: string): string {
  return text.replaceAll(SITES_URL, 'https://');
}

/** Returns whether the file exists. The dev server answers other paths with the app's own page. */
export async function hasLocalFile(localUrl: string): Promise<boolean> {
  const response = await fetch(localUrl, { method: 'HEAD' });
  return response.ok && response.headers.has('Last-Modified');
}
