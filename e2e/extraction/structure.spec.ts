import { testFragments } from './testFragments';

const TABLE =
  '<table><caption>Tides</caption><thead><tr><th colspan="2">Time</th></tr></thead><tbody><tr><td></td><td>a | b</td></tr></tbody></table>';
const LIST = '<ol start="3"><li><p>Cut</p><ul><li>Uphill</li></ul></li></ol>';

testFragments([
  { title: 'keeps a data table with its empty cells', html: TABLE, expectedHtml: TABLE },
  {
    title: 'keeps a column whose name resembles boilerplate',
    html: '<table><tr><td class="author">Homer</td><td class="comments">Long</td></tr></table>',
    expectedHtml: '<table><tbody><tr><td>Homer</td><td>Long</td></tr></tbody></table>',
  },
  {
    title: 'unwraps a layout table',
    html: '<table><tr><td>Slack water.</td></tr></table>',
    expectedHtml: '<p>Slack water.</p>',
  },
  { title: 'keeps nested lists and their start', html: LIST, expectedHtml: LIST },
  {
    title: 'makes paragraphs of text between double line breaks',
    html: '<div>One<br>two<br> <br>Three</div>',
    expectedHtml: '<p>One<br>two</p><p>Three</p>',
  },
  {
    title: 'keeps the author of a quotation',
    html: '<blockquote><p>Count.</p><footer class="author">A pilot</footer></blockquote>',
    expectedHtml: '<blockquote><p>Count.</p><p>A pilot</p></blockquote>',
  },
  {
    title: 'keeps a callout that is an aside',
    html: '<aside class="note"><p>Mind the step.</p></aside>',
    expectedHtml: '<p>Mind the step.</p>',
  },
  {
    title: 'keeps the collapsed answer of an accordion',
    html: '<div class="accordion"><h3><button>Is it safe?</button></h3><div hidden><p>At neaps.</p></div></div>',
    expectedHtml: '<h3>Is it safe?</h3><p>At neaps.</p>',
  },
  {
    title: 'keeps a section that is named after its heading',
    html: '<section id="cookies"><h2>Cookies<a href="#cookies">¶</a></h2><p>Set one.</p></section>',
    expectedHtml: '<h2 id="cookies">Cookies</h2><p>Set one.</p>',
  },
  {
    title: 'keeps words in a sentence whatever their class',
    html: '<p>As <span class="author">Homer</span> wrote.</p>',
    expectedHtml: '<p>As Homer wrote.</p>',
  },
  {
    title: 'keeps ruby and the language of a phrase',
    html: '<p><span lang="ja"><ruby>海<rt>うみ</rt></ruby></span></p>',
    expectedHtml: '<p><span lang="ja"><ruby>海<rt>うみ</rt></ruby></span></p>',
  },
  {
    title: 'makes links absolute and unwraps script links',
    html: '<p>Study the <a href="/chart">chart</a> or <a href="javascript:zoom()">zoom</a>.</p>',
    expectedHtml: '<p>Study the <a href="https://example.org/chart">chart</a> or zoom.</p>',
  },
]);
