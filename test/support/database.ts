import Sqlite from 'better-sqlite3';
import { lte, max } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import { applyServerRecords, applyVouchers } from '../../dev/node/writes';
import { getHighestCounters, migrateDatabase, type Database } from '../../src/database';
import { vouchers } from '../../src/database/schema';
import { MAX_POSTED_POSITION } from '../../src/database/sortKeys';
import {
  formatFinalNumber,
  formatProvisionalNumber,
  getSeries,
  type RecordTypes,
  type PostedVoucher,
  type VoucherDraft,
} from '../../src/domain';
import { buildBusiness } from './builders';

/** An empty, migrated database in memory. */
export function createTestDatabase(): Database {
  const database = drizzle(new Sqlite(':memory:'));
  migrateDatabase(database);
  return database;
}

/** Stores records as the server's versions: `saveRecords(database, { items: [item] })`. */
export function saveRecords(
  database: Database,
  recordsByCollection: { [Collection in keyof RecordTypes]?: RecordTypes[Collection][] },
): void {
  const records = Object.entries(recordsByCollection).flatMap(([collection, collectionRecords]) =>
    collectionRecords.map((record) => ({ collection, record })),
  );
  database.transaction(() => applyServerRecords(database, records));
}

/** Gives `draft` the next number of its series. `getLastCounter` returns the last one used. */
export function numberVoucher(
  draft: VoucherDraft,
  sequence: number,
  getLastCounter: (series: string) => number,
): PostedVoucher {
  const series = getSeries(draft, buildBusiness());
  const counter = getLastCounter(series) + 1;
  return {
    ...draft,
    provisionalNumber: formatProvisionalNumber(series, counter, 'K3F'),
    number: formatFinalNumber(series, counter),
    sequence,
    postedAt: draft.createdAt,
  };
}

function getLastSequence(database: Database): number {
  const isPosted = lte(vouchers.position, MAX_POSTED_POSITION);
  return (
    database
      .select({ value: max(vouchers.position) })
      .from(vouchers)
      .where(isPosted)
      .get().value ?? 0
  );
}

/** Stores `drafts` as posted vouchers with the next sequences and numbers. */
export function postVouchers(database: Database, ...drafts: VoucherDraft[]): PostedVoucher[] {
  return drafts.map((draft) => {
    const getLastCounter = (series) => getHighestCounters(database, series).finalCounter;
    const voucher = numberVoucher(draft, getLastSequence(database) + 1, getLastCounter);
    database.transaction(() => applyVouchers(database, [voucher]));
    return voucher;
  });
}
