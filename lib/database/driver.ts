export type SqlValue = string | number | null;

/** The little that the app needs of SQLite. Phone, browser and tests each supply one. */
export type SqlDriver = {
  exec(script: string): Promise<void>;
  run(statement: string, params: SqlValue[]): Promise<void>;
  all<Row>(query: string, params: SqlValue[]): Promise<Row[]>;
  inTransaction(): Promise<boolean>;
  close(): Promise<void>;
};

/** A folder of SQLite files. */
export type DatabaseFolder = {
  connect(name: string): Promise<SqlDriver>;
  /** The path that SQLite itself takes, in ATTACH and VACUUM INTO. */
  pathOf(name: string): string;
  list(): string[];
  rename(from: string, to: string): void;
  remove(name: string): void;
};
