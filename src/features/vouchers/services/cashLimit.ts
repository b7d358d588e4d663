import { getPartyCashTotal } from '../../../database/queries/cashReceipts';
import type { Database } from '../../../database/types';
import { MONEY_IN_TYPES, MONEY_OUT_TYPES, type CalendarDate } from '../../../domain';
import type { MoneyType } from './moneyForm';

/** The Income-tax Act prohibits receiving ₹2,00,000 or more in cash from one person in a day. */
const CASH_LIMIT_PAISE = 20_000_000;

export interface CashEntry {
  direction: MoneyType;
  /** Null for a walk-in, whose other cash cannot be identified. */
  partyId: string | null;
  date: CalendarDate;
  cashPaise: number;
}

/** True when `cashPaise` and the party's other cash of `date`, in the same direction, reach the limit. */
export function reachesCashLimit(
  database: Database,
  { direction, partyId, date, cashPaise }: CashEntry,
): boolean {
  if (cashPaise === 0) return false;
  const types = direction === 'receipt' ? MONEY_IN_TYPES : MONEY_OUT_TYPES;
  const earlierPaise = partyId === null ? 0 : getPartyCashTotal(database, partyId, date, types);
  return earlierPaise + cashPaise >= CASH_LIMIT_PAISE;
}
