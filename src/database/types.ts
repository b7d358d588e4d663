import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** The type that Drizzle's expo-sqlite, better-sqlite3 and sql.js drivers share. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;
