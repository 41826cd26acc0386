import { isElement, type ContentElement, type ContentNode } from '@/lib/export/content/ContentNode';
import { flattenBlocks } from '@/lib/export/content/flattenBlocks';

/** Spans are ignored past this column, so that a small table cannot expand into a huge grid. */
const MAX_SPANNED_COLUMN_COUNT = 64;

export interface TableGrid {
  /** Its cells are empty when the table has no header. */
  header: string[];
  /** A row is never longer than the header. */
  rows: string[][];
}

function parseSpan(value: string | undefined): number {
  return Math.max(1, Number.parseInt(value ?? '', 10) || 1);
}

/** Lays out the text of a table's cells. The positions that a cell spans are left empty. */
export function createTableGrid(
  table: ContentElement,
  writeCell: (nodes: ContentNode[]) => string
): TableGrid | null {
  const sections = table.children.filter(isElement).filter((child) => child.tag !== 'caption');
  const rowElements = sections.flatMap((section) => section.children.filter(isElement));
  const firstFreeRowIndexes: number[] = [];

  const allRows = rowElements.map((rowElement, rowIndex) => {
    const row: string[] = [];
    for (const { attributes, children } of rowElement.children.filter(isElement)) {
      while (firstFreeRowIndexes[row.length] > rowIndex) row.push('');
      const startIndex = row.length;
      const endIndex = Math.min(
        startIndex + parseSpan(attributes.colspan),
        MAX_SPANNED_COLUMN_COUNT
      );
      row.push(writeCell(flattenBlocks(children)));
      for (let columnIndex = startIndex; columnIndex < endIndex; columnIndex++) {
        firstFreeRowIndexes[columnIndex] = rowIndex + parseSpan(attributes.rowspan);
        row[columnIndex] ??= '';
      }
    }
    return row;
  });

  const rows = allRows.filter((row) => row.some(Boolean));
  if (rows.length === 0) return null;
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  const headerCells = sections[0].tag === 'thead' && rows[0] === allRows[0] ? rows.shift() : [];
  const header = Array.from({ length: columnCount }, (_cell, index) => headerCells?.[index] ?? '');
  return { header, rows };
}
