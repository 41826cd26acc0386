export type EmphasisTag = 'del' | 'em' | 'strong';

export interface InlinePart {
  markdown: string;
  /** Applied by joinInlineParts, because its syntax depends on the neighboring characters. */
  emphasis?: EmphasisTag;
}

const DELIMITERS = { del: '~~', em: '*', strong: '**' };
const ALPHANUMERIC = /[\p{L}\p{N}]/u;
/** A newline counts because it becomes `<br>` in a table cell. */
const PUNCTUATION = /[\p{P}\n]/u;
const SPACE_OR_EDGE = /^[ \xA0]?$/;

/** Returns the leading whitespace, the content and the trailing whitespace of `markdown`. */
function splitPadding(markdown: string): [string, string, string] {
  const content = markdown.trim();
  const startIndex = markdown.length - markdown.trimStart().length;
  return [markdown.slice(0, startIndex), content, markdown.slice(startIndex + content.length)];
}

/** Wraps `markdown`, leaving its padding outside. Blank lines, which would end the span, go. */
export function wrapContent(opener: string, markdown: string, closer: string): string {
  const [leadingSpace, content, trailingSpace] = splitPadding(markdown);
  if (content === '') return markdown;
  return leadingSpace + opener + content.replace(/\n\s*\n/g, '\n') + closer + trailingSpace;
}

/**
 * CommonMark's flanking rule for a delimiter between an `outer` and an `inner` character. A nested
 * delimiter must also be unable to pair with one of the enclosing emphasis.
 */
function canDelimit(outer: string, inner: string, isNested: boolean): boolean {
  if (SPACE_OR_EDGE.test(outer)) return true;
  if (outer === '*' || outer === '~') return false;
  return isNested
    ? PUNCTUATION.test(outer) && ALPHANUMERIC.test(inner)
    : PUNCTUATION.test(outer) || ALPHANUMERIC.test(inner);
}

function getFirstCharacter(part: InlinePart | undefined): string {
  if (!part) return '';
  // Emphasis starts with a delimiter or a tag, and any punctuation mark stands for both.
  return part.emphasis && part.markdown[0].trim() ? '.' : part.markdown[0];
}

/** Where delimiters would stay literal, as in `**"a"**b`, emphasis is written as HTML. */
function applyEmphasis(
  { markdown, emphasis }: InlinePart,
  neighbors: { before: string; after: string },
  isNested: boolean
): string {
  if (!emphasis) return markdown;
  const [leadingSpace, content, trailingSpace] = splitPadding(markdown);
  const hasDelimiters =
    canDelimit(leadingSpace.slice(-1) || neighbors.before, content.charAt(0), isNested) &&
    canDelimit(trailingSpace.charAt(0) || neighbors.after, content.slice(-1), isNested);
  return hasDelimiters
    ? wrapContent(DELIMITERS[emphasis], markdown, DELIMITERS[emphasis])
    : wrapContent(`<${emphasis}>`, markdown, `</${emphasis}>`);
}

/** Joins parts that are not empty, so that no two of them combine into unintended syntax. */
export function joinInlineParts(parts: InlinePart[], isNested: boolean): string {
  let output = '';
  let previous = '';
  parts.forEach((part, index) => {
    const before = previous.slice(-1);
    const after = getFirstCharacter(parts[index + 1]);
    let markdown = applyEmphasis(part, { before, after }, isNested);
    const boundary = before + markdown[0];
    if (boundary === '  ') previous = previous.slice(0, -1);
    else if (boundary === '![' || boundary === '^[') previous = previous.replace(/.$/, '\\$&');
    else if (boundary === '](' || boundary === ']:') markdown = `\\${markdown}`;
    else if (boundary === '``' || boundary === '$$') markdown = ` ${markdown}`;
    output += previous;
    previous = markdown;
  });
  return output + previous;
}
