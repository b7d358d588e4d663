import { and, eq, gt, lte, max, ne, sql } from 'drizzle-orm';

import { isBounce, isNote, type Voucher, type VoucherDraft, type VoucherReferences } from '../../domain';
import type { VoucherDetail } from '../rows';
import { seriesCounters, voucherDocuments, vouchers } from '../schema';
import { defineStatement, isFalse, LIMIT_PARAMETER, matchColumns, ONE_ROW } from '../statements';
import type { Database } from '../types';
import { listSettlements } from './dues';
import { getVoucherSummary } from './voucherSummaries';

function selectDocuments(database: Database) {
  return database
    .select({ voucher: voucherDocuments.voucher })
    .from(vouchers)
    .innerJoin(voucherDocuments, eq(voucherDocuments.key, vouchers.key));
}

const selectById = defineStatement((database) => selectDocuments(database).where(matchColumns(vouchers.id)));

const selectDependents = defineStatement((database) =>
  selectDocuments(database)
    .where(and(matchColumns(vouchers.originalVoucherId), isFalse(vouchers.isCancelled)))
    .orderBy(vouchers.position),
);

const PAGE_SIZE = 20;

/** Selects the stored text, so that the caller decides when each voucher is decoded. */
const selectPage = defineStatement((database) =>
  database
    .select({ key: vouchers.key, storedText: sql<string>`${voucherDocuments.voucher}` })
    .from(vouchers)
    .innerJoin(voucherDocuments, eq(voucherDocuments.key, vouchers.key))
    .where(and(gt(vouchers.key, sql.placeholder('afterKey')), lte(vouchers.key, sql.placeholder('lastKey'))))
    .orderBy(vouchers.key)
    .limit(LIMIT_PARAMETER),
);

const selectOtherConversion = defineStatement((database) =>
  database
    .select({ id: vouchers.id })
    .from(vouchers)
    .where(and(matchColumns(vouchers.convertedFromEstimateId), ne(vouchers.id, sql.placeholder('id'))))
    .limit(ONE_ROW),
);

const selectCounters = defineStatement((database) =>
  database
    .select({
      finalCounter: seriesCounters.finalCounter,
      provisionalCounter: seriesCounters.provisionalCounter,
    })
    .from(seriesCounters)
    .where(matchColumns(seriesCounters.series)),
);

export function getVoucher(database: Database, id: string): Voucher | null {
  return selectById(database).get({ id })?.voucher ?? null;
}

/** Lists the reversal, notes and bounces that name `originalVoucherId` and are not cancelled. */
function listDependents(database: Database, originalVoucherId: string): Voucher[] {
  return selectDependents(database)
    .all({ originalVoucherId })
    .map((row) => row.voucher);
}

const isReversal = (voucher: Voucher) => voucher.type === 'reversal';

export function getVoucherDetail(database: Database, id: string): VoucherDetail | null {
  const voucher = getVoucher(database, id);
  const summary = getVoucherSummary(database, id);
  if (!voucher || !summary) return null;

  const dependents = listDependents(database, id);
  return {
    voucher,
    summary,

    original:
      voucher.originalVoucherId === null ? null : getVoucherSummary(database, voucher.originalVoucherId),
    reversal: dependents.find(isReversal) ?? null,
    notes: dependents.filter(isNote),
    bounces: dependents.filter(isBounce).flatMap((bounce) => getVoucherSummary(database, bounce.id) ?? []),
    settlements: voucher.party ? listSettlements(database, id, voucher.party.id) : [],
  };
}

/** Returns the input of `validateReferences`. A stored copy of `draft` itself does not count. */
export function getVoucherReferences(database: Database, draft: VoucherDraft): VoucherReferences {
  const { id, originalVoucherId, convertedFromEstimateId } = draft;
  const dependents = originalVoucherId === null ? [] : listDependents(database, originalVoucherId);
  const otherDependents = dependents.filter((voucher) => voucher.id !== id);
  return {
    original: originalVoucherId === null ? null : getVoucher(database, originalVoucherId),
    reversal: otherDependents.find(isReversal) ?? null,
    notes: otherDependents.filter(isNote),
    bounces: otherDependents.filter(isBounce),
    hasLaterOpening: otherDependents.some((voucher) => voucher.type === 'opening'),
    isEstimateConverted: selectOtherConversion(database).get({ id, convertedFromEstimateId }) !== undefined,
  };
}

/** Both counters are 0 for an unused `series`. Removing a pending voucher lowers neither. */
export function getHighestCounters(
  database: Database,
  series: string,
): { finalCounter: number; provisionalCounter: number } {
  return selectCounters(database).get({ series }) ?? { finalCounter: 0, provisionalCounter: 0 };
}

/** Returns the key of the voucher that was stored last, or 0. A voucher keeps its key when it is posted. */
export function getLastVoucherKey(database: Database): number {
  return (
    database
      .select({ value: max(vouchers.key) })
      .from(vouchers)
      .get()?.value ?? 0
  );
}

/**
 * Yields the vouchers through `lastKey`, in the order in which they were stored. Each is decoded only
 * when it is requested, because one can have 500 lines. No statement stays open between them, and a
 * voucher that is posted in between is still yielded exactly once.
 */
export function* iterateVouchers(database: Database, lastKey: number): Generator<Voucher> {
  let afterKey: number | undefined = 0;
  while (afterKey !== undefined) {
    const rows: { key: number; storedText: string }[] = selectPage(database).all({
      afterKey,
      lastKey,
      limit: PAGE_SIZE,
    });
    for (const { storedText } of rows)
      yield voucherDocuments.voucher.mapFromDriverValue(storedText) as Voucher;
    afterKey = rows[PAGE_SIZE - 1]?.key;
  }
}
