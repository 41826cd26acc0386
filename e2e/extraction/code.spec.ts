import { testFragments } from './testFragments';

const PYTHON_BLOCK = '<pre><code class="language-py">if ok:\n  run() # once</code></pre>';

testFragments([
  {
    title: 'keeps line breaks, indentation, comments and the language',
    html: '<pre class="language-py">if ok:<br>  run() <span class="comment"># once</span></pre>',
    expectedHtml: PYTHON_BLOCK,
  },
  {
    title: 'separates lines that are elements',
    html: '<pre><code data-lang="py"><div>if ok:</div><div>  run() # once</div></code></pre>',
    expectedHtml: PYTHON_BLOCK,
  },
  {
    title: 'drops line numbers and the copy button',
    html: '<div class="highlight-py"><pre><button>Copy</button><span class="lineno">1</span>if ok:\n<span class="lineno">2</span>  run() # once</pre></div>',
    expectedHtml: PYTHON_BLOCK,
  },
  {
    title: 'drops the line number column of a table',
    html: '<table class="lang-py"><tr><td><pre>1\n2</pre></td><td><pre>if ok:\n  run() # once</pre></td></tr></table>',
    expectedHtml: PYTHON_BLOCK,
  },
  {
    title: 'keeps markup in code as text',
    html: '<pre>&lt;script&gt;a &amp;&amp; b&lt;/script&gt;</pre>',
    expectedHtml: '<pre><code>&lt;script&gt;a &amp;&amp; b&lt;/script&gt;</code></pre>',
  },
  {
    title: 'does not read inline code as TeX',
    html: '<p>Match <code>\\(a_b\\)</code> first.</p>',
    expectedHtml: '<p>Match <code>\\(a_b\\)</code> first.</p>',
  },
]);
