import { and, sql } from 'drizzle-orm';

import type { TaxAmounts } from '../../../domain';
import { voucherLines, vouchers } from '../../schema';
import { defineStatement, isTrue } from '../../statements';
import type { Database } from '../../types';
import { isActivePurchase, matchesGstin, sumNetTaxes, TAX_FIELDS } from '../expressions';
import { sumWindowGroups } from '../groups';
import type { Task } from '../task';
import { isInWindow } from '../windows';
import { isVoucherLine, type GstPeriod } from './period';

export interface PurchaseTotals extends TaxAmounts {
  claimsInputCredit: boolean;
  isZeroRated: boolean;
}

const PURCHASE_KEY = {
  claimsInputCredit: vouchers.claimsInputCredit,
  isZeroRated: sql`${voucherLines.gstRateBps} = 0`.mapWith(Boolean),
};

const selectPurchaseTotals = defineStatement((database) =>
  database
    .select({ ...PURCHASE_KEY, ...sumNetTaxes(voucherLines) })
    .from(vouchers)
    .innerJoin(voucherLines, isVoucherLine)
    .where(and(isInWindow, isActivePurchase, isTrue(vouchers.isGst), matchesGstin))
    .groupBy(...Object.values(PURCHASE_KEY)),
);

export function* sumGstPurchases(database: Database, period: GstPeriod): Task<PurchaseTotals[]> {
  return yield* sumWindowGroups(database, period, {
    readRows: (window) => selectPurchaseTotals(database).all({ ...window, gstin: period.gstin }),
    getKey: (row) => [row.claimsInputCredit, row.isZeroRated].join(),
    summedFields: TAX_FIELDS,
  });
}
