import { escapeUTF8 } from 'entities/escape';

import type { ContentElement } from '@/lib/export/content/ContentNode';

type ValuePatterns = Partial<Record<string, RegExp>>;

const ANY_TEXT = /\S/;
const BOOLEAN = /^(?:true|false)$/;
const PIXEL_COUNT = /^[1-9]\d{0,4}$/;
const CELL_SPAN = /^[1-9]\d{0,2}$/;
const MATH_LENGTH = /^-?\d*\.?\d+(?:em|ex|pt|px)?$/;
const MATH_ALIGNMENT = /^(?:left|center|right)(?: (?:left|center|right))*$/;

const GLOBAL_PATTERNS: ValuePatterns = {
  dir: /^(?:ltr|rtl|auto)$/,
  lang: /^[a-z]{2,3}(?:-[a-z\d]{2,8})*$/i,
};
const PATTERNS_BY_TAG: Partial<Record<string, ValuePatterns>> = {
  abbr: { title: ANY_TEXT },
  code: { class: /^language-[\w+#.-]+$/ },
  img: { width: PIXEL_COUNT, height: PIXEL_COUNT },
  ol: { start: /^-?\d{1,8}$/ },
  section: { role: /^doc-endnotes$/ },
  td: { colspan: CELL_SPAN, rowspan: CELL_SPAN },
  th: { colspan: CELL_SPAN, rowspan: CELL_SPAN },

  math: { display: /^(?:block|inline)$/, alttext: ANY_TEXT },
  menclose: { notation: /^[a-z ]+$/ },
  mfrac: { linethickness: MATH_LENGTH },
  mi: { mathvariant: /^(?:normal|bold|italic|bold-italic|double-struck|script|fraktur)$/ },
  mo: {
    fence: BOOLEAN,
    form: /^(?:prefix|infix|postfix)$/,
    largeop: BOOLEAN,
    lspace: MATH_LENGTH,
    maxsize: MATH_LENGTH,
    minsize: MATH_LENGTH,
    movablelimits: BOOLEAN,
    rspace: MATH_LENGTH,
    separator: BOOLEAN,
    stretchy: BOOLEAN,
  },
  mover: { accent: BOOLEAN },
  mspace: { width: MATH_LENGTH },
  mstyle: { displaystyle: BOOLEAN, scriptlevel: /^\d$/ },
  mtable: { columnalign: MATH_ALIGNMENT, displaystyle: BOOLEAN },
  mtd: { columnspan: CELL_SPAN, rowspan: CELL_SPAN },
  munder: { accentunder: BOOLEAN },
};

function isValidValue(patterns: ValuePatterns | undefined, name: string, value: string): boolean {
  const pattern = patterns?.[name];
  return pattern instanceof RegExp && pattern.test(value);
}

/** Writes the descriptive attributes of `element` whose values the EPUB schemas accept. */
export function writeValidAttributes({ tag, attributes }: ContentElement, isMath: boolean): string {
  let markup = '';
  for (const name in attributes) {
    const value = attributes[name] ?? '';
    const isValid =
      isValidValue(PATTERNS_BY_TAG[tag], name, value) ||
      (!isMath && isValidValue(GLOBAL_PATTERNS, name, value));
    if (isValid) markup += ` ${name}="${escapeUTF8(value)}"`;
  }
  return markup;
}
