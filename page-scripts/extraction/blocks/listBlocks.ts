import { createWordSet } from '@/page-scripts/extraction/text';
import { createNode, type PageChild, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

import { isLayoutTable } from './isLayoutTable';

/** Blocks that are kept as they are. Any other block is a container, which is unwrapped. */
const STRUCTURE_TAGS = createWordSet(`
  blockquote dd dl dt embed figcaption figure h1 h2 h3 h4 h5 h6 hr li ol pre table ul
`);

function isBreak(child: PageChild): boolean {
  return typeof child !== 'string' && child.tag === 'br';
}

function appendBlock(block: PageNode, blocks: PageNode[]): void {
  if (block.textLength > 0 || block.mediaCount > 0 || block.tag === 'hr') blocks.push(block);
}

/**
 * Returns the content of `container` as a flat list of blocks. Nested containers are unwrapped, and
 * each run of inline content, up to a block or two line breaks, becomes a paragraph.
 */
export function listBlocks(container: PageNode, blocks: PageNode[] = []): PageNode[] {
  let run: PageChild[] = [];
  let pendingBreak: PageChild | null = null;

  function endParagraph(): void {
    if (run.length > 0) appendBlock(createNode(container.element, 'p', run), blocks);
    run = [];
  }

  container.children.forEach((child) => {
    if (typeof child !== 'string' && child.isBlock) {
      endParagraph();
      if (STRUCTURE_TAGS.has(child.tag) && !isLayoutTable(child)) appendBlock(child, blocks);
      else listBlocks(child, blocks);
    } else if (isBreak(child)) {
      if (pendingBreak) endParagraph();
      pendingBreak = child;
    } else if (typeof child !== 'string' || child.trim() !== '') {
      if (pendingBreak && run.length > 0) run.push(pendingBreak);
      pendingBreak = null;
      run.push(child);
    } else if (run.length > 0) {
      run.push(' ');
    }
  });
  endParagraph();
  return blocks;
}
