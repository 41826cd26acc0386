import { MIN_ARTICLE_TEXT_LENGTH } from '@/constants/limits';
import { createNode, removeSections, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

/** With less of the prose after it, the heading is a label below the article or a mistaken match. */
const MIN_REMAINING_PROSE_SHARE = 0.3;

/** A picture and its caption may stand above the headline. */
function isPlainText(node: PageNode): boolean {
  return node.mediaCount === 0 && node.tag !== 'figcaption' && !node.element.closest('figure');
}

function removeBefore(parent: PageNode, heading: Element): PageNode {
  const { element, tag, children } = parent;
  const index = children.findIndex(
    (child) => typeof child !== 'string' && child.element.contains(heading)
  );
  if (index === -1) return parent;
  const pictures = removeSections(createNode(element, tag, children.slice(0, index)), isPlainText);
  return createNode(element, tag, [
    ...(pictures.mediaCount > 0 ? pictures.children : []),
    removeBefore(children[index] as PageNode, heading),
    ...children.slice(index + 1),
  ]);
}

/** Removes the mottos, tickers and section names above the headline, as an article starts there. */
export function removeTextBeforeTitle(page: PageNode, titleHeading: Element | null): PageNode {
  // An h2 that resembles the title, or one of several h1 elements in a text, may head a section.
  const isSectionHeading =
    titleHeading?.localName !== 'h1' ||
    titleHeading.matches('p ~ p ~ h1, h1 ~ h1, section ~ section > h1');
  if (isSectionHeading) return page;
  const remainder = removeBefore(page, titleHeading);
  const minProseLength = Math.max(
    MIN_ARTICLE_TEXT_LENGTH,
    page.proseLength * MIN_REMAINING_PROSE_SHARE
  );
  return remainder.proseLength >= minProseLength ? remainder : page;
}
