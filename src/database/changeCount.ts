import { sql } from 'drizzle-orm';

import { defineStatement } from './statements';
import type { Database } from './types';

const selectChangeCount = defineStatement((database) =>
  database.select({ changeCount: sql<number>`total_changes()` }).from(sql`(select 1)`),
);

/** Returns the number of rows that were inserted, updated or deleted since the database was opened. */
export function getChangeCount(database: Database): number {
  return selectChangeCount(database).get()?.changeCount ?? 0;
}
