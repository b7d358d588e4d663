import isEqual from 'lodash/isEqual';

import { LIMITS } from '../limits';
import { calculateTotals, sumTaxes } from '../tax';
import { createPurchase, createSale } from './bills';
import { VoucherError, type VoucherErrorCode } from './errors';
import { createJournal, createMoneyVoucher } from './money';
import { calculateImbalance, derivePostings, sumAmounts } from './posting';
import { isNote } from './returns';
import { isBill } from './reversal';
import { deriveStockMoves } from './stockMoves';
import type { VoucherDraft } from './types';

/** Returns the voucher that the inputs held in `voucher` produce. */
function rebuildDraft(voucher: VoucherDraft): VoucherDraft {
  switch (voucher.type) {
    case 'sale':
      return createSale(voucher, voucher);
    case 'purchase':
      return createPurchase(voucher, { ...voucher, totalPaise: voucher.totals.totalPaise });
    case 'receipt':
    case 'payment':
      return createMoneyVoucher(voucher, voucher.type, voucher);
    case 'journal':
      return createJournal(voucher, voucher);
    default: {
      // A note's line amounts depend on earlier notes, so validateReferences bounds them instead.
      const totals = isNote(voucher)
        ? calculateTotals(voucher.lines, voucher.totals.totalPaise)
        : voucher.totals;
      return { ...voucher, totals, postings: derivePostings(voucher), stockMoves: deriveStockMoves(voucher) };
    }
  }
}

function findRebuildError(voucher: VoucherDraft): VoucherErrorCode | null {
  try {
    return isEqual({ ...voucher, ...rebuildDraft(voucher) }, voucher) ? null : 'malformed';
  } catch (error) {
    if (error instanceof VoucherError) return error.code;
    throw error;
  }
}

function hasValidLines(voucher: VoucherDraft): boolean {
  return voucher.lines.every(
    (line) =>
      (voucher.type === 'adjustment' ? line.qtyMilli !== 0 : line.qtyMilli > 0) &&
      line.amountPaise === line.taxablePaise + sumTaxes(line) &&
      (line.accountId === null || voucher.type === 'purchase' || voucher.type === 'debitNote'),
  );
}

function hasValidCounterparty(voucher: VoucherDraft): boolean {
  if (voucher.type !== 'receipt' && voucher.type !== 'payment') return true;
  const isDeductionAllowed = (accountId: string) =>
    (accountId === 'discountReceived') === (voucher.type === 'payment');
  return (
    voucher.totals.totalPaise > 0 &&
    (voucher.party === null) !== (voucher.accountId === null) &&
    voucher.deductions.every((deduction) => isDeductionAllowed(deduction.accountId)) &&
    sumAmounts(voucher.allocations) <= voucher.totals.totalPaise
  );
}

/**
 * Checks a voucher of the correct shape against its own content, on the device and on the server.
 * Returns the errors with the most specific first.
 */
export function validateVoucher(voucher: VoucherDraft): VoucherErrorCode[] {
  const { type, lines, postings, totals } = voucher;
  const hasPricedLines = isBill(voucher) || isNote(voucher);
  const paidPaise = sumAmounts(voucher.payments);
  const largestPaise = Math.max(totals.totalPaise, ...lines.map((line) => line.amountPaise));

  const checks: [VoucherErrorCode, boolean][] = [
    ['noLines', (hasPricedLines || type === 'adjustment') && lines.length === 0],
    ['tooManyLines', (type === 'journal' ? postings : lines).length > LIMITS.maxVoucherLines],
    ['amountTooLarge', largestPaise > LIMITS.maxAmountPaise],
    [
      'roundOffTooLarge',
      type === 'purchase' && Math.abs(totals.roundOffPaise) > LIMITS.maxPurchaseRoundOffPaise,
    ],
    ['overpaid', hasPricedLines && paidPaise > totals.totalPaise],
    ['walkInUnpaid', hasPricedLines && voucher.party === null && paidPaise < totals.totalPaise],
    ['tooFewJournalLines', type === 'journal' && postings.length < 2],
    ['unbalanced', calculateImbalance(postings) !== 0],
    ['malformed', !hasValidLines(voucher) || !hasValidCounterparty(voucher)],
  ];
  const errors = checks.filter(([, hasFailed]) => hasFailed).map(([code]) => code);
  if (errors.length > 0) return errors;

  const rebuildError = findRebuildError(voucher);
  return rebuildError ? [rebuildError] : [];
}
