import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** The type that Drizzle's expo-sqlite, better-sqlite3 and sql.js drivers share. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/**
 * A write that yields between short steps, so that its transaction can let the UI run. Nothing is written
 * until it is iterated.
 */
export type WriteSteps<Result = void> = Generator<void, Result, void>;
