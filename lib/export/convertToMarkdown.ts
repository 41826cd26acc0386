import { isElement, type ContentElement, type ContentNode } from './content/ContentNode';
import { findLinkTargets, type LinkTargets } from './content/findLinkTargets';
import { getFormulaTex } from './content/getFormulaTex';
import { parseContent } from './content/parseContent';
import { createCodeFence, escapeFormula, escapeLineStart } from './markdown/escapeMarkdown';
import { writeInlineMarkdown } from './markdown/writeInlineMarkdown';
import { createTableGrid } from './text/createTableGrid';
import { splitLines, splitParagraphs } from './text/inlineText';
import { indentAfterMarker, writeDocument, type TextSyntax } from './text/writeDocument';

const HARD_BREAK = '  \n';
const FOOTNOTE_INDENT_WIDTH = 4;

function writeProse(nodes: ContentNode[], linkTargets: LinkTargets): string {
  return splitParagraphs(writeInlineMarkdown(nodes, linkTargets))
    .map((lines) => lines.map(escapeLineStart).join(HARD_BREAK))
    .join('\n\n');
}

/** A displayed formula is inline content in HTML, but a block of its own in Markdown. */
function writeParagraph(nodes: ContentNode[], linkTargets: LinkTargets): string {
  const blocks: string[] = [];
  let startIndex = 0;
  nodes.forEach((node, index) => {
    if (!isElement(node) || node.tag !== 'math' || node.attributes.display !== 'block') return;
    const tex = escapeFormula(getFormulaTex(node));
    blocks.push(writeProse(nodes.slice(startIndex, index), linkTargets), tex && `$$\n${tex}\n$$`);
    startIndex = index + 1;
  });
  blocks.push(writeProse(nodes.slice(startIndex), linkTargets));
  return blocks.filter(Boolean).join('\n\n');
}

function writeTable(table: ContentElement, linkTargets: LinkTargets): string {
  const grid = createTableGrid(table, (nodes) =>
    splitLines(writeInlineMarkdown(nodes, linkTargets)).join('<br>').replaceAll('|', '\\|')
  );
  if (!grid) return '';
  const rows = [grid.header, grid.header.map(() => '---'), ...grid.rows];
  return rows.map((row) => `| ${row.join(' | ')} |`).join('\n');
}

function createMarkdownSyntax(linkTargets: LinkTargets): TextSyntax {
  return {
    bulletMarkers: ['-', '*'],
    numberSuffixes: ['.', ')'],
    thematicBreak: '---',
    writeParagraph: (nodes) => writeParagraph(nodes, linkTargets),
    writeHeading(nodes, level) {
      const text = splitLines(writeInlineMarkdown(nodes, linkTargets)).join(' ');
      return text && `${'#'.repeat(level)} ${text}`;
    },
    writeCodeBlock(code, language) {
      const fence = createCodeFence(code, 3);
      return `${fence}${language}\n${code}\n${fence}`;
    },
    writeTable: (table) => writeTable(table, linkTargets),
    writeFootnote: (number, text) =>
      indentAfterMarker(`[^${number}]: `, text, FOOTNOTE_INDENT_WIDTH),
  };
}

/** Converts HTML to CommonMark with GFM tables, strikethrough and footnotes, and `$` math. */
export function convertToMarkdown(contentHtml: string): string {
  const nodes = parseContent(contentHtml);
  const linkTargets = findLinkTargets(nodes);
  return writeDocument(nodes, { linkTargets, syntax: createMarkdownSyntax(linkTargets) });
}
