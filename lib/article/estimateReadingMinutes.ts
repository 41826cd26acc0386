const WORDS_PER_MINUTE = 230;
const CHARACTERS_PER_MINUTE = 500;
/** Thai, kana and Han, which are written without spaces between words. */
const UNSPACED_SCRIPT = /[\u0E00-\u0E7F\u3040-\u30FF\u3400-\u9FFF\uF900-\uFAFF]+/g;

export function estimateReadingMinutes(text: string): number {
  const spacedText = text.replace(UNSPACED_SCRIPT, '');
  const characterCount = text.length - spacedText.length;
  const wordCount = spacedText.split(/\s+/).length;
  const minutes = wordCount / WORDS_PER_MINUTE + characterCount / CHARACTERS_PER_MINUTE;
  return Math.max(1, Math.round(minutes));
}
