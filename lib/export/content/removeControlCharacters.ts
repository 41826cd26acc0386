/** Control characters other than tab and line ends, lone surrogates, and two noncharacters. */
const FORBIDDEN_CHARACTER = /[^\t\n\r\x20-\x7E\xA0-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** Removes the characters that XML and YAML do not allow. */
export function removeControlCharacters(text: string): string {
  return text.replace(FORBIDDEN_CHARACTER, '');
}
