import { createFileName } from '@/lib/export/createFileName';

it.each([
  ['Tides: "low" / high?', 'Tides low high.md'],
  ['海辺の町 שפל Café', '海辺の町 שפל Café.md'],
  ['One\ntwo\u0000\u202E', 'One two.md'],
  ['../../.hidden', 'hidden.md'],
  ['[Draft] #1', 'Draft 1.md'],
  ['???', 'Untitled.md'],
  ['CON', 'Untitled.md'],
])('names the title %j %j', (title, expectedName) => {
  expect(createFileName(title, 'md')).toBe(expectedName);
});

it.each([
  ['a', 250],
  ['海', 83],
  ['🌊', 62],
  ['한', 27],
])(
  'fits 255 bytes, also when decomposed, with %j repeated %d times',
  (character, expectedCount) => {
    expect(createFileName(character.repeat(300), 'epub')).toBe(
      `${character.repeat(expectedCount)}.epub`
    );
  }
);
