import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { sumTaxes } from '../tax';
import type { VoucherErrorCode } from './errors';
import { getReturnableQtys, getUnreturnedTotal, isGstNote, isNote } from './returns';
import { createReversal } from './reversal';
import type { VoucherDraft } from './types';

/** What the books already hold about the voucher and the estimate that a new voucher names. */
export interface VoucherReferences {
  /** The voucher named by `originalVoucherId`. */
  original: VoucherDraft | null;
  isOriginalCancelled: boolean;
  /** The credit or debit notes against `original` that are not cancelled. */
  notes: readonly VoucherDraft[];
  /** True when another sale names `convertedFromEstimateId`. */
  isEstimateConverted: boolean;
}

function validateReversal(
  reversal: VoucherDraft,
  original: VoucherDraft,
  notes: readonly VoucherDraft[],
): VoucherErrorCode[] {
  if (notes.length > 0) return ['hasNotes'];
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

/** Checks a voucher against the earlier vouchers that it depends on. */
export function validateReferences(voucher: VoucherDraft, references: VoucherReferences): VoucherErrorCode[] {
  if (voucher.convertedFromEstimateId !== null && references.isEstimateConverted) return ['alreadyConverted'];
  if (voucher.type !== 'reversal' && !isNote(voucher)) return [];

  const { original, notes } = references;
  if (original === null) return ['originalMissing'];
  if (references.isOriginalCancelled) return ['originalCancelled'];
  return voucher.type === 'reversal'
    ? validateReversal(voucher, original, notes)
    : validateNote(voucher, original, notes);
}
