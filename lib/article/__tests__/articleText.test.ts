import { estimateReadingMinutes } from '@/lib/article/estimateReadingMinutes';
import { parseArticleHtml } from '@/lib/article/parseArticleHtml';

describe('parseArticleHtml', () => {
  it('puts each block on its own line', () => {
    expect(parseArticleHtml('<h2>Tides</h2><p>Low\n  <em>water</em></p>').text).toBe(
      'Tides\nLow water'
    );
  });

  it('reads a formula once', () => {
    const html = '<math><semantics><mi>r</mi><annotation>r</annotation></semantics></math>';

    expect(parseArticleHtml(html).text).toBe('r');
  });

  it('lists a repeated image once, with entities decoded', () => {
    const html = '<img src="https://example.org/a?w=1&amp;h=2">'.repeat(2);

    expect(parseArticleHtml(html).imageUrls).toEqual(['https://example.org/a?w=1&h=2']);
  });
});

describe('estimateReadingMinutes', () => {
  it('counts words in spaced scripts', () => {
    expect(estimateReadingMinutes('tide '.repeat(2_300))).toBe(10);
  });

  it('counts characters in CJK', () => {
    expect(estimateReadingMinutes('海辺の町'.repeat(500))).toBe(4);
  });

  it('is at least one minute', () => {
    expect(estimateReadingMinutes('tide')).toBe(1);
  });
});
