import type { PageNode } from '@/page-scripts/extraction/tree/PageNode';

/** Returns whether `node` links to another page of the site, as opposed to a source or a file. */
export function isSiteLink({ tag, element }: PageNode): boolean {
  if (tag !== 'a') return false;
  const { hostname, pathname, hash } = element as HTMLAnchorElement;
  return (
    hash === '' &&
    element.ownerDocument.URL.includes(`//${hostname}`) &&
    !/\.(?:pdf|jpe?g|png|gif|webp)$/.test(pathname)
  );
}
