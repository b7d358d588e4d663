import { count } from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import { RECORD_TABLES } from '../queries/records';
import type { Database } from '../types';

/** Counts the records of every collection, archived ones included. */
export function countRecords(database: Database): number {
  return sumBy(
    Object.values(RECORD_TABLES),
    (table) => database.select({ value: count() }).from(table).get()?.value ?? 0,
  );
}
