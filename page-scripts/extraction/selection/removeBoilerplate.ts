import { removeSections, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

/** A section with more of the page's prose than this is the article, whatever its name. */
const MAX_PROSE_SHARE = 0.4;
const MAX_ARTICLE_LINK_DENSITY = 0.5;

/** Removes the sections whose tag, role or name says that they are not the article. */
export function removeBoilerplate(page: PageNode): PageNode {
  const maxProseLength = page.proseLength * MAX_PROSE_SHARE;
  return removeSections(
    page,
    (node) =>
      node.isBoilerplate &&
      (node.proseLength <= maxProseLength ||
        node.linkTextLength > node.textLength * MAX_ARTICLE_LINK_DENSITY)
  );
}
