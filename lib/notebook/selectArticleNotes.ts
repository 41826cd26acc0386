import { createUrlMatcher } from '@/lib/address/createUrlMatcher';
import type { Note } from '@/lib/records/note';

/** Returns the notes on an article. A note taken in a preview has no `articleId`, only the URL. */
export function selectArticleNotes(notes: Note[], article: { id: string; url: string }): Note[] {
  const isArticleUrl = createUrlMatcher(article.url);
  return notes.filter((note) =>
    note.articleId ? note.articleId === article.id : isArticleUrl(note.sourceUrl)
  );
}
