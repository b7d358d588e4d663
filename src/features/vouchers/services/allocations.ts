import sumBy from 'lodash/sumBy';

import type { Allocation } from '../../../domain';
import { parseTypedPaise } from './paymentFields';

/** A bill that the user has chosen to settle. */
export interface ChosenBill {
  voucherId: string;
  duePaise: number;
  /** Typed text. Blank takes as much of the voucher's total as the bill needs. */
  amount: string;
}

/** Shares `totalPaise` over `bills`: the typed amounts first, then the others in their order. */
export function allocateToBills(totalPaise: number, bills: readonly ChosenBill[]): Allocation[] {
  let unallocatedPaise = Math.max(0, totalPaise - sumBy(bills, (bill) => parseTypedPaise(bill.amount)));
  const allocations = bills.map(({ voucherId, duePaise, amount }) => {
    if (amount.trim() !== '') return { voucherId, amountPaise: parseTypedPaise(amount) };
    const amountPaise = Math.min(duePaise, unallocatedPaise);
    unallocatedPaise -= amountPaise;
    return { voucherId, amountPaise };
  });
  return allocations.filter((allocation) => allocation.amountPaise > 0);
}

/**
 * Returns what each bill will receive, by voucher id: its allocation, and then its share of the
 * rest, which the books match oldest first. `openBills` must start with the oldest.
 */
export function previewSettlement(
  totalPaise: number,
  chosenBills: readonly ChosenBill[],
  openBills: readonly Omit<ChosenBill, 'amount'>[],
): Map<string, number> {
  const allocations = allocateToBills(totalPaise, chosenBills);
  const settled = new Map(allocations.map(({ voucherId, amountPaise }) => [voucherId, amountPaise]));
  let restPaise = totalPaise - sumBy(allocations, 'amountPaise');
  for (const { voucherId, duePaise } of openBills) {
    const allocatedPaise = settled.get(voucherId) ?? 0;
    const matchedPaise = Math.max(0, Math.min(duePaise - allocatedPaise, restPaise));
    settled.set(voucherId, allocatedPaise + matchedPaise);
    restPaise -= matchedPaise;
  }
  return settled;
}
