import { ACCENT_PATTERN, foldText } from './foldText';

export interface TextRange {
  startOffset: number;
  endOffset: number;
}

const FOLDABLE_TEXT = /[A-Z]+|[^\0-\x7F]/g;
const REGEX_SYNTAX = /[\\^$.*+?()[\]{}|]/;

/** Folds each character whose folded form has the same length, so that offsets stay valid. */
function foldPreservingOffsets(text: string): string {
  return text.replace(FOLDABLE_TEXT, (characters) => {
    const foldedCharacters = foldText(characters);
    return foldedCharacters.length === characters.length ? foldedCharacters : characters;
  });
}

function createCharacterPattern(character: string): string {
  return character === ' '
    ? '\\s+'
    : `${character.replace(REGEX_SYNTAX, '\\$&')}${ACCENT_PATTERN}*`;
}

/** Returns the ranges of `text` that equal `query`, ignoring letter case and accents. */
export function findMatches(text: string, query: string): TextRange[] {
  const foldedQuery = foldText(query).trim().replace(/\s+/g, ' ');
  if (foldedQuery === '') return [];

  const pattern = new RegExp([...foldedQuery].map(createCharacterPattern).join(''), 'g');
  return Array.from(foldPreservingOffsets(text).matchAll(pattern), (match) => ({
    startOffset: match.index,
    endOffset: match.index + match[0].length,
  }));
}
