import { createWordSet } from '@/page-scripts/extraction/text';
import { removeSections, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

const CONTAINER_TAGS = createWordSet('article div header section');
const MAX_LINK_DENSITY = 0.7;

/** A list of products or places may link each heading, and a picture its credit, to another site. */
function isLinkedItem({ element, mediaCount }: PageNode): boolean {
  const link = element.querySelector<HTMLAnchorElement>(
    mediaCount > 0 ? 'figcaption a' : 'h2 a, h3 a'
  );
  return link !== null && !element.ownerDocument.URL.includes(link.hostname);
}

function isLinkBlock(node: PageNode): boolean {
  return (
    node.linkTextLength > node.textLength * MAX_LINK_DENSITY &&
    CONTAINER_TAGS.has(node.tag) &&
    !node.element.closest('td, th, li, figure, blockquote') &&
    !node.element.querySelector(
      ':is(h2, h3, h4) a[href^="#"], a[href^="#"] > :is(h2, h3, h4), th'
    ) &&
    !isLinkedItem(node)
  );
}

/** Removes the containers in `section` that are mostly links: teasers, menus and buttons. */
export function removeLinkBlocks(section: PageNode): PageNode {
  return removeSections(section, isLinkBlock);
}
