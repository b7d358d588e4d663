import { mixed, string } from 'yup';

import type { OpeningBalance } from '../../../database/queries/openingBalances';
import {
  amountRule,
  createOpeningBalance,
  formatDecimal,
  isDateLocked,
  linkOpening,
  negate,
  parsePaise,
  SCALE,
  type CalendarDate,
  type PartySnapshot,
  type VoucherDraft,
} from '../../../domain';
import { i18n } from '../../../i18n';
import type { Books } from '../../../sync/types';
import type { Side } from './balances';

/** The rules that the party form and the account form share. */
export const openingBalanceRules = {
  openingAmount: amountRule,
  openingSide: mixed<Side>().defined(),
  openingDate: string().nullable().defined(),
};

export interface OpeningBalanceValues {
  openingAmount: string;
  openingSide: Side;
  /** Null once an opening balance is posted, because its date is then fixed. */
  openingDate: CalendarDate | null;
}

export function toOpeningBalanceValues(
  existing: OpeningBalance | null,
  defaultSide: Side,
  today: CalendarDate,
): OpeningBalanceValues {
  if (!existing || existing.signedPaise === 0) {
    return { openingAmount: '', openingSide: defaultSide, openingDate: existing ? null : today };
  }
  return {
    openingAmount: formatDecimal(Math.abs(existing.signedPaise), SCALE.paise),
    openingSide: existing.signedPaise > 0 ? 'debit' : 'credit',
    openingDate: null,
  };
}

interface OpeningBalanceChange {
  voucherId: string;
  target: { party: PartySnapshot } | { accountId: string };
  existing: OpeningBalance | null;
  /** The values that the form opened with. `existing` may have changed since, through a sync. */
  defaultValues: OpeningBalanceValues;
  values: OpeningBalanceValues;
}

function parseSignedPaise({ openingAmount, openingSide }: OpeningBalanceValues): number {
  const amountPaise = parsePaise(openingAmount);
  return openingSide === 'debit' ? amountPaise : negate(amountPaise);
}

/** Posted vouchers are never edited, so a changed opening balance posts the difference. */
export function createOpeningVouchers(
  books: Books,
  { voucherId, target, existing, defaultValues, values }: OpeningBalanceChange,
): VoucherDraft[] {
  const signedPaise = parseSignedPaise(values);
  const differencePaise = signedPaise - (existing?.signedPaise ?? 0);
  if (differencePaise === 0 || signedPaise === parseSignedPaise(defaultValues)) return [];

  const { booksLockedThrough } = books.store.getState().business;
  const isLocked = existing !== null && isDateLocked(existing.date, booksLockedThrough);
  const date = values.openingDate ?? (existing && !isLocked ? existing.date : books.getToday());
  const context = books.createVoucherContext({ id: voucherId, date });
  const note = existing ? i18n.t('vouchers.opening.correction') : '';
  const opening = { ...createOpeningBalance(context, target, differencePaise), note };
  return [linkOpening(opening, existing?.lastVoucherId)];
}
