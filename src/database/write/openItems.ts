import { and, eq, or, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { capAllocation, matchLinkedEntries, type Posting } from '../../domain';
import { allocations, openItems } from '../schema';
import { createAllocationKey } from '../sortKeys';
import { bindParameter, defineDelete, defineInsert, defineStatement, matchColumns } from '../statements';
import type { Database } from '../types';
import type { Batch, StoredVoucher } from './batch';
import { setUnallocatedAmount, type OpenItem } from './oldestFirst';

type StoredAllocation = typeof allocations.$inferSelect;

const voucherIdParameter = sql.placeholder('voucherId');
const isSameItem = matchColumns(openItems.voucherId, openItems.partyId);

const insertItemRow = defineInsert(openItems);
const deleteItemRow = defineDelete(openItems, openItems.voucherId, openItems.partyId);
const insertAllocation = defineInsert(allocations);
const deleteAllocations = defineDelete(allocations, allocations.voucherId);

const selectItem = defineStatement((database) => database.select().from(openItems).where(isSameItem));

const selectItemAndDependents = defineStatement((database) =>
  database
    .select()
    .from(openItems)
    .where(or(isSameItem, matchColumns(openItems.originalVoucherId, openItems.partyId))),
);

const selectAllocations = defineStatement((database) =>
  database
    .select()
    .from(allocations)
    .where(
      and(
        matchColumns(allocations.partyId),
        or(eq(allocations.voucherId, voucherIdParameter), eq(allocations.billId, voucherIdParameter)),
      ),
    ),
);

const updateAllocatable = defineStatement((database) =>
  database
    .update(openItems)
    .set({ allocatablePaise: bindParameter('allocatablePaise') })
    .where(isSameItem),
);

const updateApplied = defineStatement((database) =>
  database
    .update(allocations)
    .set({ appliedPaise: bindParameter('appliedPaise') })
    .where(matchColumns(allocations.sortKey)),
);

/** Returns the items that `originalVoucherId` links connect with `voucherId`, in sequence order. */
function findLinkedItems(database: Database, partyId: string, voucherIds: string[]): OpenItem[] {
  const linkedItems = new Map<string, OpenItem>();
  // Iterating a Set also visits the ids that the loop adds.
  const linkedIds = new Set(voucherIds);
  for (const voucherId of linkedIds) {
    for (const item of selectItemAndDependents(database).all({
      partyId,
      voucherId,
      originalVoucherId: voucherId,
    })) {
      linkedItems.set(item.voucherId, item);
      linkedIds.add(item.voucherId).add(item.originalVoucherId ?? item.voucherId);
    }
  }
  return sortBy([...linkedItems.values()], (item) => item.position);
}

/** Updates `allocatablePaise` of the items linked with `voucherIds`. Returns the ids of those that changed. */
function matchLinkedItems(database: Database, partyId: string, voucherIds: string[]): string[] {
  const linkedItems = findLinkedItems(database, partyId, voucherIds);
  const remainders = matchLinkedEntries(linkedItems);
  const changedItems = linkedItems.filter((item) => remainders.get(item.voucherId) !== item.allocatablePaise);
  for (const item of changedItems) {
    updateAllocatable(database).run({ ...item, allocatablePaise: remainders.get(item.voucherId) });
  }
  return changedItems.map((item) => item.voucherId);
}

function subtractAllocations(item: OpenItem | undefined, applied: StoredAllocation[]): number {
  const allocatablePaise = item?.allocatablePaise ?? 0;
  const appliedPaise = sumBy(applied, (allocation) => allocation.appliedPaise);
  return allocatablePaise - Math.sign(allocatablePaise) * Math.min(appliedPaise, Math.abs(allocatablePaise));
}

function getRemainderBefore(database: Database, voucherId: string, allocation: StoredAllocation): number {
  const key = { voucherId, partyId: allocation.partyId };
  const earlierAllocations = selectAllocations(database)
    .all(key)
    .filter(({ sortKey }) => sortKey < allocation.sortKey);
  return subtractAllocations(selectItem(database).get(key), earlierAllocations);
}

/**
 * Caps the allocations of `voucherIds` again. When one changes, the voucher at its other end is
 * queued too. This ends, because an allocation depends only on earlier ones.
 */
function matchAllocations(batch: Batch, partyId: string, voucherIds: string[]): void {
  const { database } = batch;
  const queuedIds = new Set(voucherIds);
  for (const voucherId of queuedIds) {
    queuedIds.delete(voucherId);
    const item = selectItem(database).get({ voucherId, partyId });
    const itemAllocations = sortBy(selectAllocations(database).all({ voucherId, partyId }), 'sortKey');

    itemAllocations.forEach((allocation, index) => {
      const otherId = allocation.voucherId === voucherId ? allocation.billId : allocation.voucherId;
      const appliedPaise = capAllocation(
        allocation.amountPaise,
        subtractAllocations(item, itemAllocations.slice(0, index)),
        getRemainderBefore(database, otherId, allocation),
      );
      if (appliedPaise === allocation.appliedPaise) return;
      allocation.appliedPaise = appliedPaise;
      updateApplied(database).run(allocation);
      queuedIds.add(otherId);
    });
    if (item) setUnallocatedAmount(batch, item, subtractAllocations(item, itemAllocations));
  }
}

function matchExplicitly(batch: Batch, { voucher }: StoredVoucher, partyId: string): void {
  const linkedIds = [voucher.id, voucher.originalVoucherId ?? voucher.id];
  const changedIds = matchLinkedItems(batch.database, partyId, linkedIds);
  const billIds = voucher.allocations.map((allocation) => allocation.voucherId);
  matchAllocations(batch, partyId, [voucher.id, ...changedIds, ...billIds]);
}

/** `partyPostings` has one posting for each party of the voucher. */
export function insertOpenItems(batch: Batch, stored: StoredVoucher, partyPostings: Posting[]): void {
  const { id: voucherId, type, originalVoucherId, date, dueDate } = stored.voucher;
  partyPostings.forEach(({ accountId: partyId, debitPaise, creditPaise }, postingIndex) => {
    insertItemRow(batch.database, {
      voucherId,
      partyId,
      type,
      originalVoucherId,
      position: stored.position,
      sortKey: stored.sortKey,
      date,
      dueDate,
      debitPaise,
      creditPaise,
      allocatablePaise: 0,
      unallocatedPaise: 0,
      side: 0,
      remainingPaise: 0,
    });
    // Only receipts and payments have allocations, and they have one party.
    if (postingIndex === 0) {
      stored.voucher.allocations.forEach(({ voucherId: billId, amountPaise }, index) => {
        const sortKey = createAllocationKey(stored.position, index);
        insertAllocation(batch.database, {
          sortKey,
          voucherId,
          billId,
          partyId,
          amountPaise,
          appliedPaise: 0,
        });
      });
    }
    matchExplicitly(batch, stored, partyId);
  });
}

export function deleteOpenItems(batch: Batch, stored: StoredVoucher, partyPostings: Posting[]): void {
  for (const { accountId: partyId } of partyPostings) {
    const key = { voucherId: stored.voucher.id, partyId };
    const item = selectItem(batch.database).get(key);
    if (item) setUnallocatedAmount(batch, item, 0);
    deleteItemRow(batch.database, key);
    deleteAllocations(batch.database, key);
    matchExplicitly(batch, stored, partyId);
  }
}
