import { classifyNavigation } from '@/lib/address/classifyNavigation';

it.each([
  ['https://example.org/', 'page'],
  ['HTTP://example.org/', 'page'],
  ['about:blank', 'inline'],
  ['mailto:desk@example.org', 'external'],
  ['JavaScript:x()', 'blocked'],
  ['file:///notes.txt', 'blocked'],
  ['data:text/html,x', 'blocked'],
  ['intent://scan/#Intent;end', 'blocked'],
  ['pagewren://browser', 'blocked'],
  ['no scheme', 'blocked'],
])('classifies %s in the top frame as %s', (url, kind) => {
  expect(classifyNavigation(url, true)).toBe(kind);
});

it('lets a subframe load generated content', () => {
  expect(classifyNavigation('blob:https://example.org/1', false)).toBe('inline');
});

it('does not let a subframe ask for another app', () => {
  expect(classifyNavigation('tel:5550100', false)).toBe('blocked');
});
