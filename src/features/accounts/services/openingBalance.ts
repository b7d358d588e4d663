import { mixed, string } from 'yup';

import type { OpeningBalance } from '../../../database/queries/openingBalances';
import {
  amountRule,
  createOpeningBalance,
  formatDecimal,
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
  openingDate: string().defined(),
};

export interface OpeningBalanceValues {
  openingAmount: string;
  openingSide: Side;
  openingDate: CalendarDate;
}

export function toOpeningBalanceValues(
  existing: OpeningBalance | null,
  defaultSide: Side,
  today: CalendarDate,
): OpeningBalanceValues {
  if (!existing || existing.signedPaise === 0) {
    return { openingAmount: '', openingSide: defaultSide, openingDate: existing?.date ?? today };
  }
  return {
    openingAmount: formatDecimal(Math.abs(existing.signedPaise), SCALE.paise),
    openingSide: existing.signedPaise > 0 ? 'debit' : 'credit',
    openingDate: existing.date,
  };
}

interface OpeningBalanceChange {
  voucherId: string;
  target: { party: PartySnapshot } | { accountId: string };
  existing: OpeningBalance | null;
  values: OpeningBalanceValues;
}

/** Posted vouchers are never edited, so a changed opening balance posts the difference. */
export function createOpeningVouchers(
  books: Pick<Books, 'createVoucherContext'>,
  { voucherId, target, existing, values }: OpeningBalanceChange,
): VoucherDraft[] {
  const amountPaise = parsePaise(values.openingAmount);
  const signedPaise = values.openingSide === 'debit' ? amountPaise : negate(amountPaise);
  const differencePaise = signedPaise - (existing?.signedPaise ?? 0);
  if (differencePaise === 0) return [];

  const context = books.createVoucherContext({ id: voucherId, date: values.openingDate });
  const note = existing ? i18n.t('vouchers.opening.correction') : '';
  return [{ ...createOpeningBalance(context, target, differencePaise), note }];
}
