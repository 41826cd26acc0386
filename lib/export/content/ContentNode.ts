import { BLOCK_TAGS } from '@/lib/article/allowedMarkup';

export interface ContentElement {
  tag: string;
  attributes: Partial<Record<string, string>>;
  children: ContentNode[];
}

/** A string is a text node, with its entities decoded. */
export type ContentNode = ContentElement | string;

export const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const BLOCK_TAG_SET = new Set(BLOCK_TAGS.filter((tag) => tag !== 'br'));

export function createElement(
  tag: string,
  children: ContentNode[] = [],
  attributes: ContentElement['attributes'] = {}
): ContentElement {
  return { tag, attributes, children };
}

export function isElement(node: ContentNode | undefined): node is ContentElement {
  return typeof node === 'object';
}

export function hasTag(node: ContentNode | undefined, tag: string): boolean {
  return typeof node === 'object' && node.tag === tag;
}

export function isBlock(node: ContentNode): boolean {
  return typeof node === 'object' && BLOCK_TAG_SET.has(node.tag);
}

/** Returns `false` only for text that is all whitespace. */
export function isSignificant(node: ContentNode): boolean {
  return typeof node === 'object' || node.trim() !== '';
}

/** Returns the text of `node` with its whitespace intact, and a newline for each `br`. */
export function getRawText(node: ContentNode): string {
  if (typeof node === 'string') return node;
  return node.tag === 'br' ? '\n' : node.children.map(getRawText).join('');
}

/** Returns the elements among `nodes` and their descendants, in document order. */
export function listElements(nodes: ContentNode[], elements: ContentElement[] = []) {
  for (const node of nodes) {
    if (typeof node === 'string') continue;
    elements.push(node);
    listElements(node.children, elements);
  }
  return elements;
}

/** Maps each block among `nodes`, and each significant run of inline nodes between the blocks. */
export function mapBlocksAndRuns<Result>(
  nodes: ContentNode[],
  mapBlock: (block: ContentElement) => Result,
  mapRun: (run: ContentNode[]) => Result
): Result[] {
  const results: Result[] = [];
  let run: ContentNode[] = [];
  for (const node of nodes) {
    if (isElement(node) && isBlock(node)) {
      if (run.some(isSignificant)) results.push(mapRun(run));
      results.push(mapBlock(node));
      run = [];
    } else {
      run.push(node);
    }
  }
  if (run.some(isSignificant)) results.push(mapRun(run));
  return results;
}
