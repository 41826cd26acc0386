import * as fc from 'fast-check';

import { estimateTokenCount, splitIntoChunks } from '@/lib/summary/splitIntoChunks';

const textArbitrary = fc.string({
  unit: fc.constantFrom('tide', ' ', '. ', '\n', '海', '。', '🌊'),
  size: 'large',
});

it('splits at paragraphs when they fit', () => {
  expect(splitIntoChunks('One. Two.\nThree. Four.', 5)).toEqual(['One. Two.\n', 'Three. Four.']);
});

it('splits a long paragraph at CJK sentence ends', () => {
  expect(splitIntoChunks('海辺の町。山の村。', 6)).toEqual(['海辺の町。', '山の村。']);
});

it('splits a long sentence between code points', () => {
  expect(splitIntoChunks('🌊🌊🌊', 2)).toEqual(['🌊🌊', '🌊']);
});

it('keeps every chunk within the limit', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(Math.max(...splitIntoChunks(text, 8).map(estimateTokenCount))).toBeLessThanOrEqual(8);
    }),
    { seed: 1 }
  );
});

it('loses nothing but whitespace', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      expect(splitIntoChunks(text, 8).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
    { seed: 1 }
  );
});
