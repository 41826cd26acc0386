import { findNodes, listChildNodes, type PageNode } from '@/page-scripts/extraction/tree/PageNode';

/** A cell with more prose than this holds a page's column, not a value. */
const MAX_CELL_PROSE_LENGTH = 1500;

/** Returns whether `node` is a table that only positions its content. */
export function isLayoutTable(node: PageNode): boolean {
  if (node.tag !== 'table') return false;
  if (node.element.getAttribute('role') === 'presentation') return true;
  const rows = findNodes(node, ({ tag }) => tag === 'tr').map(listChildNodes);
  const cells = rows.flat();
  if (cells.some(({ tag }) => tag === 'th')) return false;
  return (
    rows.every((row) => row.length <= 1) ||
    cells.some((cell) => cell.proseLength > MAX_CELL_PROSE_LENGTH) ||
    node.element.querySelector('table') !== null
  );
}
