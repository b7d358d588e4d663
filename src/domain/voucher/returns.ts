import sumBy from 'lodash/sumBy';

import { multiplyByRatio } from '../decimal';
import { getDisplayNumber } from '../numbering';
import { calculateTotals, sumTaxes, type TaxAmounts, type Totals } from '../tax';
import { createDraft } from './draft';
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

export function priceReturn({ original, earlierNotes, returnedQtysMilli }: ReturnInput): {
  lines: VoucherLine[];
  totals: Totals;
} {
  const returnableQtys = getReturnableQtys(original, earlierNotes);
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
        ...priceReturnedLine(line, qtyMilli, getReturnedLines(earlierNotes, index)),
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
    ...priceReturn(input),
    payments,
    note,
    party: original.party,
    isGst: original.isGst,
    placeOfSupply: original.placeOfSupply,
    isInterState: original.isInterState,
    claimsInputCredit: original.claimsInputCredit,
    originalVoucherId: original.id,
    originalNumber: getDisplayNumber(original),
    originalDate: original.date,
  });
}
