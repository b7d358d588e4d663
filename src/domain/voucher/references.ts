import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { isBounce } from '../dues';
import { sumTaxes } from '../tax';
import { createBounce, listUnbouncedCheques } from './bounces';
import type { VoucherErrorCode } from './errors';
import { getOpeningTargetId } from './openings';
import { getReturnableQtys, getUnreturnedTotal, isGstNote, isNote } from './returns';
import { createReversal } from './reversal';
import type { Payment, VoucherDraft } from './types';

/** What the books already hold about the voucher and the estimate that a new voucher names. */
export interface VoucherReferences {
  /** The voucher named by `originalVoucherId`. */
  original: VoucherDraft | null;
  /** The reversal that cancels `original`. */
  reversal: VoucherDraft | null;
  /** The credit or debit notes against `original` that are not cancelled. */
  notes: readonly VoucherDraft[];
  /** The bounces of the cheques of `original` that are not cancelled. */
  bounces: readonly VoucherDraft[];
  /** True when another opening voucher that is not cancelled names `originalVoucherId`. */
  hasLaterOpening: boolean;
  /** True when another sale names `convertedFromEstimateId`. */
  isEstimateConverted: boolean;
}

function validateReversal(
  reversal: VoucherDraft,
  original: VoucherDraft,
  { notes, bounces }: VoucherReferences,
): VoucherErrorCode[] {
  if (notes.length > 0) return ['hasNotes'];
  // A bounce has already reversed its cheque, which the cancellation would reverse again.
  if (bounces.length > 0) return ['hasBounces'];
  const expected = createReversal(reversal, original, { ...reversal, reason: reversal.note });
  const mirrorsOriginal = isEqual({ ...reversal, ...expected }, reversal);
  return original.type !== 'reversal' && mirrorsOriginal ? [] : ['malformed'];
}

function validateNote(
  note: VoucherDraft,
  original: VoucherDraft,
  earlierNotes: readonly VoucherDraft[],
): VoucherErrorCode[] {
  const inheritedFields = ['party', 'placeOfSupply', 'isInterState', 'claimsInputCredit'] as const;
  const matchesOriginal =
    original.type === (note.type === 'creditNote' ? 'sale' : 'purchase') &&
    note.date >= original.date &&
    note.isGst === isGstNote(original, note.date) &&
    (note.isGst || sumTaxes(note.totals) === 0) &&
    isEqual(pick(note, inheritedFields), pick(original, inheritedFields)) &&
    note.lines.every((line) => {
      const originalLine = original.lines[line.originalLineIndex ?? -1];
      return originalLine?.itemId === line.itemId && line.amountPaise <= originalLine.amountPaise;
    });
  if (!matchesOriginal) return ['malformed'];

  const allNotes = [...earlierNotes, note];
  const exceedsOriginal =
    getReturnableQtys(original, allNotes).some((qtyMilli) => qtyMilli < 0) ||
    getUnreturnedTotal(original, allNotes) < 0;
  return exceedsOriginal ? ['returnExceedsOriginal'] : [];
}

function validateBounce(
  bounce: VoucherDraft,
  original: VoucherDraft,
  earlierBounces: readonly VoucherDraft[],
): VoucherErrorCode[] {
  const isBouncedCheque = (cheque: Payment) => isEqual([cheque], bounce.payments);
  const cheque = listUnbouncedCheques(original, []).find(isBouncedCheque);
  const expected =
    cheque && createBounce(bounce, original, { cheque, party: bounce.party, note: bounce.note });
  if (!expected || !isEqual({ ...bounce, ...expected }, bounce) || bounce.date < original.date)
    return ['malformed'];
  return listUnbouncedCheques(original, earlierBounces).some(isBouncedCheque) ? [] : ['alreadyBounced'];
}

function validateOpening(
  opening: VoucherDraft,
  { original, reversal, hasLaterOpening }: VoucherReferences,
): VoucherErrorCode[] {
  if (opening.originalVoucherId === null) return [];
  const isFirst = opening.originalVoucherId === getOpeningTargetId(opening);
  const correctsActiveVoucher = original !== null && reversal === null;
  return (isFirst || correctsActiveVoucher) && !hasLaterOpening ? [] : ['openingChanged'];
}

/** Checks a voucher against the earlier vouchers that it depends on. */
export function validateReferences(voucher: VoucherDraft, references: VoucherReferences): VoucherErrorCode[] {
  if (voucher.convertedFromEstimateId !== null && references.isEstimateConverted) return ['alreadyConverted'];
  if (voucher.type === 'opening') return validateOpening(voucher, references);
  if (voucher.type !== 'reversal' && !isNote(voucher) && !isBounce(voucher)) return [];

  const { original, reversal, notes, bounces } = references;
  if (original === null) return ['originalMissing'];
  // A cheque that was kept as an advance is still in the books, so it can still bounce.
  const bouncesAdvance = isBounce(voucher) && reversal?.keepsPaymentsAsAdvance;
  if (reversal !== null && !bouncesAdvance) return ['originalCancelled'];

  if (isBounce(voucher)) return validateBounce(voucher, original, bounces);
  return isNote(voucher)
    ? validateNote(voucher, original, notes)
    : validateReversal(voucher, original, references);
}
