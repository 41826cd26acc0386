const NON_ASCII = /[^\0-\x7F]/;
/** Latin, Greek and Cyrillic accents, and the optional vowel marks of Hebrew and Arabic. */
export const ACCENT_PATTERN = '[\\u0300-\\u036F\\u0591-\\u05BD\\u05C1\\u05C2\\u064B-\\u0652]';
const ACCENTS = new RegExp(ACCENT_PATTERN, 'g');

/** Returns `text` in a form that compares equal whatever its letter case and accents. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowercaseText)) return lowercaseText;
  return (
    lowercaseText
      .normalize('NFD')
      .replace(ACCENTS, '')
      .normalize('NFC')
      .replaceAll('ς', 'σ')
      // Keyboards and publishers disagree on straight and curly quotes.
      .replace(/[‘’]/g, "'")
      .replace(/[“”]/g, '"')
  );
}
