import { createWordSet } from '@/page-scripts/extraction/text';
import {
  findNodes,
  getNodeText,
  listChildNodes,
  removeSections,
  type PageNode,
} from '@/page-scripts/extraction/tree/PageNode';

import { isSiteLink } from './isSiteLink';

const CARD_TAGS = createWordSet('a article div li section');
const ELLIPSIS = /(?:…|\.\.\.)\]?$/;
const MIN_TEASER_COUNT = 2;
const MAX_TEASER_LENGTH = 600;
const MIN_HEADLINE_LENGTH = 20;
/** The share of a container's text that its teasers must make up. */
const MIN_TEASER_SHARE = 0.7;

function hasLinkedHeadline(node: PageNode): boolean {
  if (node.linkTextLength < MIN_HEADLINE_LENGTH) return false;
  if (node.linkTextLength === node.textLength) {
    return isSiteLink(node) || findNodes(node, isSiteLink).length > 0;
  }
  return node.hasBlocks && listChildNodes(node).some(hasLinkedHeadline);
}

function isTeaser(node: PageNode): boolean {
  if (node.textLength > MAX_TEASER_LENGTH || !CARD_TAGS.has(node.tag)) return false;
  if (node.hasBlocks) return hasLinkedHeadline(node);
  // Within one line, only a truncated excerpt tells a teaser from a sentence with a link.
  return (
    node.proseLength > 0 &&
    listChildNodes(node).some(hasLinkedHeadline) &&
    ELLIPSIS.test(getNodeText(node).trim())
  );
}

function isTeaserList(node: PageNode): boolean {
  if (!node.hasBlocks || node.linkTextLength < MIN_TEASER_COUNT * MIN_HEADLINE_LENGTH) return false;
  const teasers = listChildNodes(node).filter(isTeaser);
  const teaserLength = teasers.reduce((length, teaser) => length + teaser.textLength, 0);
  return teasers.length >= MIN_TEASER_COUNT && teaserLength > node.textLength * MIN_TEASER_SHARE;
}

/** Removes lists of cards that each have a headline linked to another page of the site. */
export function removeTeasers(page: PageNode): PageNode {
  return removeSections(page, isTeaserList);
}
