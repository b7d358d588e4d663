import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../types';

/** The most pages that one call of `mergeSegments` writes. */
export const MERGE_PAGE_COUNT = 32;

/**
 * Does a bounded part of merging the levels of `searchTable` that have `minSegmentCount` segments. Each
 * commit adds a segment, and at 16 on a level FTS4 merges them all inside that commit, however large.
 */
export function mergeSegments(database: Database, searchTable: SQLiteTable, minSegmentCount: number): void {
  const command = `merge=${MERGE_PAGE_COUNT},${minSegmentCount}`;
  database.run(sql`insert into ${searchTable} (${searchTable}) values (${command})`);
}
