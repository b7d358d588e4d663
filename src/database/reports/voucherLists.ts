import { and, count, gt, lte, not, or, sql, type SQL } from 'drizzle-orm';

import {
  calculateTotals,
  type CalendarDate,
  type DateRange,
  type Totals,
  type VoucherType,
} from '../../domain';
import { STOCK_ITEM_COLUMNS } from '../queries/stockItemColumns';
import type { StockItems } from '../rows';
import { vouchers } from '../schema';
import { defineStatement, isTrue, sumIntegers } from '../statements';
import type { Database } from '../types';
import {
  applyNoteSign,
  isActivePurchase,
  isActiveSale,
  isOriginal,
  isRegularGst,
  matchesGstin,
  matchTypes,
  matchUser,
  originals,
  sellerId,
  sumNetTaxes,
  TAX_FIELDS,
} from './expressions';
import type { Task } from './task';
import { isInWindow, scanWindows, type VoucherWindow } from './windows';

/** A voucher's header as it was saved. The amounts of a note are negative. */
export interface ListedVoucher extends Totals, StockItems {
  id: string;
  type: VoucherType;
  date: CalendarDate;
  number: string;
  partyName: string;
  partyGstin: string;
  accountId: string | null;
  note: string;
  placeOfSupply: string;
  supplierBillNumber: string;
  supplierBillDate: CalendarDate | null;
  originalVoucherId: string | null;
  originalNumber: string;
  createdByName: string;
  isGst: boolean;
  isPending: boolean;
  isCancelled: boolean;
  claimsInputCredit: boolean;
}

export interface VoucherList {
  voucherCount: number;
  /** Net of notes. */
  totals: Totals;
  /** Reads the vouchers on demand, oldest first. */
  readPages(): Iterable<ListedVoucher[]>;
}

const TOTAL_FIELDS = [...TAX_FIELDS, 'roundOffPaise', 'totalPaise'] as const;

const LISTED_COLUMNS = {
  id: vouchers.id,
  type: vouchers.type,
  date: vouchers.date,
  number: vouchers.number,
  partyName: vouchers.partyName,
  partyGstin: vouchers.partyGstin,
  accountId: vouchers.accountId,
  note: vouchers.note,
  ...STOCK_ITEM_COLUMNS,
  placeOfSupply: vouchers.placeOfSupply,
  supplierBillNumber: vouchers.supplierBillNumber,
  supplierBillDate: vouchers.supplierBillDate,
  originalVoucherId: vouchers.originalVoucherId,
  // A note stores the number that its bill had at the time, which may have been provisional.
  originalNumber: sql<string>`iif(${vouchers.originalNumber} = '', '', coalesce(${originals.number}, ${vouchers.originalNumber}))`,
  createdByName: vouchers.createdByName,
  isGst: vouchers.isGst,
  isPending: vouchers.isPending,
  isCancelled: vouchers.isCancelled,
  claimsInputCredit: vouchers.claimsInputCredit,
  taxablePaise: applyNoteSign(vouchers.taxablePaise),
  cgstPaise: applyNoteSign(vouchers.cgstPaise),
  sgstPaise: applyNoteSign(vouchers.sgstPaise),
  igstPaise: applyNoteSign(vouchers.igstPaise),
  roundOffPaise: applyNoteSign(vouchers.roundOffPaise),
  totalPaise: applyNoteSign(vouchers.totalPaise),
};

/** The returned task takes a value for each placeholder in `condition`. */
function defineVoucherList<Parameters extends object | void = void>(condition: SQL | undefined) {
  const isListed = and(isInWindow, condition);
  const selectSums = defineStatement((database) =>
    database
      .select({
        voucherCount: count(),
        ...sumNetTaxes(vouchers),
        roundOffPaise: sumIntegers(LISTED_COLUMNS.roundOffPaise),
        totalPaise: sumIntegers(LISTED_COLUMNS.totalPaise),
      })
      .from(vouchers)
      .leftJoin(originals, isOriginal)
      .where(isListed),
  );
  const selectRows = defineStatement((database) =>
    database
      .select(LISTED_COLUMNS)
      .from(vouchers)
      .leftJoin(originals, isOriginal)
      .where(isListed)
      .orderBy(vouchers.sortKey),
  );

  return function* listVouchers(
    database: Database,
    range: DateRange,
    parameters: Parameters,
  ): Task<VoucherList> {
    const occupiedWindows: VoucherWindow[] = [];
    const totals = calculateTotals([]);
    let voucherCount = 0;
    yield* scanWindows(database, range, (window) => {
      const sums = selectSums(database).get({ ...window, ...parameters });
      if (!sums?.voucherCount) return;
      occupiedWindows.push(window);
      voucherCount += sums.voucherCount;
      for (const field of TOTAL_FIELDS) totals[field] += sums[field];
    });
    function* readPages() {
      for (const window of occupiedWindows) yield selectRows(database).all({ ...window, ...parameters });
    }
    return { voucherCount, totals, readPages };
  };
}

const affectsGst = matchTypes('sale', 'creditNote', 'purchase', 'debitNote', 'reversal');

/** Every voucher but reversals, whose originals are listed as cancelled. */
export const listDayBookVouchers = defineVoucherList(not(matchTypes('reversal')));

export const listSales = defineVoucherList<{ userId: string | null }>(and(isActiveSale, matchUser(sellerId)));

export const listPurchases = defineVoucherList(isActivePurchase);

// A commercial credit note has no GST, but the bill that it returns has.
const returnsGstBill = sql`${originals.isGst} is 1 and ${originals.registration} is 'regular'`;

export const listSalesWithoutGst = defineVoucherList(
  and(isActiveSale, not(isRegularGst), sql`not (${returnsGstBill})`),
);

export const listBillsOfOtherGstin = defineVoucherList<{ gstin: string }>(
  and(or(isActiveSale, isActivePurchase), isRegularGst, not(matchesGstin)),
);

export const listPendingBills = defineVoucherList(and(affectsGst, isTrue(vouchers.isPending)));

/** The bills, notes and cancellations that reached the server after their period was locked. */
export const listLateBills = defineVoucherList<{ lockedThrough: CalendarDate; lockedAt: number }>(
  and(
    affectsGst,
    lte(vouchers.date, sql.placeholder('lockedThrough')),
    gt(vouchers.postedAt, sql.placeholder('lockedAt')),
  ),
);
