import { decodeHTML } from 'entities';
import type Temml from 'temml';

/** A formula that the extraction script found only as TeX: its one `mtext` repeats `alttext`. */
const TEX_FORMULA =
  /(<math( display="block")? alttext="([^"<]*)">)<mtext>([^<]*)<\/mtext><\/math>/g;
const MAX_TEX_LENGTH = 10_000;

function loadTemml(): typeof Temml {
  // An inline require defers the library's start-up cost to the first article that needs it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('temml');
}

/** Returns the children of the `math` element for `tex`, or `null` when it is not valid TeX. */
function convertTexToMathml(tex: string, displayMode: boolean): string | null {
  try {
    const mathml = loadTemml().renderToString(tex, {
      displayMode,
      throwOnError: true,
      wrap: 'none',
    });
    return mathml.slice(mathml.indexOf('>') + 1, mathml.lastIndexOf('</math>'));
  } catch {
    return null;
  }
}

/** Typesets the TeX-only formulas of unsanitized `html` as MathML. Invalid TeX stays as text. */
export function typesetFormulas(html: string): string {
  return html.replace(TEX_FORMULA, (formula, startTag, display, alttext, text) => {
    const tex = decodeHTML(alttext);
    if (tex.length > MAX_TEX_LENGTH || tex !== decodeHTML(text)) return formula;
    const mathml = convertTexToMathml(tex, display !== undefined);
    return mathml === null ? formula : `${startTag}${mathml}</math>`;
  });
}
