import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../types';

/**
 * Merges the levels of `searchTable` that have `minSegmentCount` segments, until it has written `pageCount` pages.
 * Each commit adds a segment, and at 16 on a level FTS4 merges them all inside that commit, however large.
 */
export function mergeSegments(
  database: Database,
  searchTable: SQLiteTable,
  { pageCount, minSegmentCount }: { pageCount: number; minSegmentCount: number },
): void {
  const command = `merge=${pageCount},${minSegmentCount}`;
  database.run(sql`insert into ${searchTable} (${searchTable}) values (${command})`);
}
