import { FOOTNOTE_HTML } from '@/dev/testing/exportFixtures';
import { convertToText } from '@/lib/export/convertToText';

it.each([
  [
    'paragraphs without markup',
    '<p>A <b>*b*</b> &amp; <a href="/n">c</a></p><p>D</p>',
    'A *b* & c\n\nD',
  ],
  ['an underlined heading', '<h2>Tides</h2>', 'Tides\n-----'],
  ['nested lists', '<ol><li>a<ul><li>b</ul><li>c</ol>', '1. a\n   • b\n2. c'],
  ['indented code', '<pre>if ok:<br>  run()</pre>', '    if ok:\n      run()'],
  ['a footnote', FOOTNOTE_HTML, 'Low[1]\n\n[1] Tide log'],
  ['an exponent', '10<sup>3</sup>', '10^3'],
  ['the description of an image', '<img src="/a.png" alt="Mud">', '[Mud]'],
  [
    'a table in aligned columns',
    '<table><tr><th>Day</th><th>Height</th><tr><td>Monday<td>4.2<tr><td>月曜<td>3</table>',
    'Day     Height\n------  ------\nMonday  4.2\n月曜    3',
  ],
  [
    'a wide table as labeled lines',
    `<table><tr><th>Day</th><th>Log</th><tr><td>Monday<td>${'x'.repeat(80)}</table>`,
    `Day: Monday\nLog: ${'x'.repeat(80)}`,
  ],
])('writes %s', (_name, html, expectedText) => {
  expect(convertToText(html)).toBe(expectedText);
});
