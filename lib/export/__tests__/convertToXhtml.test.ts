import * as fc from 'fast-check';
import { SaxesParser } from 'saxes';

import { createMalformedHtmlArbitrary } from '@/dev/testing/malformedHtml';
import { convertToXhtml } from '@/lib/export/xhtml/convertToXhtml';

function convertHtml(html: string): string {
  return convertToXhtml(html, {
    baseUrl: 'https://example.org/story',
    resolveImage: () => undefined,
  }).markup;
}

it.each([
  ['entities and void elements', 'a&nbsp;b<br>&#27;', 'a\u00A0b<br/>'],
  ['a block in an inline element', '<b><p>a</p></b>', '<div><p><b>a</b></p></div>'],
  ['text directly in a list', '<ul>a<li>b</li></ul>', '<ul><li>a</li><li>b</li></ul>'],
  ['an item outside a list', '<li>a</li>', '<div>a</div>'],
  [
    'a cell without a row',
    '<table><td>a</td></table>',
    '<table><tbody><tr><td>a</td></tr></tbody></table>',
  ],
  [
    'duplicate ids',
    '<a href="#x">a</a><i id="x">b</i><i id="x">c</i>',
    '<a href="#id1">a</a><i id="id1">b</i><i>c</i>',
  ],
  ['a dead fragment link', '<a href="#gone">a</a>', '<a>a</a>'],
  [
    'a relative link with invalid characters',
    '<a href="/n?a[]=|">a</a>',
    '<a href="https://example.org/n?a%5B%5D=%7C">a</a>',
  ],
  [
    'uppercase tags and unquoted values',
    '<P LANG=he>1 < 2<P>b',
    '<p lang="he">1 &lt; 2</p><p>b</p>',
  ],
  ['tags inside a script', '<p>a<script>"</p><b>"</SCRIPT>b</p>', '<p>ab</p>'],
  ['an unfinished tag', 'a<b title="c', 'a<b></b>'],
  ['a missing image', '<img src="x.webp" alt="Mud">', '<span>[Mud]</span>'],
  ['scripts', '<script>x()</script><a href="javascript:x()" onclick="x()">a</a>', '<a>a</a>'],
])('repairs %s', (_name, html, expectedMarkup) => {
  expect(convertHtml(html)).toBe(expectedMarkup);
});

it('writes well-formed XML for any input', () => {
  fc.assert(
    fc.property(createMalformedHtmlArbitrary(), fc.string({ unit: 'binary' }), (html, text) => {
      const document = `<body>${convertHtml(html + text)}</body>`;

      expect(() => new SaxesParser().write(document).close()).not.toThrow();
    }),
    { seed: 1, numRuns: 300 }
  );
});
