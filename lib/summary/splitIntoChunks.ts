/** Each pattern splits a text into pieces that join back into it: paragraphs, sentences, code points. */
const PIECE_PATTERNS = [
  /[^\n]*\n+|[^\n]+/g,
  /[^.!?。！？]*[.!?。！？]+\s*|[^.!?。！？]+/g,
  /[^]/gu,
];
const ASCII_CHARACTERS_PER_TOKEN = 3;

/** Errs on the high side: a token is 3 to 4 Latin characters, or about one CJK character. */
export function estimateTokenCount(text: string): number {
  const nonAsciiText = text.replace(/[\0-\x7F]+/g, '');
  return (
    (text.length - nonAsciiText.length) / ASCII_CHARACTERS_PER_TOKEN + [...nonAsciiText].length
  );
}

function splitIntoPieces(
  text: string,
  maxTokenCount: number,
  [pattern, ...finerPatterns]: RegExp[]
): string[] {
  if (!pattern || estimateTokenCount(text) <= maxTokenCount) return [text];
  return (text.match(pattern) ?? []).flatMap((piece) =>
    splitIntoPieces(piece, maxTokenCount, finerPatterns)
  );
}

/** Splits `text` into few chunks of at most `maxTokenCount`, at the largest boundaries that fit. */
export function splitIntoChunks(text: string, maxTokenCount: number): string[] {
  const chunks = [''];
  let chunkTokenCount = 0;
  for (const piece of splitIntoPieces(text, maxTokenCount, PIECE_PATTERNS)) {
    const tokenCount = estimateTokenCount(piece);
    if (chunkTokenCount + tokenCount > maxTokenCount) {
      chunks.push('');
      chunkTokenCount = 0;
    }
    chunks[chunks.length - 1] += piece;
    chunkTokenCount += tokenCount;
  }
  return chunks.filter((chunk) => chunk.trim() !== '');
}
