import type { TextRange } from '@/lib/text/findMatches';

import type { IndexedNode, TextIndex } from './TextIndex';

export interface MarkedRange extends TextRange {
  /** Written to the `data-key` attribute of the range's marks. */
  key?: string;
}

function groupRangesByNode(index: TextIndex, ranges: MarkedRange[]) {
  const rangesByNode = new Map<IndexedNode, MarkedRange[]>();
  for (const range of ranges) {
    let nodeIndex = index.findNodeIndex(range.startOffset);
    while (index.nodes[nodeIndex]?.startOffset < range.endOffset) {
      const indexedNode = index.nodes[nodeIndex++];
      const nodeRanges = rangesByNode.get(indexedNode) ?? [];
      nodeRanges.push(range);
      rangesByNode.set(indexedNode, nodeRanges);
    }
  }
  return rangesByNode;
}

function markNode(
  { node, startOffset, endOffset }: IndexedNode,
  ranges: MarkedRange[],
  className: string
) {
  const innerBoundaries = ranges
    .flatMap((range) => [range.startOffset, range.endOffset])
    .filter((offset) => offset > startOffset && offset < endOffset);
  const segmentStarts = [...new Set([startOffset, ...innerBoundaries])];

  // Splitting from the end leaves the earlier offsets valid.
  for (const segmentStart of segmentStarts.sort((left, right) => right - left)) {
    const segment =
      segmentStart === startOffset ? node : node.splitText(segmentStart - startOffset);
    const range = ranges.find(
      (candidate) => candidate.startOffset <= segmentStart && segmentStart < candidate.endOffset
    );
    if (!range) continue;

    const mark = document.createElement('mark');
    mark.className = className;
    if (range.key) mark.dataset.key = range.key;
    segment.replaceWith(mark);
    mark.append(segment);
  }
}

/**
 * Replaces the marks of class `className` with marks around `ranges`, which may span elements.
 * Where ranges overlap, the earliest in the array gives the mark its key.
 */
export function replaceMarks(index: TextIndex, className: string, ranges: MarkedRange[]): void {
  const previousMarks = index.root.querySelectorAll(`mark.${className}`);
  if (previousMarks.length > 0) {
    for (const mark of previousMarks) mark.replaceWith(...mark.childNodes);
    index.root.normalize();
    index.rebuildIndex();
  }
  if (ranges.length === 0) return;

  for (const [indexedNode, nodeRanges] of groupRangesByNode(index, ranges)) {
    markNode(indexedNode, nodeRanges, className);
  }
  index.rebuildIndex();
}
