import {
  createElement,
  getRawText,
  isBlock,
  mapBlocksAndRuns,
  type ContentElement,
  type ContentNode,
} from './ContentNode';

function joinLines(lines: ContentNode[][]): ContentNode[] {
  return lines.flatMap((line, index) => (index === 0 ? line : [createElement('br'), ...line]));
}

function flattenBlock(block: ContentElement): ContentNode[] {
  if (block.tag === 'pre') {
    const lines = getRawText(block).split('\n');
    return joinLines(lines.map((line) => [createElement('code', [line])]));
  }
  const content = createElement('span', flattenBlocks(block.children), block.attributes);
  return block.tag === 'li' ? ['• ', content] : [content];
}

/** Turns the blocks among `nodes` into lines, for a parent that takes only inline content. */
export function flattenBlocks(nodes: ContentNode[]): ContentNode[] {
  if (!nodes.some(isBlock)) return nodes;
  return joinLines(mapBlocksAndRuns(nodes, flattenBlock, (run) => run));
}
