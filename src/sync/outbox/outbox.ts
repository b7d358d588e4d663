import sortBy from 'lodash/sortBy';

import type { RecordKey } from '../../database/rows';
import type { Voucher } from '../../domain';
import type { KeyValueStorage } from '../../services/storage';
import { createScopedStorage } from '../storage';
import type { Change, RefusalReason } from '../types';
import { formatRecordKey, getRecordKey, getRecords, getVouchers } from './changes';
import { loadEntryStore, type OutboxEntry, type PendingEntry, type RejectedEntry } from './entryStore';

export const OUTBOX_SCOPE = 'outbox';

/**
 * The changes that the server has not accepted, indexed in memory so that a save costs the same
 * with any number of them. Memory changes only after storage has. The caller serialises its writes.
 */
export interface Outbox {
  /** Pending entries by key, oldest first. */
  readonly pending: ReadonlyMap<string, PendingEntry>;
  /** The pending entries that upload or remove an attachment. */
  readonly pendingAttachments: ReadonlyMap<string, PendingEntry>;
  readonly rejected: ReadonlyMap<string, RejectedEntry>;
  findPendingVoucher(voucherId: string): Voucher | null;
  /** Returns the number of pending entries that write the record. */
  countPendingEdits(key: RecordKey): number;

  addChange(change: Change, savedAt: number): Promise<void>;
  /** Replaces the change of `entry` with `refusedChange`, the part of it that the server refused. */
  rejectEntry(entry: OutboxEntry, refusedChange: Change, reason: RefusalReason): Promise<RejectedEntry>;
  /** Returns a rejected entry to its original position in the queue. */
  requeueEntry(entry: RejectedEntry): Promise<void>;
  removeEntries(entries: readonly OutboxEntry[]): Promise<void>;
}

export async function loadOutbox(booksStorage: KeyValueStorage): Promise<Outbox> {
  const pending = new Map<string, PendingEntry>();
  const pendingAttachments = new Map<string, PendingEntry>();
  const rejected = new Map<string, RejectedEntry>();
  const vouchersById = new Map<string, Voucher>();
  const editCountsByPath = new Map<string, number>();
  const store = await loadEntryStore(createScopedStorage(booksStorage, OUTBOX_SCOPE), addToIndexes);

  function addToEditCounts(change: Change, increment: number) {
    for (const path of getRecords(change).map(getRecordKey).map(formatRecordKey)) {
      const editCount = (editCountsByPath.get(path) ?? 0) + increment;
      if (editCount > 0) editCountsByPath.set(path, editCount);
      else editCountsByPath.delete(path);
    }
  }

  function addToIndexes(entry: OutboxEntry) {
    if (entry.status === 'rejected') {
      rejected.set(entry.key, entry);
      return;
    }
    pending.set(entry.key, entry);
    if (entry.change.kind === 'attachment' || entry.change.kind === 'attachmentRemoval')
      pendingAttachments.set(entry.key, entry);
    getVouchers(entry.change).forEach((voucher) => vouchersById.set(voucher.id, voucher));
    addToEditCounts(entry.change, 1);
  }

  function removeFromIndexes(key: string) {
    rejected.delete(key);
    const entry = pending.get(key);
    if (!entry) return;
    pending.delete(key);
    pendingAttachments.delete(key);
    getVouchers(entry.change).forEach((voucher) => vouchersById.delete(voucher.id));
    addToEditCounts(entry.change, -1);
  }

  function listPendingAdjustmentIds(): string[] {
    return [...vouchersById.values()].filter(({ type }) => type === 'adjustment').map(({ id }) => id);
  }

  async function writeEntry(entry: OutboxEntry) {
    await store.writeEntry(entry);
    removeFromIndexes(entry.key);
    addToIndexes(entry);
  }

  return {
    pending,
    pendingAttachments,
    rejected,
    findPendingVoucher: (voucherId) => vouchersById.get(voucherId) ?? null,
    countPendingEdits: (key) => editCountsByPath.get(formatRecordKey(key)) ?? 0,

    addChange: (change, savedAt) =>
      writeEntry({ key: store.createKey(), status: 'pending', change, savedAt }),
    async rejectEntry({ key, savedAt }, refusedChange, reason) {
      const entry: RejectedEntry = { key, status: 'rejected', change: refusedChange, savedAt, reason };
      if (reason === 'openingChanged') entry.laterAdjustmentIds = listPendingAdjustmentIds();
      await writeEntry(entry);
      return entry;
    },
    async requeueEntry({ key, change, savedAt }) {
      await writeEntry({ key, status: 'pending', change, savedAt });
      const sortedEntries = sortBy([...pending.values()], (entry) => entry.key);
      pending.clear();
      sortedEntries.forEach((entry) => pending.set(entry.key, entry));
    },
    async removeEntries(removedEntries) {
      const keys = removedEntries.map((entry) => entry.key);
      await store.removeEntries(keys);
      keys.forEach(removeFromIndexes);
    },
  };
}
