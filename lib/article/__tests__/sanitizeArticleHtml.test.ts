import * as fc from 'fast-check';
import { DomUtils, parseDocument } from 'htmlparser2';

import { MAX_PAGE_DEPTH, MAX_URL_LENGTH } from '@/constants/limits';
import { sanitizeArticleHtml } from '@/lib/article/sanitizeArticleHtml';

const BASE_URL = 'https://example.org/stories/tide';
const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

const ACTIVE_TAGS =
  'base embed form iframe link meta noscript object script style svg template textarea'.split(' ');
const PASSIVE_TAGS =
  'a A b br div font h2 img IMG li math mtext p pre section table td tr ul x-y'.split(' ');
const ATTRIBUTE_NAMES =
  'class formaction href id onclick ONERROR role src srcdoc srcset style title xlink:href'.split(
    ' '
  );
const ATTRIBUTE_VALUES = [
  'javascript:run()',
  ' JaVa\tScript:run()',
  '&#106;avascript:run()',
  'data:text/html,<script>run()</script>',
  'data:image/svg+xml;base64,AAAA',
  'file:///a.png',
  '//example.org/a?b=1&amp;c',
  '../a b.png',
  '#note',
  'doc-noteref',
  'language-py wide',
  '"><script>run()</script>',
];

const tagArbitrary = fc.constantFrom(...ACTIVE_TAGS, ...PASSIVE_TAGS, ...PASSIVE_TAGS);
const attributeArbitrary = fc
  .tuple(
    fc.constantFrom(...ATTRIBUTE_NAMES),
    fc.constantFrom('"', "'", ''),
    fc.oneof(fc.constantFrom(...ATTRIBUTE_VALUES), fc.string())
  )
  .map(([name, quote, value]) => ` ${name}=${quote}${value}${quote}`);
/** Tags, text and stray syntax in any order, so that most of it is malformed. */
const htmlArbitrary = fc
  .array(
    fc.oneof(
      {
        weight: 4,
        arbitrary: fc
          .tuple(tagArbitrary, fc.array(attributeArbitrary, { maxLength: 4 }))
          .map(([tag, attributes]) => `<${tag}${attributes.join('')}>`),
      },
      tagArbitrary.map((tag) => `</${tag}>`),
      fc.constantFrom('<!--', '-->', '<![CDATA[', '<', '/>', '&lt;script&gt;', '&amp;amp;'),
      fc.string()
    ),
    { maxLength: 30, size: 'max' }
  )
  .map((parts) => parts.join(''));

function sanitizeHtml(html: string): string {
  return sanitizeArticleHtml(html, BASE_URL);
}

function assertForEveryElement(
  assertElement: (element: { name: string; attribs: Record<string, string> }) => void
): void {
  const property = fc.property(htmlArbitrary, (html) => {
    DomUtils.findAll(() => true, parseDocument(sanitizeHtml(html)).children).forEach(assertElement);
  });
  fc.assert(property, PROPERTY_OPTIONS);
}

describe('for any input', () => {
  it('leaves no element that runs, styles or loads anything', () => {
    assertForEveryElement(({ name }) => expect(ACTIVE_TAGS).not.toContain(name));
  });

  it('leaves no handler, style or other active attribute', () => {
    assertForEveryElement(({ attribs }) =>
      expect(Object.keys(attribs).join(' ')).not.toMatch(/\bon|style|srcdoc|srcset|action|xlink/)
    );
  });

  it('leaves only fragments and http(s) URLs', () => {
    assertForEveryElement(({ attribs: { href = '#', src = BASE_URL } }) => {
      expect(href).toMatch(/^(?:#|https?:\/\/)/);
      expect(src).toMatch(/^https?:\/\//);
    });
  });

  it('returns sanitized HTML unchanged', () => {
    const property = fc.property(htmlArbitrary, (html) => {
      const sanitizedHtml = sanitizeHtml(html);

      expect(sanitizeHtml(sanitizedHtml)).toBe(sanitizedHtml);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

it('resolves links and images against the base URL', () => {
  expect(sanitizeHtml('<a href="../chart"><img src="a.png"></a>')).toBe(
    '<a href="https://example.org/chart"><img src="https://example.org/stories/a.png" /></a>'
  );
});

it('keeps a raster data URI as an image', () => {
  const html = '<img src="data:image/png;base64,AAAA" />';

  expect(sanitizeHtml(html)).toBe(html);
});

it('removes an image without a usable source', () => {
  expect(sanitizeHtml('<p>a<img src="javascript:run()" alt="b">c</p>')).toBe('<p>ac</p>');
});

it('keeps the text of a link whose URL is past the length limit', () => {
  expect(sanitizeHtml(`<a href="/${'a'.repeat(MAX_URL_LENGTH)}">chart</a>`)).toBe('<a>chart</a>');
});

it('keeps only the language class of code', () => {
  expect(sanitizeHtml('<code class="hljs language-c++">a</code>')).toBe(
    '<code class="language-c++">a</code>'
  );
});

it('accepts nesting at the depth limit', () => {
  expect(sanitizeHtml(`${'<b>'.repeat(MAX_PAGE_DEPTH)}tide`)).toContain('tide');
});

it('refuses nesting past the depth limit', () => {
  expect(() => sanitizeHtml('<b>'.repeat(1_000_000))).toThrow('tooDeep');
});
