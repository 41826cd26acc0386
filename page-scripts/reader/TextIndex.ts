import { BLOCK_TAGS } from '@/lib/article/allowedMarkup';

import { findFirstIndex } from './findFirstIndex';

export interface IndexedNode {
  node: Text;
  startOffset: number;
  endOffset: number;
}

const BLOCK_TAG_SET = new Set(BLOCK_TAGS);
const UNINDEXED_ELEMENTS = 'annotation, .image-failure';

/**
 * Maps between the article's DOM and its text, in which whitespace is collapsed and blocks are
 * separated by a newline. Reading positions, matches and passages are offsets into that text.
 */
export class TextIndex {
  readonly root: Element;
  text = '';
  nodes: IndexedNode[] = [];
  private lastCharacter = '\n';

  constructor(root: Element) {
    this.root = root;
    this.rebuildIndex();
  }

  /** Must be called after text nodes are split or merged. The text itself stays the same. */
  rebuildIndex(): void {
    this.text = '';
    this.nodes = [];
    this.lastCharacter = '\n';
    this.appendElement(this.root, false);
  }

  /** Returns the index in `nodes` of the first node that ends after `textOffset`. */
  findNodeIndex(textOffset: number): number {
    return findFirstIndex(this.nodes.length, (index) => this.nodes[index].endOffset > textOffset);
  }

  /** Returns the text offset of a DOM boundary point, which may lie outside the article. */
  getTextOffset(container: Node, offset: number): number {
    const point = document.createRange();
    point.setStart(container, offset);
    const index = findFirstIndex(this.nodes.length, (candidateIndex) => {
      const { node } = this.nodes[candidateIndex];
      return point.comparePoint(node, node.length) >= 0;
    });
    if (index === this.nodes.length) return this.text.length;
    const { node, startOffset } = this.nodes[index];
    return node === container ? startOffset + offset : startOffset;
  }

  /** Returns the viewport rectangle of the first rendered character from `textOffset` on. */
  getCharacterRect(textOffset: number): DOMRect | undefined {
    const range = document.createRange();
    for (let index = this.findNodeIndex(textOffset); index < this.nodes.length; index++) {
      const { node, startOffset } = this.nodes[index];
      const start = Math.max(0, textOffset - startOffset);
      range.setStart(node, start);
      // Two characters, because a space at a line break has no width.
      range.setEnd(node, Math.min(start + 2, node.length));
      const rect = [...range.getClientRects()].find(({ width }) => width > 0);
      if (rect) return rect;
    }
    return undefined;
  }

  private appendElement(element: Element, isPreformatted: boolean): void {
    const isBlock = BLOCK_TAG_SET.has(element.localName);
    if (isBlock) this.appendLineBreak();
    for (const child of element.childNodes) {
      if (child instanceof Text) this.appendTextNode(child, isPreformatted);
      else if (child instanceof Element && !child.matches(UNINDEXED_ELEMENTS)) {
        this.appendElement(child, isPreformatted || child.localName === 'pre');
      }
    }
    if (isBlock) this.appendLineBreak();
  }

  private appendLineBreak(): void {
    if (this.lastCharacter !== '\n') this.text += '\n';
    this.lastCharacter = '\n';
  }

  /** Collapses the node's whitespace as CSS does, so that its data equals its part of `text`. */
  private appendTextNode(node: Text, isPreformatted: boolean): void {
    let { data } = node;
    if (!isPreformatted) {
      data = data.replace(/[ \t\r\n\f]+/g, ' ');
      if (data.startsWith(' ') && ' \n'.includes(this.lastCharacter)) data = data.slice(1);
      if (data !== node.data) node.data = data;
    }
    if (data === '') return;

    const startOffset = this.text.length;
    this.nodes.push({ node, startOffset, endOffset: startOffset + data.length });
    this.text += data;
    this.lastCharacter = data[data.length - 1];
  }
}
