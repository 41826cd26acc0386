import { createNode, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

/** A picture may be followed by a description and by a credit. */
const MAX_CAPTION_COUNT = 2;

function isPicture({ tag, textLength }: PageNode): boolean {
  return tag === 'figure' || (tag === 'p' && textLength === 0);
}

/** Joins each caption and the picture before it in a figure. Any other caption becomes a paragraph. */
export function attachCaptions(blocks: PageNode[]): PageNode[] {
  const joinedBlocks: PageNode[] = [];
  let captionCount = 0;
  for (const block of blocks) {
    const previous: PageNode | undefined = joinedBlocks[joinedBlocks.length - 1];
    captionCount = block.tag === 'figcaption' ? captionCount + 1 : 0;
    if (captionCount === 0) {
      joinedBlocks.push(block);
    } else if (previous && isPicture(previous) && captionCount <= MAX_CAPTION_COUNT) {
      joinedBlocks.splice(
        -1,
        1,
        createNode(previous.element, 'figure', [...previous.children, block])
      );
    } else {
      joinedBlocks.push(createNode(block.element, 'p', block.children));
    }
  }
  return joinedBlocks;
}
