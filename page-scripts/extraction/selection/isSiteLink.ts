import type { PageNode } from '@/page-scripts/extraction/tree/PageNode';

/** Returns whether `link` leads to another page of the site, as opposed to a source or a file. */
export function isSiteUrl({ hostname, pathname, hash, ownerDocument }: HTMLAnchorElement): boolean {
  return (
    hash === '' &&
    ownerDocument.URL.includes(`//${hostname}`) &&
    !/\.(?:pdf|docx?|zip|jpe?g|png|gif|webp)$/.test(pathname)
  );
}

export function isSiteLink({ tag, element }: PageNode): boolean {
  return tag === 'a' && isSiteUrl(element as HTMLAnchorElement);
}
