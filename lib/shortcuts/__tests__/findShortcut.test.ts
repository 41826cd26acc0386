import { findShortcut } from '@/lib/shortcuts/findShortcut';

it.each(['metaKey', 'ctrlKey'])('accepts %s as the modifier', (modifier) => {
  expect(findShortcut('KeyL', { [modifier]: true })).toBe('address');
});

it('ignores a letter without a modifier', () => {
  expect(findShortcut('KeyL', {})).toBeUndefined();
});

it('ignores a character typed with AltGr', () => {
  expect(findShortcut('KeyE', { ctrlKey: true, altKey: true })).toBeUndefined();
});

it('leaves Command with Space to the system', () => {
  expect(findShortcut('Space', { metaKey: true })).toBeUndefined();
});
