import { sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../types';

/**
 * Writes about `pageCount` pages of merges, for the levels that have `minSegmentCount` segments. Each commit
 * adds a segment, and at 16 on a level FTS4 merges them all inside that commit, however large they are.
 */
export function mergeSegments(
  database: Database,
  searchTable: SQLiteTable,
  { pageCount, minSegmentCount }: { pageCount: number; minSegmentCount: number },
): void {
  const command = `merge=${pageCount},${minSegmentCount}`;
  database.run(sql`insert into ${searchTable} (${searchTable}) values (${command})`);
}
