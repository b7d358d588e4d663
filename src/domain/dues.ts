import type { CalendarDate } from './dates';
import { isNote } from './voucher/returns';
import type { VoucherType } from './voucher/types';

export type PayStatus = 'unpaid' | 'partial' | 'paid';

/** One voucher's postings to one party. */
export interface PartyEntry {
  voucherId: string;
  type: VoucherType;
  originalVoucherId: string | null;
  debitPaise: number;
  creditPaise: number;
}

function matchDebitWithCredit(debitEntry: PartyEntry, creditEntry: PartyEntry): void {
  const matchedPaise = Math.min(debitEntry.debitPaise, creditEntry.creditPaise);
  debitEntry.debitPaise -= matchedPaise;
  creditEntry.creditPaise -= matchedPaise;
}

export function isBounce(voucher: Pick<PartyEntry, 'type' | 'originalVoucherId'>): boolean {
  return (voucher.type === 'payment' || voucher.type === 'receipt') && voucher.originalVoucherId !== null;
}

/**
 * Matches one party's `entries`, given in sequence order, with the vouchers that they name:
 * reversals, then bounces, then each voucher's own payments, then notes.
 * Returns the signed remainder by voucher id. A debit is positive.
 */
export function matchLinkedEntries(entries: readonly PartyEntry[]): Map<string, number> {
  const remainders = new Map(entries.map((entry) => [entry.voucherId, { ...entry }]));

  const matchWithOriginals = (isIncluded: (entry: PartyEntry) => boolean) => {
    for (const entry of remainders.values()) {
      const original = remainders.get(entry.originalVoucherId ?? '');
      if (!original || !isIncluded(entry)) continue;
      matchDebitWithCredit(original, entry);
      matchDebitWithCredit(entry, original);
    }
  };

  matchWithOriginals((entry) => entry.type === 'reversal');
  matchWithOriginals(isBounce);
  for (const entry of remainders.values()) matchDebitWithCredit(entry, entry);
  matchWithOriginals(isNote);

  return new Map([...remainders].map(([id, entry]) => [id, entry.debitPaise - entry.creditPaise]));
}

/** Returns how much of `amountPaise` applies between two signed remainders. They must have opposite signs. */
export function capAllocation(amountPaise: number, sourcePaise: number, billPaise: number): number {
  if (Math.sign(sourcePaise) === Math.sign(billPaise)) return 0;
  return Math.min(amountPaise, Math.abs(sourcePaise), Math.abs(billPaise));
}

export function getPayStatus(totalPaise: number, remainingPaise: number): PayStatus {
  if (remainingPaise === 0) return 'paid';
  return remainingPaise < totalPaise ? 'partial' : 'unpaid';
}

export function isDue({ payStatus }: { payStatus: PayStatus | null }): boolean {
  return payStatus === 'unpaid' || payStatus === 'partial';
}

export function isOverdue(
  bill: { dueDate: CalendarDate | null; payStatus: PayStatus | null },
  today: CalendarDate,
): boolean {
  return isDue(bill) && bill.dueDate !== null && bill.dueDate < today;
}
