import sumBy from 'lodash/sumBy';

import { getFinancialYear, GST_YEAR_START_MONTH, type CalendarDate } from '../dates';
import { multiplyByRatio } from '../decimal';
import { getDisplayNumber } from '../numbering';
import { calculateTotals, FULL_PERCENT_BPS, sumTaxes, type TaxAmounts, type Totals } from '../tax';
import { createDraft, hasSameRegistration } from './draft';
import { VoucherError } from './errors';
import type { Payment, Voucher, VoucherContext, VoucherDraft, VoucherLine } from './types';

export interface ReturnInput {
  original: Voucher;
  /** The notes against `original` that are not cancelled. */
  earlierNotes: readonly VoucherDraft[];
  /** The quantity returned of each line of `original`, by line index. */
  returnedQtysMilli: readonly number[];
}

export function isNote(voucher: Pick<VoucherDraft, 'type'>): boolean {
  return voucher.type === 'creditNote' || voucher.type === 'debitNote';
}

function getReturnedLines(notes: readonly VoucherDraft[], lineIndex: number): VoucherLine[] {
  return notes.flatMap((note) => note.lines.filter((line) => line.originalLineIndex === lineIndex));
}

/** Returns the quantity of each line of `original` that `notes` have not returned. */
export function getReturnableQtys(original: VoucherDraft, notes: readonly VoucherDraft[]): number[] {
  return original.lines.map(
    (line, index) => line.qtyMilli - sumBy(getReturnedLines(notes, index), (returned) => returned.qtyMilli),
  );
}

export function getUnreturnedTotal(original: VoucherDraft, notes: readonly VoucherDraft[]): number {
  return original.totals.totalPaise - sumBy(notes, (note) => note.totals.totalPaise);
}

/**
 * A credit note reduces GST only until 30 November after the financial year of the sale.
 * Returns that date when `noteDate` is past it, otherwise null.
 */
export function findMissedDeadline(bill: VoucherDraft, noteDate: CalendarDate): CalendarDate | null {
  if (bill.type !== 'sale' || !bill.isGst || bill.business.registration === 'composition') return null;
  const deadline = `${getFinancialYear(bill.date, GST_YEAR_START_MONTH).to.slice(0, 4)}-11-30`;
  return noteDate > deadline ? deadline : null;
}

/** False for a non-GST bill, and for a credit note past its deadline, which is commercial only. */
export function isGstNote(bill: VoucherDraft, noteDate: CalendarDate): boolean {
  return bill.isGst && findMissedDeadline(bill, noteDate) === null;
}

/** Returns `line` with the same amount and no tax. */
function mergeTaxIntoValue(line: VoucherLine): VoucherLine {
  const addedTaxBps = line.isTaxInclusive ? 0 : line.gstRateBps;
  return {
    ...line,
    ratePaise: multiplyByRatio(line.ratePaise, FULL_PERCENT_BPS + addedTaxBps, FULL_PERCENT_BPS),
    gstRateBps: 0,
    taxablePaise: line.amountPaise,
    cgstPaise: 0,
    sgstPaise: 0,
    igstPaise: 0,
  };
}

// Each amount is the rounded cumulative share less earlier notes, so a full return leaves no remainder.
function priceReturnedLine(line: VoucherLine, qtyMilli: number, earlierLines: VoucherLine[]): VoucherLine {
  const cumulativeQtyMilli = qtyMilli + sumBy(earlierLines, (earlier) => earlier.qtyMilli);
  const calculateShare = (field: keyof TaxAmounts) =>
    Math.max(0, multiplyByRatio(line[field], cumulativeQtyMilli, line.qtyMilli) - sumBy(earlierLines, field));
  const amounts = {
    taxablePaise: calculateShare('taxablePaise'),
    cgstPaise: calculateShare('cgstPaise'),
    sgstPaise: calculateShare('sgstPaise'),
    igstPaise: calculateShare('igstPaise'),
  };
  return { ...line, ...amounts, qtyMilli, amountPaise: amounts.taxablePaise + sumTaxes(amounts) };
}

export function priceReturn(
  { original, earlierNotes, returnedQtysMilli }: ReturnInput,
  noteDate: CalendarDate,
): {
  lines: VoucherLine[];
  totals: Totals;
} {
  const returnableQtys = getReturnableQtys(original, earlierNotes);
  const isGst = isGstNote(original, noteDate);
  // Commercial notes split an amount differently, so each kind accumulates its own shares.
  const notesOfSameKind = earlierNotes.filter((note) => note.isGst === isGst);
  const lines = original.lines.flatMap((line, index) => {
    const qtyMilli = returnedQtysMilli[index] ?? 0;
    if (qtyMilli > (returnableQtys[index] ?? 0)) {
      throw new VoucherError(
        'returnExceedsOriginal',
        `returnedQtysMilli[${index}] is ${qtyMilli}, above the returnable ${returnableQtys[index]}`,
      );
    }
    if (qtyMilli === 0) return [];
    return [
      {
        ...priceReturnedLine(
          isGst ? line : mergeTaxIntoValue(line),
          qtyMilli,
          getReturnedLines(notesOfSameKind, index),
        ),
        originalLineIndex: index,
      },
    ];
  });

  const unreturnedPaise = getUnreturnedTotal(original, earlierNotes);
  const completesReturn = returnableQtys.every(
    (qtyMilli, index) => qtyMilli === (returnedQtysMilli[index] ?? 0),
  );
  const totalPaise = completesReturn
    ? unreturnedPaise
    : Math.min(calculateTotals(lines).totalPaise, unreturnedPaise);
  return { lines, totals: calculateTotals(lines, totalPaise) };
}

/** Creates a credit note for a sale or a debit note for a purchase. `payments` are the refund. */
export function createReturnNote(
  context: VoucherContext,
  input: ReturnInput & { payments: Payment[]; note: string },
): VoucherDraft {
  const { original, payments, note } = input;
  return createDraft(context, original.type === 'sale' ? 'creditNote' : 'debitNote', {
    ...priceReturn(input, context.date),
    // A note belongs to the registration that its bill was made under.
    ...(!hasSameRegistration(context.business, original.business) && { business: original.business }),
    payments,
    note,
    party: original.party,
    isGst: isGstNote(original, context.date),
    placeOfSupply: original.placeOfSupply,
    isInterState: original.isInterState,
    claimsInputCredit: original.claimsInputCredit,
    originalVoucherId: original.id,
    originalNumber: getDisplayNumber(original),
    originalDate: original.date,
  });
}
