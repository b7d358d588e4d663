import type { Database } from '../database/types';

/**
 * The settings of a database file.
 * - A commit lost to a power cut is restored from the outbox or the server, so NORMAL is safe.
 * - An automatic checkpoint waits for the disk inside a commit. It is only a backstop for `checkpoint`.
 * - The page cache is 16 MB, and the write-ahead log shrinks to 64 MB after a large write.
 */
export const FILE_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA wal_autocheckpoint = 50000;
  PRAGMA cache_size = -16000;
  PRAGMA journal_size_limit = 64000000;`;

export interface DatabaseConnection {
  database: Database;
  /**
   * Copies the write-ahead log into the database file, on another thread. Reads can continue, and writes
   * and `close` must wait for it. A database in memory has no such log.
   */
  checkpoint?(): Promise<void>;
  close(): void;
}

/** Opens and deletes SQLite files by name. */
export interface DatabaseProvider {
  open(name: string): Promise<DatabaseConnection>;
  /** Does nothing when no database has this `name`. Its connection must be closed. */
  delete(name: string): Promise<void>;
}
