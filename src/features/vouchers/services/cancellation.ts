import { boolean, object, type InferType } from 'yup';

import type { VoucherDetail } from '../../../database';
import {
  getMonthRange,
  getReturnableQtys,
  isBill,
  isDateLocked,
  noteRule,
  REQUIRED_MESSAGE,
  type CalendarDate,
  type VoucherDraft,
} from '../../../domain';

export const cancellationSchema = object({
  reason: noteRule.required(REQUIRED_MESSAGE),
  keepsPaymentsAsAdvance: boolean().defined(),
});

export type CancellationValues = InferType<typeof cancellationSchema>;

export type CancellationBlocker = 'locked' | 'hasNotes' | 'hasBounces';

export function findCancellationBlocker(
  { voucher, notes, bounces }: Pick<VoucherDetail, 'voucher' | 'notes' | 'bounces'>,
  booksLockedThrough: CalendarDate | null,
): CancellationBlocker | null {
  if (isDateLocked(voucher.date, booksLockedThrough)) return 'locked';
  if (notes.length > 0) return 'hasNotes';
  return bounces.length > 0 ? 'hasBounces' : null;
}

/** True for a GST document whose month has ended, so that its GST return may have been filed. */
export function mayBeInFiledReturn(voucher: VoucherDraft, today: CalendarDate): boolean {
  return voucher.isGst && voucher.date < getMonthRange(today).from;
}

export function canReturnItems({ voucher, summary, notes }: VoucherDetail): boolean {
  return isBill(voucher) && !summary.isCancelled && getReturnableQtys(voucher, notes).some((qty) => qty > 0);
}
