export type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's `SQLiteDatabase` that the storage layer uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<{ changes: number }>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}
