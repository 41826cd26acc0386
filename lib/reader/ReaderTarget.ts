import type { ArticleContent } from '@/lib/records/article';

/** Where a saved article opens instead of at its reading position. */
export type ReaderFocus = { kind: 'note'; noteId: string } | { kind: 'search'; query: string };

/** What the Reader shows. */
export type ReaderTarget =
  | { kind: 'saved'; articleId: string; focus?: ReaderFocus }
  /** A converted page that has not been saved. */
  | { kind: 'preview'; content: ArticleContent }
  /** A page to load and convert into a preview. */
  | { kind: 'link'; url: string };
