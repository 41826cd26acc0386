import { isElement, type ContentNode } from './content/ContentNode';
import { findLinkTargets, type LinkTargets } from './content/findLinkTargets';
import { getFormulaTex } from './content/getFormulaTex';
import { parseContent } from './content/parseContent';
import { createTableGrid } from './text/createTableGrid';
import { collapseWhitespace, isBacklink, splitLines, splitParagraphs } from './text/inlineText';
import { indentAfterMarker, writeDocument, type TextSyntax } from './text/writeDocument';
import { writeTextTable } from './text/writeTextTable';

const MAX_UNDERLINE_LENGTH = 72;
const CODE_INDENT = '    ';

function writeInlineNode(node: ContentNode, linkTargets: LinkTargets): string {
  if (!isElement(node)) return collapseWhitespace(node);
  const text = node.children.map((child) => writeInlineNode(child, linkTargets)).join('');
  switch (node.tag) {
    case 'a': {
      const footnoteNumber = linkTargets.numbersByReference.get(node);
      if (footnoteNumber) return `[${footnoteNumber}]`;
      return isBacklink(node) ? '' : text;
    }
    case 'br':
      return '\n';
    case 'img': {
      const description = collapseWhitespace(node.attributes.alt ?? '').trim();
      return description && `[${description}]`;
    }
    case 'math':
      return node.attributes.display === 'block'
        ? `\n\n${getFormulaTex(node)}\n\n`
        : getFormulaTex(node);
    case 'q':
      return `“${text}”`;
    case 'rt':
      return `(${text})`;
    case 'sup':
      // Without the caret, 10 to the power of 3 would read as 103.
      return /^[-−+]?\d+$/.test(text) ? `^${text}` : text;
    default:
      return text;
  }
}

function createTextSyntax(linkTargets: LinkTargets): TextSyntax {
  const writeInline = (nodes: ContentNode[]) =>
    nodes
      .map((node) => writeInlineNode(node, linkTargets))
      .join('')
      .replace(/ {2,}/g, ' ');
  const writeLine = (nodes: ContentNode[]) => splitLines(writeInline(nodes)).join(' ');

  return {
    bulletMarkers: ['•', '•'],
    numberSuffixes: ['.', '.'],
    thematicBreak: '* * *',
    writeParagraph: (nodes) =>
      splitParagraphs(writeInline(nodes))
        .map((lines) => lines.join('\n'))
        .join('\n\n'),
    writeHeading(nodes, level) {
      const text = writeLine(nodes);
      if (text === '' || level > 2) return text;
      const underlineLength = Math.min(text.length, MAX_UNDERLINE_LENGTH);
      return `${text}\n${(level === 1 ? '=' : '-').repeat(underlineLength)}`;
    },
    writeCodeBlock: (code) => indentAfterMarker(CODE_INDENT, code),
    writeTable(table) {
      const grid = createTableGrid(table, writeLine);
      return grid ? writeTextTable(grid) : '';
    },
    writeFootnote: (number, text) => indentAfterMarker(`[${number}] `, text),
  };
}

/** Converts HTML to plain text. Paragraphs are not wrapped, so that they reflow in any window. */
export function convertToText(contentHtml: string): string {
  const nodes = parseContent(contentHtml);
  const linkTargets = findLinkTargets(nodes);
  return writeDocument(nodes, { linkTargets, syntax: createTextSyntax(linkTargets) });
}
