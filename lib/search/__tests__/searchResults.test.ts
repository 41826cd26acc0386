import { createExcerpt } from '@/lib/search/createExcerpt';
import { findTermRanges } from '@/lib/search/findTermRanges';
import { rankMatches } from '@/lib/search/rankMatches';

describe('createExcerpt', () => {
  it('starts at a word shortly before the match', () => {
    const text = 'Opening.\nAn hour before dawn the pilots walk out to the Café by the wall.';

    expect(createExcerpt(text, 'cafe')).toBe('…pilots walk out to the Café by the wall.');
  });

  it('prefers the whole query to an earlier single word', () => {
    expect(createExcerpt('A low wall.\nAt low tide.', 'low tide')).toBe('At low tide.');
  });

  it('finds the match after decomposed accents', () => {
    expect(createExcerpt(`${'e\u0301'.repeat(400)} tide`, 'tide')).toBe('…tide');
  });

  it('does not split a surrogate pair', () => {
    expect(createExcerpt(`${'🐦'.repeat(30)}の海辺`, '海辺')).toBe(`…${'🐦'.repeat(11)}の海辺`);
  });

  it('returns the opening when the text has no match', () => {
    expect(createExcerpt('Opening.\nSecond.', 'tide')).toBe('Opening.');
  });
});

describe('findTermRanges', () => {
  it('merges the overlapping matches of different words', () => {
    expect(findTermRanges('Lighthouse keeper', 'keep thouse light')).toEqual([
      { startOffset: 0, endOffset: 10 },
      { startOffset: 11, endOffset: 15 },
    ]);
  });
});

describe('rankMatches', () => {
  it('lists title matches first and otherwise keeps the order', () => {
    const articles = ['a', 'b', 'c', 'd'].map((id) => ({ id }));
    const matches = { articleIds: new Set(['d', 'c', 'a']), titleMatchIds: new Set(['c']) };

    expect(rankMatches(articles, matches).map(({ id }) => id)).toEqual(['c', 'a', 'd']);
  });
});
