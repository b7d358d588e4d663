import { and, desc, eq, inArray, lt, ne, notExists, sql, type SQL } from 'drizzle-orm';

import type { CalendarDate, DateRange, PayStatus, VoucherType } from '../../domain';
import type { Page, VoucherSummary } from '../rows';
import { openItems, parties, vouchers } from '../schema';
import { voucherSearch } from '../schema/search';
import { createVoucherQuery, matchSearchTerms, normalizeText } from '../searchTerms';
import { matchDateRange } from '../sortKeys';
import { isFalse, isTrue, matchInSortOrder } from '../statements';
import type { Database } from '../types';
import { isBillItem, isUnsettled } from './dues';
import { remainingAmount, selectVoucherSummaries, toVoucherSummary } from './voucherSummaries';

export type VoucherStatusFilter = PayStatus | 'cancelled';

export interface VoucherQuery extends Page {
  /** Defaults to every type but 'reversal'. */
  types?: readonly VoucherType[];
  range?: DateRange;
  status?: VoucherStatusFilter;
  /** Keeps the bills that are overdue on this date. */
  overdueOn?: CalendarDate;
  search?: string;
  partyId?: string;
}

export const isActiveBill = and(sql`${vouchers.type} in ('sale', 'purchase')`, isFalse(vouchers.isCancelled));

/** Starts from the index of unsettled items, instead of visiting every voucher. */
function matchUnsettledBills(database: Database, condition: SQL): SQL {
  const sortKeys = database
    .select({ sortKey: openItems.sortKey })
    .from(openItems)
    .where(and(isUnsettled, isBillItem, condition));
  return inArray(vouchers.sortKey, sortKeys);
}

function matchStatus(database: Database, status: VoucherStatusFilter): SQL | undefined {
  const billTotal = sql`max(${openItems.debitPaise}, ${openItems.creditPaise})`;
  const unsettledItem = database
    .select({ partyId: openItems.partyId })
    .from(openItems)
    .where(and(eq(openItems.voucherId, vouchers.id), isUnsettled));
  switch (status) {
    case 'unpaid':
      return matchUnsettledBills(database, eq(remainingAmount, billTotal));
    case 'partial':
      return matchUnsettledBills(database, lt(remainingAmount, billTotal));
    case 'paid':
      return and(isActiveBill, notExists(unsettledItem));
    case 'cancelled':
      return isTrue(vouchers.isCancelled);
  }
}

/** A voucher is indexed under the name that its party had, so the party's current name is searched too. */
function matchSearch(database: Database, search: string): SQL | undefined {
  if (search.trim() === '') return undefined;
  const matchingKeys = database
    .select({ key: voucherSearch.docid })
    .from(voucherSearch)
    .where(sql`${voucherSearch} match ${createVoucherQuery(search)}`);
  const matchingPartyIds = database
    .select({ id: parties.id })
    .from(parties)
    .where(matchSearchTerms(parties.searchTerms, search));
  const partyVoucherKeys = database
    .select({ key: vouchers.key })
    .from(vouchers)
    .where(inArray(vouchers.partyId, matchingPartyIds));
  return matchInSortOrder(vouchers.key, matchingKeys.unionAll(partyVoucherKeys));
}

/** Lists vouchers, newest first, without the blank copies of a staff replica. */
export function listVouchers(database: Database, query: VoucherQuery): VoucherSummary[] {
  const { types, range, status, overdueOn, search = '', partyId, limit, offset = 0 } = query;
  // Choosing the page before the joins lets SQLite stop at the limit.
  const pageKeys = database
    .select({ key: vouchers.key })
    .from(vouchers)
    .where(
      and(
        isFalse(vouchers.isRedacted),
        types ? inArray(vouchers.type, [...types]) : ne(vouchers.type, 'reversal'),
        range && matchDateRange(vouchers.sortKey, range),
        status && matchStatus(database, status),
        overdueOn ? matchUnsettledBills(database, lt(openItems.dueDate, overdueOn)) : undefined,
        matchSearch(database, search),
        partyId ? eq(vouchers.partyId, partyId) : undefined,
      ),
    )
    .orderBy(desc(vouchers.sortKey))
    .limit(limit)
    .offset(offset);
  return selectVoucherSummaries(database)
    .where(inArray(vouchers.key, pageKeys))
    .orderBy(desc(vouchers.sortKey))
    .all()
    .map(toVoucherSummary);
}

/** Finds a purchase, not cancelled, that already has this bill number of the supplier, in any letter case. */
export function findPurchaseBySupplierBill(
  database: Database,
  partyId: string,
  supplierBillNumber: string,
): VoucherSummary | null {
  const numberKey = normalizeText(supplierBillNumber);
  if (numberKey === '') return null;
  const row = selectVoucherSummaries(database)
    .where(
      and(
        eq(vouchers.partyId, partyId),
        isActiveBill,
        eq(sql`lower(trim(${vouchers.supplierBillNumber}))`, numberKey),
      ),
    )
    .limit(1)
    .get();
  return row ? toVoucherSummary(row) : null;
}

export function hasVouchers(database: Database, type?: VoucherType): boolean {
  const row = database
    .select({ key: vouchers.key })
    .from(vouchers)
    .where(type && eq(vouchers.type, type))
    .limit(1)
    .get();
  return row !== undefined;
}
