import { normalizeWords } from '@/page-scripts/extraction/text';

export type SiteNameMatcher = (text: string) => boolean;

function getNameKey(name: string): string {
  return normalizeWords(name).replaceAll(' ', '');
}

/** Returns a test for the site's own name, as declared or as spelled in its hostname. */
export function createSiteNameMatcher(pageUrl: string, siteName: string | null): SiteNameMatcher {
  const hostname = new URL(pageUrl).hostname.replace(/^www\./, '');
  const keys = new Set([siteName ?? hostname, hostname, ...hostname.split('.')].map(getNameKey));
  return (text) => keys.has(getNameKey(text));
}
