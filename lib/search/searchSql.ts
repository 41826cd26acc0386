/** Increment after a change to the tables or to `foldText`; an index of another version is rebuilt. */
export const INDEX_VERSION = 1;

// The three tables share row ids. `entries` has no long column, so that listing it stays cheap.
// `words` receives folded text, so its tokenizer must not fold again by other rules.
export const CREATE_TABLES_SQL = `
  PRAGMA auto_vacuum = FULL;
  BEGIN;
  CREATE TABLE entries (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    article_id TEXT NOT NULL UNIQUE,
    content_hash TEXT NOT NULL,
    title TEXT NOT NULL,
    byline TEXT
  );
  CREATE TABLE texts (id INTEGER PRIMARY KEY, text TEXT NOT NULL);
  CREATE VIRTUAL TABLE words USING fts5(text, tokenize = 'trigram case_sensitive 1', columnsize = 0);
  CREATE TRIGGER delete_entry AFTER DELETE ON entries BEGIN
    DELETE FROM texts WHERE id = old.id;
    DELETE FROM words WHERE rowid = old.id;
  END;
  PRAGMA user_version = ${INDEX_VERSION};
  COMMIT;`;

const TRIGRAM_LENGTH = 3;

function hasTrigram(term: string): boolean {
  return [...term].length >= TRIGRAM_LENGTH;
}

/** Returns `term` as an FTS5 string, in which no character or keyword is syntax. */
function quoteTerm(term: string): string {
  return `"${term.replaceAll('"', '""')}"`;
}

/**
 * Returns a statement that selects the matching `rowIds` as one JSON array, which crosses from
 * native code faster than thousands of rows. A term that is too short for the trigram index is
 * looked up by scanning the rows that the other terms leave.
 */
export function createSearchStatement(terms: string[]): { sql: string; parameters: string[] } {
  const indexedTerms = terms.filter(hasTrigram);
  const parameters = terms.filter((term) => !hasTrigram(term));
  const conditions = parameters.map(() => 'instr(text, ?)');
  if (indexedTerms.length > 0) {
    conditions.push('words MATCH ?');
    parameters.push(indexedTerms.map(quoteTerm).join(' AND '));
  }
  const sql = `SELECT json_group_array(rowid) AS rowIds FROM words WHERE ${conditions.join(' AND ')}`;
  return { sql, parameters };
}
