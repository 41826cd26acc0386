import type { Article } from '@/lib/records/article';

/** The fields of an article that decide whether its entry is current. */
export type IndexedArticle = Pick<Article, 'id' | 'contentHash' | 'title' | 'byline'>;

export interface SearchEntry extends IndexedArticle {
  /** The plain text of the body, one line per block. */
  text: string;
}

export interface SearchMatches {
  /** Articles that contain every term in their title, byline or text. */
  articleIds: ReadonlySet<string>;
  /** The subset whose title alone contains every term. */
  titleMatchIds: ReadonlySet<string>;
}

/** A full-text index derived from the library. Every method rejects when the index is unusable. */
export interface SearchIndex {
  listArticles(): Promise<IndexedArticle[]>;
  /** Inserts or replaces all of `entries`, or none. */
  upsertEntries(entries: SearchEntry[]): Promise<void>;
  deleteEntries(articleIds: string[]): Promise<void>;
  /** `terms` is a non-empty result of `splitSearchTerms`. A term matches any part of a word. */
  findArticles(terms: string[]): Promise<SearchMatches>;
  /** Returns, by id, the `text` of each of `articleIds` that has an entry. */
  readTexts(articleIds: string[]): Promise<Map<string, string>>;
  /** Discards every entry, even when the storage is corrupt. */
  resetIndex(): Promise<void>;
}
