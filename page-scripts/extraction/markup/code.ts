import { getNames } from '@/page-scripts/extraction/text';

import { escapeText, writeElement } from './html';

const LANGUAGE_CLASS = /(?:^|\s)(?:language-|lang-|highlight-(?:source-)?|brush: ?)([\w+#-]+)/;
const LANGUAGE_NAME = /^[\w+#-]+$/;
const LINE_NUMBER_NAME = /line-?n(?:um|o)|gutter|(?:^|\s)lnt?\s/i;
const ONLY_NUMBERS = /^[\d\s]+$/;

/** Highlighters put line numbers and code in the two cells of one table row. */
export function isLineNumberTable(table: Element): boolean {
  const { rows } = table as HTMLTableElement;
  if (rows.length !== 1 || rows[0].cells.length !== 2) return false;
  const [gutterCell, codeCell] = rows[0].cells;
  return codeCell.querySelector('pre') !== null && ONLY_NUMBERS.test(gutterCell.textContent);
}

function isCodeControl(element: Element): boolean {
  return (
    element.matches('button, script, style, svg, [hidden]') ||
    (LINE_NUMBER_NAME.test(getNames(element)) && ONLY_NUMBERS.test(element.textContent))
  );
}

function endLine(parts: string[]): void {
  if (parts.length > 0 && !parts[parts.length - 1].endsWith('\n')) parts.push('\n');
}

function collectCodeText(parent: Element, parts: string[]): string[] {
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (child.nodeType === Node.TEXT_NODE) parts.push((child as Text).data);
    if (child.nodeType !== Node.ELEMENT_NODE || isCodeControl(child as Element)) continue;
    const { localName } = child as Element;
    const isLine =
      localName === 'div' || localName === 'p' || localName === 'li' || localName === 'tr';
    if (localName === 'br') parts.push('\n');
    if (isLine) endLine(parts);
    collectCodeText(child as Element, parts);
  }
  return parts;
}

function findLanguage(block: Element): string | null {
  const wrapper = block.parentElement;
  for (const element of [block.querySelector('code'), block, wrapper, wrapper?.parentElement]) {
    const language =
      element?.getAttribute('data-language') ??
      element?.getAttribute('data-lang') ??
      LANGUAGE_CLASS.exec(element?.getAttribute('class') ?? '')?.[1];
    if (language && LANGUAGE_NAME.test(language)) return language.toLowerCase();
  }
  return null;
}

/** Writes a `pre` or a line number table as `<pre><code class="language-x">` with plain text. */
export function writeCodeBlock(block: Element): string {
  const pre = block.localName === 'pre' ? block : (block.querySelector('td + td pre') ?? block);
  const text = collectCodeText(pre, [])
    .join('')
    .replaceAll('\u00a0', ' ')
    .replace(/^\n+/, '')
    .trimEnd();
  if (!text) return '';
  const language = findLanguage(pre) ?? findLanguage(block);
  return `<pre>${writeElement('code', { class: language && `language-${language}` }, escapeText(text))}</pre>`;
}
