// Without a JIT, one pattern with the `u` flag takes three times as long as these two.
const CONTROLS_AND_SURROGATES = /[^\t\n\r\x20-\x7E\xA0-\uD7FF\uE000-\uFFFD]+/g;
const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Removes what XML or YAML forbids: lone surrogates, and controls other than tab and line ends. */
export function removeControlCharacters(text: string): string {
  return text.replace(CONTROLS_AND_SURROGATES, (run) => run.match(SURROGATE_PAIR)?.join('') ?? '');
}
