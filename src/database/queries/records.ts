import { gt } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import type { RecordCollection, RecordTypes } from '../../domain';
import { accounts, estimates, itemCosts, items, parties } from '../schema';
import { defineStatement, matchColumns } from '../statements';
import type { Database } from '../types';

export const RECORD_TABLES = { items, itemCosts, parties, accounts, estimates };

const RECORD_SELECTS = mapValues(RECORD_TABLES, (table) =>
  defineStatement((database) =>
    database.select({ record: table.record }).from(table).where(matchColumns(table.id)),
  ),
);

export function getRecord<Collection extends RecordCollection>(
  database: Database,
  collection: Collection,
  id: string,
): RecordTypes[Collection] | null {
  const row = RECORD_SELECTS[collection](database).get({ id });
  return row ? (row.record as RecordTypes[Collection]) : null;
}

/** Lists records in id order, archived ones included. */
export function listRecords<Collection extends RecordCollection>(
  database: Database,
  collection: Collection,
  { afterId = '', limit }: { afterId?: string; limit: number },
): RecordTypes[Collection][] {
  const table: (typeof RECORD_TABLES)[RecordCollection] = RECORD_TABLES[collection];
  return database
    .select({ record: table.record })
    .from(table)
    .where(gt(table.id, afterId))
    .orderBy(table.id)
    .limit(limit)
    .all()
    .map((row) => row.record as RecordTypes[Collection]);
}
