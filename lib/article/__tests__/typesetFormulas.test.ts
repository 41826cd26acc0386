import { typesetFormulas } from '@/lib/article/typesetFormulas';

function createTexFormula(tex: string, attributes = ''): string {
  return `<math${attributes} alttext="${tex}"><mtext>${tex}</mtext></math>`;
}

it('typesets a TeX-only formula and keeps its source', () => {
  expect(typesetFormulas(createTexFormula('r^2'))).toMatch(
    /^<math alttext="r\^2"><msup><mi>r<\/mi>.*<\/msup><\/math>$/
  );
});

it('keeps a displayed formula displayed', () => {
  expect(typesetFormulas(createTexFormula('\\frac12', ' display="block"'))).toMatch(
    /^<math display="block" [^>]*><mfrac>/
  );
});

it('decodes the source before typesetting it', () => {
  expect(typesetFormulas(createTexFormula('a&lt;b'))).toContain('<mo>&lt;</mo>');
});

it.each(['\\frac{1', '\\def\\a{\\a\\a}\\a'])('leaves the invalid source %s as text', (tex) => {
  expect(typesetFormulas(createTexFormula(tex))).toBe(createTexFormula(tex));
});

it('leaves MathML that is only text alone', () => {
  const html = '<math alttext="\\text{low water}"><mtext>low water</mtext></math>';

  expect(typesetFormulas(html)).toBe(html);
});
