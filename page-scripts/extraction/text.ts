export function collapseWhitespace(text: string | null | undefined): string {
  return text ? text.replace(/\s{2,}|[^\S ]/g, ' ').trim() : '';
}

export function getText(node: Node | null | undefined): string {
  return collapseWhitespace(node?.textContent);
}

/** Shorter text between elements is a separator. */
const MIN_WORD_TEXT_LENGTH = 4;

/** Returns whether words stand directly before or after `element`. */
export function hasAdjacentWords({ previousSibling, nextSibling }: Element): boolean {
  return [previousSibling, nextSibling].some(
    (node) =>
      node?.nodeType === Node.TEXT_NODE && (node as Text).data.trim().length >= MIN_WORD_TEXT_LENGTH
  );
}

/** Returns the class and id of `element`, which is where sites say what it is for. */
export function getNames(element: Element): string {
  return `${element.getAttribute('class') ?? ''} ${element.getAttribute('id') ?? ''}`;
}

/** Returns `text` in lower case, with one space for each run of punctuation and symbols. */
export function normalizeWords(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s!-/:-@[-`{-~«·»\u2010-\u2bff＜＞：｜]+/g, ' ')
    .trim();
}

export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

export function createPhraseSet(phrases: string): Set<string> {
  return new Set(phrases.split(',').map(collapseWhitespace));
}

const NAMED_ENTITIES = new Map(
  Object.entries({
    amp: '&',
    apos: "'",
    gt: '>',
    hellip: '…',
    ldquo: '“',
    lsquo: '‘',
    lt: '<',
    mdash: '—',
    nbsp: ' ',
    ndash: '–',
    quot: '"',
    rdquo: '”',
    rsquo: '’',
  })
);
const MAX_CODE_POINT = 0x10ffff;

/** Decodes common character references without the HTML parser, which Trusted Types can forbid. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(/&(?:#(\d+|x[\da-f]+)|([a-z]+));/gi, (reference, number, name) => {
    if (name) return NAMED_ENTITIES.get(name) ?? reference;
    const codePoint = Number(`0${number}`);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
  });
}
