import { findMatches } from '@/lib/text/findMatches';

it.each([
  ['letter case', 'Tide and TIDE', 'tide', ['Tide', 'TIDE']],
  ['accents in the text', 'Un Café', 'cafe', ['Café']],
  ['accents in the query', 'Un cafe', 'café', ['cafe']],
  ['decomposed accents', 'Un re\u0301sume\u0301 court', 'resume', ['re\u0301sume\u0301']],
  ['curly quotes', 'the pilot’s hut', "pilot's", ['pilot’s']],
  ['line breaks', 'low\nwater', 'low water', ['low\nwater']],
  ['regex syntax', 'c++ or cc', 'c++', ['c++']],
  ['CJK', '小さな海辺の町', '海辺', ['海辺']],
  ['text after an emoji and a dotted capital', '🌊 İzmir tide', 'tide', ['tide']],
])('matches across %s', (_kind, text, query, expected) => {
  const matchedTexts = findMatches(text, query).map((range) =>
    text.slice(range.startOffset, range.endOffset)
  );

  expect(matchedTexts).toEqual(expected);
});

it('finds nothing for a blank query', () => {
  expect(findMatches('low water', ' ')).toEqual([]);
});
