export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the search index uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export interface SqlDatabaseFile {
  /** Creates the file when it is missing. */
  openDatabase(): Promise<SqlDatabase>;
  /** Requires a closed database. Does nothing when the file is missing. */
  deleteDatabase(): Promise<void>;
}
