import type { Database } from '../database/types';

export interface DatabaseConnection {
  database: Database;
  close(): void;
}

/** Opens and deletes SQLite files by name. */
export interface DatabaseProvider {
  open(name: string): Promise<DatabaseConnection>;
  /** Does nothing when no database has this `name`. Its connection must be closed. */
  delete(name: string): Promise<void>;
}
