import { selectArticleNotes } from '@/lib/notebook/selectArticleNotes';
import type { Article } from '@/lib/records/article';
import type { Note } from '@/lib/records/note';
import type { Summary } from '@/lib/records/summary';

import { groupItems } from './groupItems';

/** What "Include my notes" adds to an article. */
export interface Annotations {
  notes: Note[];
  summaries: Summary[];
}

/** Indexes all annotations once, so that a long book does not scan them for each chapter. */
export function createAnnotationLookup({ notes, summaries }: Annotations) {
  const notesByArticleId = groupItems(notes, (note) => note.articleId);
  const summariesByArticleId = groupItems(summaries, (summary) => summary.articleId);
  const previewNotes = notesByArticleId.get(null);

  return (article: Article): Annotations => ({
    notes: [
      ...(notesByArticleId.get(article.id) ?? []),
      ...(previewNotes ? selectArticleNotes(previewNotes, article) : []),
    ],
    summaries: summariesByArticleId.get(article.id) ?? [],
  });
}
