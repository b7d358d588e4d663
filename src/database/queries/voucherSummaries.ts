import { and, eq, sql } from 'drizzle-orm';

import { getPayStatus, isBill } from '../../domain';
import type { VoucherSummary } from '../rows';
import { openItems, parties, vouchers } from '../schema';
import { defineStatement, matchAny, matchColumns } from '../statements';
import type { Database } from '../types';
import { STOCK_ITEM_COLUMNS } from './stockItemColumns';

/** The unsigned remainder of a row of `selectVoucherSummaries`. */
export const remainingAmount = sql<number>`abs(coalesce(${openItems.remainingPaise}, 0))`;

/** Starts a query on `vouchers` whose rows `toVoucherSummary` accepts. */
export function selectVoucherSummaries(database: Database) {
  return database
    .select({
      id: vouchers.id,
      type: vouchers.type,
      date: vouchers.date,
      dueDate: vouchers.dueDate,
      number: vouchers.number,
      isPending: vouchers.isPending,
      isCancelled: vouchers.isCancelled,
      isRedacted: vouchers.isRedacted,
      partyId: vouchers.partyId,
      partyName: sql<string>`coalesce(${parties.name}, ${vouchers.partyName})`,
      accountId: vouchers.accountId,
      totalPaise: vouchers.totalPaise,
      paymentMethods: vouchers.paymentMethods,
      note: vouchers.note,
      ...STOCK_ITEM_COLUMNS,
      originalVoucherId: vouchers.originalVoucherId,
      createdAt: vouchers.createdAt,
      createdBy: vouchers.createdBy,
      createdByName: vouchers.createdByName,
      remainingPaise: remainingAmount,
    })
    .from(vouchers)
    .leftJoin(parties, eq(parties.id, vouchers.partyId))
    .leftJoin(openItems, and(eq(openItems.voucherId, vouchers.id), eq(openItems.partyId, vouchers.partyId)));
}

export function toVoucherSummary(row: Omit<VoucherSummary, 'payStatus'>): VoucherSummary {
  const hasPayStatus = isBill(row) && !row.isCancelled && !row.isRedacted;
  return { ...row, payStatus: hasPayStatus ? getPayStatus(row.totalPaise, row.remainingPaise) : null };
}

const selectById = defineStatement((database) =>
  selectVoucherSummaries(database).where(matchColumns(vouchers.id)),
);

const selectByIds = defineStatement((database) =>
  selectVoucherSummaries(database).where(matchAny(vouchers.id, sql.placeholder('idsJson'))),
);

export function getVoucherSummary(database: Database, id: string): VoucherSummary | null {
  const row = selectById(database).get({ id });
  return row ? toVoucherSummary(row) : null;
}

/** Replaces each row's `voucherId` with that voucher's summary. */
export function attachVoucherSummaries<Row extends { voucherId: string }>(
  database: Database,
  rows: readonly Row[],
): (Omit<Row, 'voucherId'> & { voucher: VoucherSummary })[] {
  const summaryRows = selectByIds(database).all({
    idsJson: JSON.stringify(rows.map((row) => row.voucherId)),
  });
  const summaries = new Map(summaryRows.map((row) => [row.id, toVoucherSummary(row)]));
  return rows.flatMap(({ voucherId, ...row }) => {
    const voucher = summaries.get(voucherId);
    return voucher ? [{ ...row, voucher }] : [];
  });
}
