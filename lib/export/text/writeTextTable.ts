import type { TableGrid } from './createTableGrid';

const MAX_TABLE_WIDTH = 80;
const COLUMN_GAP = '  ';
/** Hangul, kana, ideographs and full-width forms, which fill two columns of a monospaced font. */
const WIDE_CHARACTER = /[\u1100-\u115F\u2E80-\uA4CF\uAC00-\uD7A3\uF900-\uFAFF\uFF00-\uFF60]/g;

function measureWidth(text = ''): number {
  return text.length + (text.match(WIDE_CHARACTER)?.length ?? 0);
}

function writeAlignedRows({ header, rows }: TableGrid, widths: number[]): string {
  const headerRows = header.some(Boolean) ? [header, widths.map((width) => '-'.repeat(width))] : [];
  const padCell = (cell: string, index: number) =>
    cell + ' '.repeat(widths[index] - measureWidth(cell));
  return [...headerRows, ...rows]
    .map((row) => row.map(padCell).join(COLUMN_GAP).trimEnd())
    .join('\n');
}

function writeLabeledRows({ header, rows }: TableGrid): string {
  if (rows.length === 0) return header.filter(Boolean).join('\n');
  const labelCell = (cell: string, index: number) =>
    header[index] ? `${header[index]}: ${cell}`.trimEnd() : cell;
  return rows.map((row) => row.map(labelCell).filter(Boolean).join('\n')).join('\n\n');
}

/** Aligns the columns. A table too wide for that gets one "Heading: value" line per cell. */
export function writeTextTable(grid: TableGrid): string {
  if (grid.header.length > MAX_TABLE_WIDTH) return writeLabeledRows(grid);
  const widths = grid.header.map((heading, index) =>
    grid.rows.reduce(
      (width, row) => Math.max(width, measureWidth(row[index])),
      measureWidth(heading)
    )
  );
  const tableWidth = widths.reduce((total, width) => total + COLUMN_GAP.length + width);
  return tableWidth <= MAX_TABLE_WIDTH ? writeAlignedRows(grid, widths) : writeLabeledRows(grid);
}
