import { Readability } from '@mozilla/readability';

import { isBefore } from '@/page-scripts/extraction/isBefore';
import {
  getNodeText,
  listChildNodes,
  type PageNode,
} from '@/page-scripts/extraction/tree/PageNode';

/** Readability's time grows with the number of elements, so paragraphs are joined into passages. */
const PASSAGES_PER_PAGE = 3;
/** On a page with more prose, every passage is cut to the same share of its length. */
const MAX_OUTLINE_LENGTH = 2000;
/** Readability does not take a shorter paragraph from beside the article. */
const MIN_SECTION_PROSE_LENGTH = 80;
const MAX_SIBLING_DISTANCE = 200;
const MIN_LEAD_PROSE_LENGTH = 150;
const MIN_LEAD_PROSE_SHARE = 0.6;
const INDEX_ATTRIBUTE = 'data-section-index';

function collectPassages(node: PageNode, passageLength: number, passages: string[]): string[] {
  for (const child of node.children) {
    if (typeof child === 'string' || (!child.isBlock && child.tag !== 'a')) {
      if (passages[passages.length - 1].length >= passageLength) passages.push('');
      passages[passages.length - 1] += getNodeText(child).trim();
    } else if (child.proseLength > 0) {
      collectPassages(child, passageLength, passages);
    }
  }
  return passages;
}

/** Returns the child of `ancestor` that holds `root`, and its nearest siblings that have prose. */
function listNearbyChildren(ancestor: PageNode, root: PageNode): PageNode[] {
  const children = listChildNodes(ancestor).filter(
    (child) => child.proseLength >= MIN_SECTION_PROSE_LENGTH
  );
  const index = children.findIndex((child) => child.element.contains(root.element));
  return children.slice(
    Math.max(0, index - MAX_SIBLING_DISTANCE),
    index + MAX_SIBLING_DISTANCE + 1
  );
}

/** Templates often set the introduction apart, between the headline and the body. */
function isLead(section: PageNode, root: PageNode, titleHeading: Element | null): boolean {
  return (
    titleHeading !== null &&
    section.proseLength >=
      Math.max(MIN_LEAD_PROSE_LENGTH, section.textLength * MIN_LEAD_PROSE_SHARE) &&
    (isBefore(titleHeading, section.element) || section.element.contains(titleHeading)) &&
    isBefore(section.element, root.element)
  );
}

/**
 * Returns the sections of `page` that Readability takes for the article. It is given an outline:
 * the ancestors of `root`, holding the prose of `root` and of each other section as plain text.
 */
export function selectSections(
  page: PageNode,
  root: PageNode,
  titleHeading: Element | null
): PageNode[] {
  const outline = page.element.ownerDocument.implementation.createHTMLDocument();
  const sections: PageNode[] = [];
  const sampledShare = MAX_OUTLINE_LENGTH / page.proseLength;

  function appendOutline(node: PageNode, parent: Element): void {
    const appendContainer = () => parent.appendChild(outline.createElement('article'));
    if (node !== root && node.element.contains(root.element)) {
      const children = listNearbyChildren(node, root);
      const container = children.length > 1 ? appendContainer() : parent;
      children.forEach((child) => appendOutline(child, container));
      return;
    }
    const container = node.tag === 'p' && node !== root ? parent : appendContainer();
    if (node === root) container.className = 'article';
    for (const passage of collectPassages(node, page.proseLength / PASSAGES_PER_PAGE, [''])) {
      const paragraph = container.appendChild(outline.createElement('p'));
      paragraph.setAttribute(INDEX_ATTRIBUTE, String(sections.length));
      paragraph.textContent = passage.slice(0, passage.length * sampledShare);
    }
    sections.push(node);
  }
  appendOutline(page, outline.body);

  const article = new Readability(outline, {
    // A higher threshold retries through innerHTML, which is slow and breaks Trusted Types.
    charThreshold: 1,
    disableJSONLD: true,
    keepClasses: true,
    serializer: (content) => [...(content as Element).querySelectorAll('p')],
  }).parse();
  const indexes = new Set(
    article?.content?.map((paragraph) => paragraph.getAttribute(INDEX_ATTRIBUTE))
  );
  return sections.filter(
    (section, index) => indexes.has(String(index)) || isLead(section, root, titleHeading)
  );
}
