import {
  createElement,
  getRawText,
  HEADING_TAGS,
  isElement,
  mapBlocksAndRuns,
  type ContentElement,
  type ContentNode,
} from '@/lib/export/content/ContentNode';
import type { LinkTargets } from '@/lib/export/content/findLinkTargets';

/** What differs between Markdown and plain text. An empty result leaves the block out. */
export interface TextSyntax {
  /** Neighboring lists alternate between the two markers, so that they stay separate lists. */
  bulletMarkers: [string, string];
  numberSuffixes: [string, string];
  thematicBreak: string;
  writeParagraph(nodes: ContentNode[]): string;
  writeHeading(nodes: ContentNode[], level: number): string;
  writeCodeBlock(code: string, language: string): string;
  writeTable(table: ContentElement): string;
  writeFootnote(number: number, text: string): string;
}

interface Context {
  syntax: TextSyntax;
  linkTargets: LinkTargets;
}

const LEAF_TAGS = new Set([...HEADING_TAGS, 'blockquote', 'hr', 'ol', 'p', 'pre', 'ul']);
/** Only these can follow a paragraph without a blank line. */
const TIGHT_LIST_START = /^(?:\D|1\D)/;

/** Starts `text` with `marker` and indents its other lines. */
export function indentAfterMarker(marker: string, text: string, width = marker.length): string {
  return marker + text.replace(/\n(?!\n)/g, `\n${' '.repeat(width)}`);
}

function expandBlock(block: ContentElement): ContentElement | ContentElement[] {
  if (LEAF_TAGS.has(block.tag)) return block;
  if (block.tag === 'dt') return createElement('p', [{ ...block, tag: 'strong' }]);
  if (block.tag !== 'table') return listBlocks(block.children);
  const caption = block.children.filter(isElement).find((child) => child.tag === 'caption');
  return [createElement('p', caption?.children), block];
}

/** Unwraps the containers that text has no syntax for. */
function listBlocks(nodes: ContentNode[]): ContentElement[] {
  return mapBlocksAndRuns(nodes, expandBlock, (run) => createElement('p', run)).flat();
}

function writeList(list: ContentElement, markerIndex: number, context: Context): string {
  const { bulletMarkers, numberSuffixes } = context.syntax;
  const startNumber = Number(list.attributes.start?.match(/^\d{1,8}$/)?.[0] ?? 1);
  const items = list.children.filter(isElement).map((item, index) => {
    if (context.linkTargets.numbersByFootnote.has(item)) return '';
    const marker =
      list.tag === 'ol'
        ? `${startNumber + index}${numberSuffixes[markerIndex]}`
        : bulletMarkers[markerIndex];
    const text = writeBlocks(item.children, context, true);
    return text && indentAfterMarker(`${marker} `, text);
  });
  return items.filter(Boolean).join('\n');
}

function writeCodeBlock(pre: ContentElement, syntax: TextSyntax): string {
  const code = getRawText(pre).replace(/\r\n?/g, '\n').replace(/^\n+/, '').trimEnd();
  const classNames = [pre, ...pre.children.filter(isElement)].map((node) => node.attributes.class);
  const language = /\blanguage-([\w+#.-]+)/.exec(classNames.join(' '))?.[1] ?? '';
  return code && syntax.writeCodeBlock(code, language);
}

function writeBlock(block: ContentElement, markerIndex: number, context: Context): string {
  const { syntax } = context;
  switch (block.tag) {
    case 'p':
      return syntax.writeParagraph(block.children);
    case 'ol':
    case 'ul':
      return writeList(block, markerIndex, context);
    case 'blockquote': {
      const text = writeBlocks(block.children, context);
      const lines = text.split('\n').map((line) => (line ? `> ${line}` : '>'));
      return text && lines.join('\n');
    }
    case 'pre':
      return writeCodeBlock(block, syntax);
    case 'table':
      return syntax.writeTable(block);
    case 'hr':
      return syntax.thematicBreak;
    default:
      return syntax.writeHeading(block.children, HEADING_TAGS.indexOf(block.tag) + 1);
  }
}

function writeBlocks(nodes: ContentNode[], context: Context, isListItem = false): string {
  const parts: string[] = [];
  let previous = { tag: '', markerIndex: 0 };
  for (const block of listBlocks(nodes)) {
    const { tag } = block;
    const markerIndex = tag === previous.tag ? 1 - previous.markerIndex : 0;
    const text = writeBlock(block, markerIndex, context);
    if (text === '') continue;
    const isSublist = isListItem && previous.tag === 'p' && (tag === 'ol' || tag === 'ul');
    if (parts.length > 0) parts.push(isSublist && TIGHT_LIST_START.test(text) ? '\n' : '\n\n');
    parts.push(text);
    previous = { tag, markerIndex };
  }
  return parts.join('');
}

/** Writes the blocks of `nodes` with blank lines between them, then the footnotes. */
export function writeDocument(nodes: ContentNode[], context: Context): string {
  const footnotes = Array.from(context.linkTargets.numbersByFootnote, ([footnote, number]) =>
    context.syntax.writeFootnote(number, writeBlocks(footnote.children, context))
  );
  return [writeBlocks(nodes, context), ...footnotes].join('\n\n');
}
