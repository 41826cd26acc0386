const SYNTAX_CHARACTER = /[\\`*_[\]<~$&#=%]/g;
const ALPHANUMERIC_PAIR = /^[\p{L}\p{N}]{2}$/u;
const ENTITY_START = /^&#?\w+;/;
const MAX_ENTITY_LENGTH = 34;
const BLOCK_MARKER = /^[#>+=|:-]/;
const LIST_NUMBER = /^(\d+)([.)])(?= |$)/;

function isSyntax(character: string, index: number, text: string): boolean {
  const before = text.charAt(index - 1);
  const after = text.charAt(index + 1);
  switch (character) {
    case '_':
      return !ALPHANUMERIC_PAIR.test(before + after);
    case '&': {
      // The rest of an entity can be in the next text node.
      const candidate = text.slice(index, index + MAX_ENTITY_LENGTH);
      return ENTITY_START.test(`${candidate}x;`);
    }
    // Obsidian reads #tag, ==highlight== and %%comment%%.
    case '#':
      return before === '' || before === ' ';
    case '=':
    case '%':
      return before === character || after === character;
    default:
      return true;
  }
}

/** Escapes the characters that are syntax anywhere in a line. */
export function escapeInlineText(text: string): string {
  return text.replace(SYNTAX_CHARACTER, (character, index: number) =>
    isSyntax(character, index, text) ? `\\${character}` : character
  );
}

/** Escapes what would start a heading, quote, list, table or rule. */
export function escapeLineStart(line: string): string {
  return BLOCK_MARKER.test(line) ? `\\${line}` : line.replace(LIST_NUMBER, '$1\\$2');
}

export function escapeDestination(url: string): string {
  return url.replace(/[\s<>\\`|]/g, encodeURIComponent).replace(/[()]|&(?=#?\w+;)/g, '\\$&');
}

/**
 * Keeps TeX from closing its formula, and from being a tag or a link to a parser without math.
 * TeX ignores the added spaces.
 */
export function escapeFormula(tex: string): string {
  return tex
    .replace(/\\.|\$/g, (token) => (token === '$' ? '\\$' : token))
    .replace(/<(?=\S)|\](?=\()/g, '$& ')
    .replace(/\\$/, '\\ {}')
    .replaceAll('`', '‘');
}

/** Returns a run of backticks that is longer than any in `code`. */
export function createCodeFence(code: string, minLength: number): string {
  const runs: string[] = code.match(/`+/g) ?? [];
  return '`'.repeat(runs.reduce((length, run) => Math.max(length, run.length + 1), minLength));
}
