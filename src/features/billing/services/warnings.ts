import sumBy from 'lodash/sumBy';

import { isGoodsLine, type Bill } from '../../../domain';

export type SaleWarning = 'missingHsn' | 'missingBuyerDetails' | 'eWayBill';

/** ₹50,000 of taxable value. */
const BUYER_DETAILS_THRESHOLD_PAISE = 5_000_000;
/** ₹50,000 including tax. */
const E_WAY_BILL_THRESHOLD_PAISE = 5_000_000;

/** Returns the GST rules that `bill` may break. None of them stops it from being saved. */
export function listSaleWarnings({ party, isGst, lines, totals }: Bill): SaleWarning[] {
  const isRegisteredBuyer = Boolean(party?.gstin);
  const goodsPaise = sumBy(lines, (line) => (isGoodsLine(line) ? line.amountPaise : 0));
  const checks: [SaleWarning, boolean][] = [
    ['missingHsn', isGst && isRegisteredBuyer && lines.some((line) => line.hsn === '')],
    [
      'missingBuyerDetails',
      isGst && !isRegisteredBuyer && !party?.address && totals.taxablePaise >= BUYER_DETAILS_THRESHOLD_PAISE,
    ],
    ['eWayBill', goodsPaise > E_WAY_BILL_THRESHOLD_PAISE],
  ];
  return checks.filter(([, applies]) => applies).map(([warning]) => warning);
}
