import { escapeText, writeElement } from './html';

const DISPLAY_SELECTOR = '[display=block], [display=true], [type*="mode=display"], .katex-display';
const TEX_SCRIPT_SELECTOR = 'script[type^="math/tex"]';
/** A single `$` is left alone, because it is usually a price. */
const DELIMITED_TEX =
  /\\\(((?:[^\\]|\\[^()]){1,2000})\\\)|\\\[((?:[^\\]|\\[^[\]]){1,2000})\\\]|\$\$([^$]{1,2000})\$\$/g;
const TEX_SYNTAX = /[\\^_={]/;

export function isFormulaElement(element: Element, tag: string): boolean {
  if (tag === 'script') return element.matches(TEX_SCRIPT_SELECTOR);
  // The alt text of these images is their TeX source.
  if (tag === 'img') return element.matches('.latex[alt], .tex[alt]');
  return tag === 'math' || tag === 'mjx-container';
}

function writeMath(
  tex: string | null | undefined,
  isDisplayed: boolean,
  innerHtml: string
): string {
  return writeElement(
    'math',
    { display: isDisplayed ? 'block' : null, alttext: tex?.trim() },
    innerHtml
  );
}

/** Writes a formula whose only child is its TeX source as `mtext`, for the app to typeset. */
function writeTexFormula(tex: string, isDisplayed: boolean): string {
  return (
    tex.trim() && writeMath(tex, isDisplayed, writeElement('mtext', {}, escapeText(tex.trim())))
  );
}

function writeMathChildren(parent: Element): string {
  return Array.from(parent.childNodes, (node) => {
    if (node.nodeType === Node.TEXT_NODE) return escapeText((node as Text).data);
    const element = node as Element;
    if (node.nodeType !== Node.ELEMENT_NODE || element.localName.startsWith('annotation'))
      return '';
    if (element.localName === 'semantics') return writeMathChildren(element);
    const attributes = Object.fromEntries(
      Array.from(element.attributes, ({ name, value }) => [name, value])
    );
    return writeElement(element.localName, attributes, writeMathChildren(element));
  }).join('');
}

/** Writes one `math` element for a formula, which the page may hold in several notations. */
export function writeFormula(element: Element): string {
  const isDisplayed =
    element.matches(DISPLAY_SELECTOR) || element.querySelector(DISPLAY_SELECTOR) !== null;
  const math = element.localName === 'math' ? element : element.querySelector('math');
  const tex =
    element.querySelector('annotation[encoding="application/x-tex"]')?.textContent ??
    element.querySelector('[data-latex]')?.getAttribute('data-latex');
  return math
    ? writeMath(tex ?? math.getAttribute('alttext'), isDisplayed, writeMathChildren(math).trim())
    : writeTexFormula(tex ?? element.getAttribute('alt') ?? element.textContent, isDisplayed);
}

/** Writes `text`, with a formula for each `\(…\)`, `\[…\]` and `$$…$$` in it. */
export function writeTextWithFormulas(text: string): string {
  if (!text.includes('\\') && !text.includes('$$')) return escapeText(text);
  let html = '';
  let startIndex = 0;
  for (const match of text.matchAll(DELIMITED_TEX)) {
    const [delimitedTex, inlineTex, bracketTex, dollarTex] = match;
    if (!inlineTex && !TEX_SYNTAX.test(bracketTex ?? dollarTex)) continue;
    html += escapeText(text.slice(startIndex, match.index));
    html += writeTexFormula(inlineTex ?? bracketTex ?? dollarTex, !inlineTex);
    startIndex = match.index + delimitedTex.length;
  }
  return html + escapeText(text.slice(startIndex));
}
