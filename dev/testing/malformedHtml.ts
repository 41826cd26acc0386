import { escapeUTF8 } from 'entities/escape';
import * as fc from 'fast-check';

import { ALLOWED_TAGS } from '@/lib/article/allowedMarkup';

const COMMON_TAGS = ['a', 'b', 'br', 'code', 'del', 'em', 'i', 'li', 'p', 'strong', 'td', 'ul'];
const ATTRIBUTES = [
  'id="a"',
  'id="two words"',
  'href="#a"',
  'href="#missing"',
  'href="https://example.org/a b(c)|[d]%?e={f}#g#h"',
  'href="/relative"',
  'href="javascript:alert(1)"',
  'src="https://example.org/missing.png"',
  'onclick="alert(1)"',
  'lang="not a language" dir="up"',
  'colspan="2" rowspan="0" start="x" width="50%"',
];
const TEXT_TOKENS = [
  ...' \n\u00A0\\`*_[]()<>~$&#=%|!:+-."^',
  ...['tide', '海', '🌊', '1', '1. ', '---', '```', 'amp;', '<b>', '<script>', '    '],
];

/** Text that is full of Markdown and HTML syntax. */
const syntaxTextArbitrary = fc.string({
  unit: fc.constantFrom(...TEXT_TOKENS),
  maxLength: 5,
});

/** Returns HTML in which any of `tags` may be nested in any other, with invalid attributes. */
export function createMalformedHtmlArbitrary(tags = ALLOWED_TAGS): fc.Arbitrary<string> {
  return fc.letrec<{ nodes: string; element: string }>((tie) => ({
    nodes: fc
      .array(fc.oneof({ maxDepth: 5 }, syntaxTextArbitrary.map(escapeUTF8), tie('element')), {
        minLength: 1,
        maxLength: 4,
      })
      .map((nodes) => nodes.join('')),
    element: fc
      .tuple(
        fc.oneof(fc.constantFrom(...COMMON_TAGS), fc.constantFrom(...tags)),
        fc.constantFrom('', ...ATTRIBUTES),
        tie('nodes')
      )
      .map(([tag, attributes, content]) => `<${tag} ${attributes}>${content}</${tag}>`),
  })).nodes;
}
