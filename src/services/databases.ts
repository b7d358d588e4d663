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

/**
 * The first commit after a checkpoint restarts the write-ahead log, and waits for the disk to do so. The
 * second pragma changes nothing, and is that commit.
 */
export const CHECKPOINT_PRAGMAS = `
  PRAGMA wal_checkpoint;
  PRAGMA application_id = 0;`;

export interface DatabaseConnection {
  /** The connection for reads, which sees only committed transactions. */
  database: Database;
  /** The connection for writes. A database in memory has one connection, so there it is `database`. */
  writer: Database;
  /**
   * Runs `CHECKPOINT_PRAGMAS` on another thread. Reads can continue, and `writer` and `close` must wait
   * for it. A database in memory has no such log.
   */
  checkpoint?(): Promise<void>;
  /** Copies and deletes the write-ahead log, on another thread. */
  close(): Promise<void>;
}

/** Opens and deletes SQLite files by name. */
export interface DatabaseProvider {
  open(name: string): Promise<DatabaseConnection>;
  /** Does nothing when no database has this `name`. Its connection must be closed. */
  delete(name: string): Promise<void>;
}
