import { createWordSet } from '@/page-scripts/extraction/text';
import { findNodes, removeSections, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

import { isSiteLink } from './isSiteLink';

const CONTAINER_TAGS = createWordSet('a article div header section ul');
const MAX_SECTION_LINK_DENSITY = 0.7;
const MIN_SITE_LINK_SHARE = 0.5;
const SAMPLED_LINK_COUNT = 10;
/** Shorter links are buttons and labels, wherever they lead. */
const MIN_CITATION_LENGTH = 12;

function isLinkBlock(node: PageNode): boolean {
  if (
    node.linkTextLength <= node.textLength * MAX_SECTION_LINK_DENSITY ||
    !CONTAINER_TAGS.has(node.tag)
  ) {
    return false;
  }
  const { element } = node;
  if (element.closest('td, th, li, figure, blockquote') || element.querySelector('th'))
    return false;
  const links =
    node.tag === 'a'
      ? [node]
      : findNodes(node, ({ tag, textLength }) => tag === 'a' && textLength > 0);
  const sample = links.slice(0, SAMPLED_LINK_COUNT);
  if (sample.filter(isSiteLink).length >= sample.length * MIN_SITE_LINK_SHARE) return true;
  return (
    node.linkTextLength < links.length * MIN_CITATION_LENGTH &&
    !element.querySelector('h2, h3, h4, figure, pre')
  );
}

/** Removes the menus, buttons and lists of the site's other pages from `section`. Sources stay. */
export function removeLinkBlocks(section: PageNode): PageNode {
  return removeSections(section, isLinkBlock);
}
