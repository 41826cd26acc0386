import { Readability } from '@mozilla/readability';

import {
  getNodeText,
  listChildNodes,
  type PageNode,
} from '@/page-scripts/extraction/tree/PageNode';

/** Readability's time grows with the number of elements, so paragraphs are joined into passages. */
const PASSAGES_PER_PAGE = 8;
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

/**
 * Returns the sections of `page` that Readability takes for the article. It is given an outline:
 * the ancestors of `root`, holding the prose of `root` and of each other section as plain text.
 */
export function selectSections(page: PageNode, root: PageNode): PageNode[] {
  const outline = page.element.ownerDocument.implementation.createHTMLDocument();
  const sections: PageNode[] = [];

  function appendOutline(node: PageNode, parent: Element): void {
    const isLoneParagraph = node.tag === 'p' && node !== root;
    const container = isLoneParagraph
      ? parent
      : parent.appendChild(outline.createElement('article'));
    if (node !== root && node.element.contains(root.element)) {
      for (const child of listChildNodes(node))
        if (child.proseLength > 0) appendOutline(child, container);
      return;
    }
    if (node === root) container.className = 'article';
    for (const passage of collectPassages(node, page.proseLength / PASSAGES_PER_PAGE, [''])) {
      const paragraph = container.appendChild(outline.createElement('p'));
      paragraph.setAttribute(INDEX_ATTRIBUTE, String(sections.length));
      paragraph.textContent = passage;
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
  return sections.filter((_section, index) => indexes.has(String(index)));
}
