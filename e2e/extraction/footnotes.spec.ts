import { testFragments } from './testFragments';

const REFERENCE = '<sup><a role="doc-noteref" href="#footnote-1">1</a></sup>';
const ENDNOTES =
  '<section role="doc-endnotes"><ol><li id="footnote-1">Tide log</li></ol></section>';
const NOTED_PARAGRAPH = `<p>It rose.${REFERENCE}</p>${ENDNOTES}`;

testFragments([
  {
    title: 'moves notes from a footer to the end',
    html: '<p>It rose.<sup><a href="#fn1">1</a></sup></p><footer class="footnotes"><ol><li id="fn1">Tide log</li></ol></footer>',
    expectedHtml: NOTED_PARAGRAPH,
  },
  {
    title: 'drops the heading that the notes stood under',
    html: '<p>It rose.<sup><a href="#n">1</a></sup></p><h2>Notes</h2><ol><li id="n">Tide log</li></ol><h2>Later</h2>',
    expectedHtml: `<p>It rose.${REFERENCE}</p><h2>Later</h2>${ENDNOTES}`,
  },
  {
    title: 'removes back-links',
    html: '<p>It rose.<sup id="r1"><a href="#n1">[1]</a></sup></p><ol><li id="n1">Tide log <a href="#r1">back</a></li></ol>',
    expectedHtml: NOTED_PARAGRAPH,
  },
  {
    title: 'reads a link that wraps its superscript',
    html: '<p>It rose.<a href="/story#fn:a"><sup>a</sup></a></p><aside id="fn:a" hidden>Tide log</aside>',
    expectedHtml: NOTED_PARAGRAPH,
  },
  {
    title: 'reads a note that starts with a named anchor',
    html: '<p>It rose.<a name="_ftnref1" href="#_ftn1">[1]</a></p><p><a name="_ftn1" href="#_ftnref1">[1]</a> Tide log</p>',
    expectedHtml: NOTED_PARAGRAPH,
  },
  {
    title: 'removes the number that a note repeats',
    html: '<p>It rose.<sup><a href="#n7">7</a></sup></p><p id="n7">7. Tide log</p>',
    expectedHtml: NOTED_PARAGRAPH,
  },
  {
    title: 'lists a note with two references once',
    html: '<p>Up<sup><a href="#n">1</a></sup> and down<sup><a href="#n">1</a></sup></p><ol><li id="n">Tide log</li></ol>',
    expectedHtml: `<p>Up${REFERENCE} and down${REFERENCE}</p>${ENDNOTES}`,
  },
  {
    title: 'leaves notes that share one block in place',
    html: '<p>Up <a href="#f1">[1]</a> and down <a href="#f2">[2]</a></p><p><a name="f1">1</a> Flood<br><a name="f2">2</a> Ebb</p>',
    expectedHtml:
      '<p>Up <a href="#f1">[1]</a> and down <a href="#f1">[2]</a></p><p id="f1">1 Flood<br>2 Ebb</p>',
  },
  {
    title: 'points a link to a section at its heading',
    html: '<p>See also the part on <a href="#marks">marks</a>.</p><section id="marks"><h2>Marks<a href="#marks">¶</a></h2></section>',
    expectedHtml:
      '<p>See also the part on <a href="#marks">marks</a>.</p><h2 id="marks">Marks</h2>',
  },
]);
