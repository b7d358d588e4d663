import { and, eq, sql } from 'drizzle-orm';

import type { DateRange } from '../../../domain';
import { voucherLines, vouchers } from '../../schema';
import { isActiveSale, isRegularGst, matchesGstin } from '../expressions';
import { isInWindow } from '../windows';

/** A return covers one GSTIN, so it leaves out the vouchers that were made under another. */
export interface GstPeriod extends DateRange {
  gstin: string;
}

export const isInGstReturn = and(isRegularGst, matchesGstin);
export const isGstSale = and(isInWindow, isActiveSale, isInGstReturn);
export const isVoucherLine = eq(voucherLines.voucherKey, vouchers.key);
export const hasGstin = sql`${vouchers.partyGstin} <> ''`.mapWith(Boolean);
