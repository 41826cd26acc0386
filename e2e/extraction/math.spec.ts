import { testFragments } from './testFragments';

const MATHML = '<msup><mi>r</mi><mn>2</mn></msup>';
const TEX_PARAGRAPH = '<p>Area <math alttext="r^2"><mtext>r^2</mtext></math></p>';
const MATHML_PARAGRAPH = `<p>Area <math alttext="r^2">${MATHML}</math></p>`;
const KATEX = `<span class="katex"><span class="katex-mathml"><math><semantics>${MATHML}<annotation encoding="application/x-tex">r^2</annotation></semantics></math></span><span class="katex-html" aria-hidden="true">r2</span></span>`;

testFragments([
  {
    title: 'reads a TeX script',
    html: '<p>Area <script type="math/tex">r^2</script></p>',
    expectedHtml: TEX_PARAGRAPH,
  },
  {
    title: 'shows a formula that MathJax 2 has drawn once',
    html: `<p>Area <span class="MathJax_Preview">r^2</span><span class="MathJax">r2<math>${MATHML}</math></span><script type="math/tex">r^2</script></p>`,
    expectedHtml: TEX_PARAGRAPH,
  },
  {
    title: 'reads the assistive MathML of MathJax 3',
    html: `<p>Area <mjx-container><svg></svg><mjx-assistive-mml><math>${MATHML}</math></mjx-assistive-mml></mjx-container></p>`,
    expectedHtml: `<p>Area <math>${MATHML}</math></p>`,
  },
  {
    title: 'shows a KaTeX formula once, with its source',
    html: `<p>Area ${KATEX}</p>`,
    expectedHtml: MATHML_PARAGRAPH,
  },
  {
    title: 'marks a displayed formula',
    html: `<span class="katex-display">${KATEX}</span>`,
    expectedHtml: `<p><math display="block" alttext="r^2">${MATHML}</math></p>`,
  },
  {
    title: 'prefers hidden MathML to its fallback image',
    html: `<p>Area <span class="mwe-math-element"><span style="display: none"><math alttext="r^2">${MATHML}</math></span><img src="/r2.svg"></span></p>`,
    expectedHtml: MATHML_PARAGRAPH,
  },
  {
    title: 'reads TeX delimiters in text',
    html: '<p>Area \\(r^2\\)</p>',
    expectedHtml: TEX_PARAGRAPH,
  },
  {
    title: 'leaves prices alone',
    html: '<p>From $5 to $9, rated $$ or $$.</p>',
    expectedHtml: '<p>From $5 to $9, rated $$ or $$.</p>',
  },
]);
