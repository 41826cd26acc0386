import { getRawText, type ContentElement } from '@/lib/export/content/ContentNode';

const BACKLINK_TEXT = /^[\s↩↑\uFE0E\uFE0F]+$/;

/** Collapses whitespace as HTML does, which leaves no-break spaces alone. */
export function collapseWhitespace(text: string): string {
  // Without a JIT, four substring searches are much faster than one regex search.
  const isCollapsible =
    text.includes('\n') || text.includes('  ') || text.includes('\t') || text.includes('\r');
  return isCollapsible ? text.replace(/[ \t\r\n]+/g, ' ') : text;
}

/** Returns the lines of `text` that are not blank, trimmed. */
export function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

/** Returns the lines of each paragraph of `text`. A blank line ends a paragraph. */
export function splitParagraphs(text: string): string[][] {
  const paragraphs = text.includes('\n') ? text.split(/\n\s*\n/) : [text];
  return paragraphs.map(splitLines).filter((lines) => lines.length > 0);
}

/** Returns whether `link` leads from a footnote back to its reference. */
export function isBacklink(link: ContentElement): boolean {
  const { href = '', role } = link.attributes;
  return href.startsWith('#') && (role === 'doc-backlink' || BACKLINK_TEXT.test(getRawText(link)));
}
