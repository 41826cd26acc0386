import * as fc from 'fast-check';

import { FOOTNOTE_HTML } from '@/dev/testing/exportFixtures';
import { createMalformedHtmlArbitrary } from '@/dev/testing/malformedHtml';
import { renderMarkdown } from '@/dev/testing/renderMarkdown';
import { BLOCK_TAGS } from '@/lib/article/allowedMarkup';
import { parseArticleHtml } from '@/lib/article/parseArticleHtml';
import { convertToMarkdown } from '@/lib/export/convertToMarkdown';

function expectMarkdown(_name: string, html: string, expectedMarkdown: string) {
  expect(convertToMarkdown(html)).toBe(expectedMarkdown);
}

describe('blocks', () => {
  it.each([
    ['headings', '<h2>Low\n water</h2><p>Ebb</p>', '## Low water\n\nEbb'],
    ['line breaks', '<p>a<br>b<br><br>c</p>', 'a  \nb\n\nc'],
    ['quotations', '<blockquote><p>a</p><p>b</p></blockquote>', '> a\n>\n> b'],
    ['nested lists', '<ol start="9"><li>a<ul><li>b</ul><li>c</ol>', '9. a\n   - b\n10. c'],
    ['a list directly in a list', '<ul><li>a</li><ul><li>b</li></ul></ul>', '- a\n  - b'],
    ['neighboring lists', '<ol><li>a</ol><ol><li>b</ol>', '1. a\n\n1) b'],
    ['definitions', '<dl><dt>Ebb</dt><dd>Falling</dd></dl>', '**Ebb**\n\nFalling'],
    [
      'figures',
      '<figure><img src="/a.png" alt="Mud"><figcaption>Dawn</figcaption></figure>',
      '![Mud](/a.png)\n\nDawn',
    ],
    [
      'code with its lines, indentation and language',
      '<pre class="language-py">if ok:<br>  run() <span class="comment"># once</span></pre>',
      '```py\nif ok:\n  run() # once\n```',
    ],
    [
      'code that holds a fence',
      '<pre><code class="language-md">```</code></pre>',
      '````md\n```\n````',
    ],
  ])('writes %s', expectMarkdown);
});

describe('inline content', () => {
  it.each([
    ['spaces outside emphasis', 'a<b> b </b>c', 'a **b** c'],
    ['neighboring emphasis as one', '<i>a</i><i>b</i>', '*ab*'],
    ['emphasis that has no valid delimiters as HTML', '<b>"a"</b>b', '<strong>"a"</strong>b'],
    ['code that holds a backtick', '<code>a`b</code>', '`` a`b ``'],
    ['brackets in link text', '<a href="/n">[2]</a>', '[\\[2\\]](/n)'],
    ['an exclamation mark before a link', 'Go!<a href="/n">a</a>', 'Go\\![a](/n)'],
    ['a link around blocks', '<a href="/n"><h2>a</h2><p>b</p></a>', '## [a](/n)\n\n[b](/n)'],
    ['a script URL as text', '<a href="javascript:x()">a</a>', 'a'],
    ['an attribute that holds ">"', '<p>a<p title="1 > 0">b<!-- c > d -->e', 'a\n\nbe'],
    ['a year that would start a list', '<p>1986. A year</p>', '1986\\. A year'],
    ["Obsidian's syntax as text", '$5 #tag ==a==', '\\$5 \\#tag \\=\\=a\\=\\='],
    ['harmless punctuation unescaped', 'snake_case, 5% & C# (new)', 'snake_case, 5% & C# (new)'],
  ])('writes %s', expectMarkdown);
});

describe('formulas and footnotes', () => {
  it.each([
    ['a TeX script', '<p>Area <script type="math/tex">r^2</script></p>', 'Area $r^2$'],
    [
      'a displayed formula',
      '<p>So <math display="block" alttext="a_1"><mi>a</mi></math> holds</p>',
      'So\n\n$$\na_1\n$$\n\nholds',
    ],
    [
      'MathML without a source',
      '<math><mfrac><mn>1</mn><msup><mi>x</mi><mn>10</mn></msup></mfrac></math>',
      '$\\frac{1}{x^{10}}$',
    ],
    ['a formula that holds a tag', '<math alttext="<script>"></math>', '$< script>$'],
    ['a footnote', FOOTNOTE_HTML, 'Low[^1]\n\n[^1]: Tide log'],
    [
      'a footnote of two paragraphs, without its backlink',
      'a<a role="doc-noteref" href="#n">*</a><ol><li id="n"><p>b</p><p>c <a href="#r">↩</a></p></ol>',
      'a[^1]\n\n[^1]: b\n\n    c',
    ],
  ])('writes %s', expectMarkdown);
});

describe('tables', () => {
  it.each([
    ['a header', '<table><tr><th>a<tr><td>b</table>', '| a |\n| --- |\n| b |'],
    ['no header', '<table><tr><td>b</table>', '|  |\n| --- |\n| b |'],
    ['blocks in a cell', '<table><tr><th><p>a</p><p>b</p></table>', '| a<br>b |\n| --- |'],
    [
      'spans',
      '<table><tr><th colspan="2">a<tr><td rowspan="2">b<td>c<tr><td>d</table>',
      '| a |  |\n| --- | --- |\n| b | c |\n|  | d |',
    ],
  ])('writes a table with %s', expectMarkdown);

  it.each(['a|b', '<code>a|b</code>'])('parses %j back as one cell', (cellHtml) => {
    const markdown = convertToMarkdown(`<table><tr><td>${cellHtml}</td></tr></table>`);

    expect(renderMarkdown(markdown)).toContain(`<td>${cellHtml}</td>`);
  });
});

it('keeps the text of elements nested deeper than the call stack', () => {
  expect(convertToMarkdown(`${'<div>'.repeat(20_000)}Deep`)).toBe('Deep');
});

it('parses back to the text of any malformed HTML', () => {
  // A caption moves above its table, and a flattened list gains bullets.
  const tags = [...BLOCK_TAGS.filter((tag) => tag !== 'caption'), 'span', 'sub'];
  const getText = (html: string) => parseArticleHtml(html).text.replace(/[\s•]/g, '');

  fc.assert(
    fc.property(createMalformedHtmlArbitrary(tags), (html) => {
      expect(getText(renderMarkdown(convertToMarkdown(html)))).toBe(getText(html));
    }),
    { seed: 1, numRuns: 1_000 }
  );
});
