import { isLineNumberTable } from '@/page-scripts/extraction/markup/code';
import { isFormulaElement } from '@/page-scripts/extraction/markup/math';
import { createWordSet, hasAdjacentWords } from '@/page-scripts/extraction/text';

import { classifyElement } from './classifyElement';
import { createClassClassifier, type ElementKind } from './classifyNames';
import { createNode, HEADING_TAGS, type PageChild, type PageNode } from './PageNode';

const SKIPPED_TAGS = createWordSet(`
  canvas datalist dialog input link map menu meta nav script select source style svg template
  textarea title
`);
const STANDARD_TAGS = new Map(
  Object.entries({
    'amp-img': 'img',
    audio: 'embed',
    iframe: 'embed',
    noscript: 'img',
    object: 'embed',
    strike: 's',
    tt: 'code',
    video: 'embed',
  })
);
/** Inside these, a name such as `author` or `comment` describes a part of the article's own text. */
const TEXT_TAGS = createWordSet('blockquote code figcaption h1 h2 h3 h4 h5 h6');
const MIN_ARTICLE_PARAGRAPH_COUNT = 4;
const MIN_ARTICLE_PARAGRAPH_SHARE = 0.15;
const MIN_ARTICLE_BREAK_COUNT = 8;

/** Boilerplate with few paragraphs cannot be a misnamed article, so it is not even read. */
function mayHoldArticle(element: Element): boolean {
  const pageParagraphCount = element.ownerDocument.getElementsByTagName('p').length;
  const minCount = Math.max(
    MIN_ARTICLE_PARAGRAPH_COUNT,
    Math.ceil(pageParagraphCount * MIN_ARTICLE_PARAGRAPH_SHARE)
  );
  const hasElements = (tag: string, count: number) =>
    element.getElementsByTagName(tag).item(count - 1) !== null;
  return hasElements('p', minCount) || hasElements('br', MIN_ARTICLE_BREAK_COUNT);
}

function isDataCell(element: Element): boolean {
  return element.matches('td, th') && !element.querySelector('br, div, p, table, ul');
}

function isInSentence(element: Element): boolean {
  return element.matches('a, span, em, i, b, strong, cite') && hasAdjacentWords(element);
}

/** A control holds content when it zooms a picture, titles an accordion or labels a checklist item. */
function isContentControl(control: Element): boolean {
  return (
    control.matches(':is(h2, h3, h4, p) *, li label') ||
    control.querySelector('img, h2, h3, h4') !== null ||
    control.textContent.trim().endsWith('?')
  );
}

function getNodeTag(element: Element, tag: string, kind: ElementKind): string {
  if (tag === 'a' && !element.hasAttribute('href')) return 'span';
  if (tag === 'table' && isLineNumberTable(element)) return 'pre';
  const isCaption =
    kind === 'caption' &&
    element.matches('div, p, span, small') &&
    !element.querySelector('img, h1, h2, h3, p + p') &&
    !isInSentence(element);
  return isCaption ? 'figcaption' : (STANDARD_TAGS.get(tag) ?? tag);
}

/**
 * Builds the tree of the visible content of `root`, without `excludedElements`, comments
 * and small boilerplate. No ancestor of `titleHeading` counts as comments or boilerplate.
 */
export function buildPageTree(
  root: Element,
  excludedElements: Set<Element>,
  titleHeading: Element | null
): PageNode {
  const { TEXT_NODE, ELEMENT_NODE } = Node;
  const classifyClass = createClassClassifier();

  function buildChildren(parent: Element, isInText: boolean): PageChild[] {
    if (!parent.firstElementChild) return [parent.textContent];
    const children: PageChild[] = [];
    let isAfterBlock = false;
    for (let child = parent.firstChild; child; child = child.nextSibling) {
      const { nodeType } = child;
      if (nodeType === TEXT_NODE) {
        const { data } = child as Text;
        // Indentation between blocks would slow every later step.
        if (!isAfterBlock || data.trim() !== '') children.push(data);
      } else if (nodeType === ELEMENT_NODE) {
        const node = buildNode(child as Element, isInText);
        if (node) children.push(node);
        isAfterBlock = node?.isBlock ?? false;
      }
    }
    return children;
  }

  function buildNode(element: Element, isInText: boolean): PageNode | null {
    const pageTag = element.localName;
    if (isFormulaElement(element, pageTag)) return createNode(element, 'math', []);
    if (SKIPPED_TAGS.has(pageTag) || excludedElements.has(element)) return null;
    // The title is not written, but later steps need its position.
    if (element === titleHeading) return createNode(element, pageTag, []);
    if ((pageTag === 'button' || pageTag === 'label') && !isContentControl(element)) return null;

    const className = element.getAttribute('class');
    const kind = classifyElement(
      element,
      pageTag,
      className ? classifyClass(className) : 'content'
    );
    if (kind === 'hidden') return null;
    if (kind === 'formula') return createNode(element, 'math', []);
    const isBoilerplate =
      (kind === 'boilerplate' || kind === 'discussion') &&
      !(
        isInText ||
        HEADING_TAGS.has(pageTag) ||
        isDataCell(element) ||
        isInSentence(element) ||
        element.contains(titleHeading)
      );
    if (isBoilerplate && (kind === 'discussion' || !mayHoldArticle(element))) return null;

    const tag = getNodeTag(element, pageTag, kind);
    if (tag === 'img' || tag === 'embed') return createNode(element, tag, []);
    if (tag === 'pre') return createNode(element, tag, [element.textContent]);
    return createNode(
      element,
      tag,
      buildChildren(element, isInText || TEXT_TAGS.has(tag)),
      isBoilerplate
    );
  }

  // Any root other than the body is a footnote, which is all text.
  return createNode(root, 'div', buildChildren(root, root.localName !== 'body'));
}
