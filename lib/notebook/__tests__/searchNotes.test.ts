import { searchNotes } from '@/lib/notebook/searchNotes';
import type { Note } from '@/lib/records/note';

const cafeNote = { passage: 'The Café by the harbour', comment: 'Opening scene' } as Note;
const codeNote = { passage: 'Written in C++ (100%)', comment: '' } as Note;
const notes = [cafeNote, codeNote];

it('ignores case and accents', () => {
  expect(searchNotes(notes, 'CAFE')).toEqual([cafeNote]);
});

it('matches words across the passage and the comment', () => {
  expect(searchNotes(notes, 'scene harb')).toEqual([cafeNote]);
});

it('requires every word', () => {
  expect(searchNotes(notes, 'harbour written')).toEqual([]);
});

it('searches symbols as text', () => {
  expect(searchNotes(notes, 'c++ (100%')).toEqual([codeNote]);
});

it('returns every note for a blank query', () => {
  expect(searchNotes(notes, '  ')).toEqual(notes);
});
