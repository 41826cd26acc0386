import { Parser } from 'htmlparser2';

import { BLOCK_TAGS } from './allowedMarkup';

export interface ParsedArticleHtml {
  /** Plain text with collapsed whitespace and one line per block. */
  text: string;
  /** Distinct http(s) image sources, in document order. */
  imageUrls: string[];
}

const BLOCK_TAG_SET = new Set(BLOCK_TAGS);
/** Whitespace other than a lone space, which needs no replacement. */
const COLLAPSIBLE_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Reads the text and the image sources of sanitized article HTML in one pass. */
export function parseArticleHtml(contentHtml: string): ParsedArticleHtml {
  const lines: string[] = [];
  const imageUrls = new Set<string>();
  let currentLine = '';
  // An annotation repeats its formula in another notation.
  let isInAnnotation = false;

  function flushLine() {
    const line = currentLine.replace(COLLAPSIBLE_WHITESPACE, ' ').trim();
    if (line !== '') lines.push(line);
    currentLine = '';
  }

  new Parser({
    onopentag(tagName, attributes) {
      if (BLOCK_TAG_SET.has(tagName)) flushLine();
      if (tagName === 'annotation') isInAnnotation = true;
      if (tagName === 'img' && attributes.src?.startsWith('http')) imageUrls.add(attributes.src);
    },
    onclosetag(tagName) {
      if (BLOCK_TAG_SET.has(tagName)) flushLine();
      if (tagName === 'annotation') isInAnnotation = false;
    },
    ontext(text) {
      if (!isInAnnotation) currentLine += text;
    },
  }).end(contentHtml);
  flushLine();

  return { text: lines.join('\n'), imageUrls: [...imageUrls] };
}
