import {
  getNodeText,
  removeSections,
  type PageNode,
} from '@/page-scripts/extraction/tree/PageNode';

const MIN_SECTION_LENGTH = 60;
/** Shorter plain text may be repeated on purpose, as a refrain is. */
const MIN_PLAIN_SECTION_LENGTH = 1000;

function isPlainPassage(node: PageNode): boolean {
  return (
    node.textLength < MIN_PLAIN_SECTION_LENGTH && !node.element.querySelector('a, img, h2, h3, h4')
  );
}

/** Removes later copies of a section. Some layouts hold one copy for each viewport width. */
export function removeRepeatedSections(page: PageNode): PageNode {
  const firstSectionsByLength = new Map<number, PageNode>();
  return removeSections(page, (node) => {
    if (!node.hasBlocks || node.textLength < MIN_SECTION_LENGTH || node.tag !== 'div') return false;
    const first = firstSectionsByLength.get(node.textLength);
    if (!first) firstSectionsByLength.set(node.textLength, node);
    return (
      first !== undefined &&
      !first.element.contains(node.element) &&
      getNodeText(first) === getNodeText(node) &&
      first.element.querySelector('img')?.src === node.element.querySelector('img')?.src &&
      !isPlainPassage(node)
    );
  });
}
