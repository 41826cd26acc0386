import * as fc from 'fast-check';

import { createPassageAnchor } from '@/lib/notebook/createPassageAnchor';
import { findPassageRange } from '@/lib/notebook/findPassageRange';

/** Anchors the bracketed part of `markedText`, then brackets where it is found in `newText`. */
function relocatePassage(markedText: string, newText: string): string | null {
  const oldRange = { startOffset: markedText.indexOf('['), endOffset: markedText.indexOf(']') - 1 };
  const range = findPassageRange(
    newText,
    createPassageAnchor(markedText.replace(/[[\]]/g, ''), oldRange)!
  );
  if (!range) return null;
  const { startOffset, endOffset } = range;
  return `${newText.slice(0, startOffset)}[${newText.slice(startOffset, endOffset)}]${newText.slice(endOffset)}`;
}

it('follows its context when the same word is inserted before it', () => {
  expect(relocatePassage('Red boat. Blue [boat].', 'New boat. Red boat. Blue boat.')).toBe(
    'New boat. Red boat. Blue [boat].'
  );
});

it('prefers its context to another occurrence at its old offset', () => {
  expect(relocatePassage('Red boat. Tan [boat].', 'New boat. Red boat. Tan boat.')).toBe(
    'New boat. Red boat. Tan [boat].'
  );
});

it('does not move a short passage to an unrelated occurrence', () => {
  expect(relocatePassage('Red boat. Blue [boat].', 'Red boat.')).toBeNull();
});

it('finds a passage after a small edit inside it', () => {
  expect(
    relocatePassage(
      'Look. [The harbour stairs are wet.] Go.',
      'Look. The harbor stairs were wet. Go.'
    )
  ).toBe('Look. [The harbor stairs were wet.] Go.');
});

it('finds a long passage whose context has changed entirely', () => {
  expect(relocatePassage('One [the harbour stairs] two', 'Up/the harbour stairs/down')).toBe(
    'Up/[the harbour stairs]/down'
  );
});

it('returns null when the passage is gone', () => {
  expect(relocatePassage('Look. [The harbour stairs are wet.] Go.', 'Look. Go.')).toBeNull();
});

it('leaves the whitespace around a selection out of the passage', () => {
  expect(relocatePassage('Red[ boat ]sails', 'Red boat sails')).toBe('Red [boat] sails');
});

it('finds any selection at its own offset in unchanged, repetitive text', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom('a', 'b'),
    minLength: 60,
    maxLength: 200,
  });

  fc.assert(
    fc.property(
      textArbitrary,
      fc.nat(39),
      fc.integer({ min: 1, max: 20 }),
      (text, startOffset, length) => {
        const range = { startOffset, endOffset: startOffset + length };
        expect(findPassageRange(text, createPassageAnchor(text, range)!)).toEqual(range);
      }
    ),
    { seed: 1 }
  );
});
