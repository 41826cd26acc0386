import { createWordSet, getNames } from '@/page-scripts/extraction/text';
import { listChildNodes, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

const MIN_PROSE_SHARE = 0.8;
/** Less suffices for a container that the page marks as the article. */
const MIN_MARKED_PROSE_SHARE = 0.4;
const MIN_MARKED_PROSE_LENGTH = 500;
const MIN_SECTION_PROSE_LENGTH = 100;
const ARTICLE_BODY_NAME = /(?:article|entry|post|story)[-_]*(?:body|content|text)/;
/** Parts of an article, which its other paragraphs surround however long they are. */
const PART_TAGS = createWordSet('blockquote dl figure ol ul');

function isMarkedAsArticle(
  { element, proseLength }: PageNode,
  titleHeading: Element | null
): boolean {
  return (
    proseLength >= MIN_MARKED_PROSE_LENGTH &&
    (element.contains(titleHeading) ||
      element.matches('main, [itemprop=articleBody]') ||
      ARTICLE_BODY_NAME.test(getNames(element).toLowerCase()))
  );
}

/** Returns whether `node` is one of several like sections, which together make up the text. */
function isRepeatedSection(node: PageNode, siblings: PageNode[]): boolean {
  const { className } = node.element;
  return (
    (className !== '' || node.tag === 'section') &&
    siblings.some(
      (other) =>
        other.proseLength > MIN_SECTION_PROSE_LENGTH &&
        other.tag === node.tag &&
        other.element.className === className
    )
  );
}

function isArticlePart({ tag, element }: PageNode): boolean {
  return PART_TAGS.has(tag) || (tag === 'table' && element.querySelector('th') !== null);
}

/** Returns the innermost container that holds most of the prose of `page`. */
export function findContentRoot(page: PageNode, titleHeading: Element | null): PageNode {
  let root = page;
  let parent = page;
  while (true) {
    const [node, ...siblings] = listChildNodes(parent).sort(
      (left, right) => right.proseLength - left.proseLength
    );
    if (!node?.hasBlocks || isArticlePart(node)) return root;
    if (isRepeatedSection(node, siblings) && !node.element.contains(titleHeading)) return root;

    const share = node.proseLength / root.proseLength;
    if (
      share > MIN_PROSE_SHARE ||
      (share > MIN_MARKED_PROSE_SHARE && isMarkedAsArticle(node, titleHeading))
    ) {
      root = node;
    }
    parent = node;
  }
}
