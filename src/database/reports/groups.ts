import type { DateRange } from '../../domain';
import type { Database } from '../types';
import type { Task } from './task';
import { scanWindows, type VoucherWindow } from './windows';

/** Rows with the same key merge into one. Fields that are not summed keep their first value. */
interface Grouping<Row> {
  getKey(row: Row): string;
  summedFields: readonly (keyof Row)[];
}

function addToGroups<Row extends object>(
  groups: Map<string, Row>,
  rows: readonly Row[],
  { getKey, summedFields }: Grouping<Row>,
): void {
  for (const row of rows) {
    const key = getKey(row);
    const group = groups.get(key);
    if (!group) {
      groups.set(key, { ...row });
      continue;
    }
    for (const field of summedFields)
      Object.assign(group, { [field]: Number(group[field]) + Number(row[field]) });
  }
}

export function sumGroups<Row extends object>(rows: readonly Row[], grouping: Grouping<Row>): Row[] {
  const groups = new Map<string, Row>();
  addToGroups(groups, rows, grouping);
  return [...groups.values()];
}

/** Like `sumGroups`, for the rows that `readRows` returns from each window of `range`. */
export function* sumWindowGroups<Row extends object>(
  database: Database,
  range: DateRange,
  { readRows, ...grouping }: Grouping<Row> & { readRows(window: VoucherWindow): Row[] },
): Task<Row[]> {
  const groups = new Map<string, Row>();
  yield* scanWindows(database, range, (window) => addToGroups(groups, readRows(window), grouping));
  return [...groups.values()];
}
