import type { Note } from '@/lib/records/note';
import { foldText } from '@/lib/text/foldText';

// Records are immutable, so an edited note is a new key.
const foldedTexts = new WeakMap<Note, string>();

function getFoldedText(note: Note): string {
  let foldedText = foldedTexts.get(note);
  if (foldedText === undefined) {
    foldedText = foldText(`${note.passage}\n${note.comment}`);
    foldedTexts.set(note, foldedText);
  }
  return foldedText;
}

/** Returns the notes whose passage or comment has every word of `query`, in their given order. */
export function searchNotes(notes: Note[], query: string): Note[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matches, word) => matches.filter((note) => getFoldedText(note).includes(word)),
    notes
  );
}
