import { createWordSet } from '@/page-scripts/extraction/text';

export type PageChild = PageNode | string;

/** A visible element of the page. Steps prune and measure these, and never alter the page. */
export interface PageNode {
  element: Element;
  /** The element's tag, or the standard tag for what it holds, such as `math` for a KaTeX span. */
  tag: string;
  children: PageChild[];
  /** Whether its tag, role or name says that it is not part of an article. */
  isBoilerplate: boolean;
  isBlock: boolean;
  hasBlocks: boolean;
  textLength: number;
  linkTextLength: number;
  /** Length of the unlinked text in blocks that hold sentences. */
  proseLength: number;
  /** The number of images, formulas, code blocks and embeds. */
  mediaCount: number;
}

export const HEADING_TAGS = createWordSet('h1 h2 h3 h4 h5 h6');
const MEDIA_TAGS = createWordSet('embed img math pre');
const BLOCK_TAGS = createWordSet(`
  address article aside blockquote caption center dd details div dl dt embed fieldset figcaption
  figure footer form h1 h2 h3 h4 h5 h6 header hgroup hr legend li main ol p pre section summary
  table tbody td tfoot th thead tr ul
`);
const MIN_PROSE_LENGTH = 40;

const SHORT_SENTENCE_ENDINGS = new Set('"”»。？！」』');

/** A line of dialogue, or a sentence in Chinese or Japanese, is prose at any length. */
function isShortSentence(tag: string, children: PageChild[]): boolean {
  const text = tag === 'p' && children.length === 1 && children[0];
  return typeof text === 'string' && SHORT_SENTENCE_ENDINGS.has(text.trimEnd().slice(-1));
}

/** Creates a node whose totals are computed from those of `children`. */
export function createNode(
  element: Element,
  tag: string,
  children: PageChild[],
  isBoilerplate = false
): PageNode {
  let textLength = 0;
  let linkTextLength = 0;
  let proseLength = 0;
  let inlineLength = 0;
  let mediaCount = MEDIA_TAGS.has(tag) ? 1 : 0;
  let hasBlocks = false;
  for (let index = 0; index < children.length; index++) {
    const child = children[index];
    if (typeof child === 'string') {
      const { length } = child.trim();
      textLength += length;
      inlineLength += length;
      continue;
    }
    textLength += child.textLength;
    linkTextLength += child.linkTextLength;
    proseLength += child.proseLength;
    mediaCount += child.mediaCount;
    if (child.isBlock) hasBlocks = true;
    else inlineLength += child.textLength - child.linkTextLength;
  }

  const isBlock = hasBlocks || BLOCK_TAGS.has(tag);
  if (tag === 'a') {
    linkTextLength = textLength;
    proseLength = 0;
  } else if (tag === 'figcaption' || HEADING_TAGS.has(tag)) {
    proseLength = 0;
  } else if (isBlock && (inlineLength >= MIN_PROSE_LENGTH || isShortSentence(tag, children))) {
    proseLength += inlineLength;
  }
  return {
    element,
    tag,
    children,
    isBoilerplate,
    isBlock,
    hasBlocks,
    textLength,
    linkTextLength,
    proseLength,
    mediaCount,
  };
}

export function listChildNodes(node: PageNode): PageNode[] {
  return node.children.filter((child) => typeof child !== 'string');
}

export function getNodeText(node: PageChild): string {
  if (typeof node === 'string') return node;
  return node.children.reduce<string>((text, child) => text + getNodeText(child), '');
}

/** Returns the outermost descendants of `node` that satisfy `isMatch`, in document order. */
export function findNodes(
  node: PageNode,
  isMatch: (node: PageNode) => boolean,
  matches: PageNode[] = []
): PageNode[] {
  for (const child of node.children) {
    if (typeof child === 'string') continue;
    if (isMatch(child)) matches.push(child);
    else findNodes(child, isMatch, matches);
  }
  return matches;
}

/** Returns `node` without the sections that satisfy `shouldRemove`. Paragraphs stay whole. */
export function removeSections(
  node: PageNode,
  shouldRemove: (node: PageNode) => boolean
): PageNode {
  if (!node.hasBlocks || node.tag === 'pre') return node;
  // The children are copied only from the first change on, as most subtrees have none.
  let keptChildren: PageChild[] | undefined;
  for (let index = 0; index < node.children.length; index++) {
    const child = node.children[index];
    let keptChild: PageChild | null = child;
    if (typeof child !== 'string')
      keptChild = shouldRemove(child) ? null : removeSections(child, shouldRemove);
    if (keptChild !== child) keptChildren ??= node.children.slice(0, index);
    if (keptChild !== null) keptChildren?.push(keptChild);
  }
  return keptChildren ? createNode(node.element, node.tag, keptChildren, node.isBoilerplate) : node;
}
