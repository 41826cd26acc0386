import { collapseWhitespace, createWordSet } from '@/page-scripts/extraction/text';
import { getNodeText, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

const MAX_LINK_DENSITY = 0.5;

export const SOURCES_LABELS = createWordSet(`
  bibliography footnotes notes references sources einzelnachweise quellen références referencias
  примечания 脚注 参考文献
`);

export function getBlockText(block: PageNode): string {
  return collapseWhitespace(getNodeText(block));
}

export function isMostlyLinks(block: PageNode): boolean {
  return block.linkTextLength > block.textLength * MAX_LINK_DENSITY;
}

/** Returns whether `block` is more than text, so that it is not judged by its wording. */
export function isRichBlock({ tag, mediaCount }: PageNode): boolean {
  return mediaCount > 0 || tag === 'table' || tag === 'blockquote';
}
