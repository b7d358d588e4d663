import sumBy from 'lodash/sumBy';

import { RECORD_TABLES } from '../queries/records';
import { countRows } from '../statements';
import type { Database } from '../types';

/** Counts the records of every collection, archived ones included. */
export function countRecords(database: Database): number {
  return sumBy(Object.values(RECORD_TABLES), (table) => countRows(database, table));
}
