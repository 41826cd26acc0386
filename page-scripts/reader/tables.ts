/** A cell with more text than this gets a minimum width, so that it is not one word a line. */
const MIN_PROSE_CELL_LENGTH = 40;

/** Lets each table scroll sideways instead of widening the page. */
export function makeTablesScrollable(article: Element): void {
  for (const table of article.querySelectorAll('table')) {
    const scroller = document.createElement('div');
    scroller.className = 'table-scroller';
    table.replaceWith(scroller);
    scroller.append(table);
  }
  for (const cell of article.querySelectorAll('td')) {
    if (cell.textContent.trim().length > MIN_PROSE_CELL_LENGTH) cell.className = 'prose-cell';
  }
}
