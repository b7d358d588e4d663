import difference from 'lodash/difference';

import {
  applyPendingAttachment,
  applyPendingRecords,
  applyPendingRemoval,
  applyVouchers,
  discardPendingRecords,
  discardPendingRemovals,
  getAttachment,
  getRecord,
  isAttachmentRemoved,
  listPendingAttachmentIds,
  listPendingRecordKeys,
  listPendingRemovalIds,
  listPendingVoucherIds,
  removePendingAttachments,
  removePendingVouchers,
} from '../database';
import { hasPermission, redactForStaff, type Role, type Voucher } from '../domain';
import type { DatabaseConnection } from '../services/databases';
import { createCheckpointer } from './checkpoints';
import { getRecords, getRemovalIds, getUploadIds, getVouchers } from './outbox/changes';
import type { Outbox } from './outbox/outbox';
import { createMutex } from './runtime/mutex';
import { yieldToEventLoop, type Scheduler } from './runtime/scheduler';
import type { Change } from './types';

const MAX_SLICE_MS = 15;

/** Returns the copies of `vouchers` that a device of `role` stores. */
export function redactForRole(role: Role, vouchers: Voucher[]): Voucher[] {
  if (hasPermission(role, 'viewBooks')) return vouchers;
  return vouchers.flatMap((voucher) => redactForStaff(voucher) ?? []);
}

/** Keeps the pending rows of the SQLite database equal to the pending entries of the outbox. */
export interface Replica {
  /** Every write to the outbox or the database runs here. Rejects once the replica is closed. */
  runExclusive<Result>(task: () => Result | Promise<Result>): Promise<Result>;
  /** Applies a pending change in one transaction. Returns the ids of the items that became low. */
  applyChange(change: Change, savedAt: number): string[];
  /** True from a failed write until a repair succeeds. */
  needsRepair(): boolean;
  markForRepair(): void;
  /**
   * Removes pending rows that have no pending entry, and applies the entries that the database lacks.
   * It never rejects: billing and pushing continue from the outbox while the database cannot be written.
   */
  repairIfNeeded(): Promise<void>;
  /** Waits for the tasks that are already queued. */
  close(): Promise<void>;
}

interface ReplicaOptions {
  userId: string;
  role: Role;
  connection: DatabaseConnection;
  outbox: Outbox;
  scheduler: Scheduler;
  onRepaired(): void;
  logError(error: unknown): void;
}

export function createReplica(options: ReplicaOptions): Replica {
  const { userId, role, connection, outbox, scheduler, onRepaired, logError } = options;
  const { database } = connection;
  const mutex = createMutex();
  const checkpointIfDue = createCheckpointer(connection, scheduler);
  let isClosed = false;
  let needsRepair = true;

  function applyChange(change: Change, savedAt: number): string[] {
    if (change.kind === 'profile') return [];
    return database.transaction(() => {
      if (change.kind === 'attachment') {
        const { attachmentId: id, voucherId, mimeType, sizeBytes } = change.upload;
        const attachment = { id, voucherId, mimeType, sizeBytes, createdBy: userId, createdAt: savedAt };
        applyPendingAttachment(database, attachment);
        return [];
      }
      if (change.kind === 'attachmentRemoval') {
        applyPendingRemoval(database, change.attachmentId);
        return [];
      }
      applyPendingRecords(database, getRecords(change));
      return applyVouchers(database, redactForRole(role, getVouchers(change))).lowStockItemIds;
    });
  }

  function removeOrphanedRows(pendingVoucherIds: string[]) {
    const attachmentChanges = [...outbox.pendingAttachments.values()].map((entry) => entry.change);
    const voucherIds = pendingVoucherIds.filter((id) => !outbox.findPendingVoucher(id));
    const recordKeys = listPendingRecordKeys(database).filter((key) => outbox.countPendingEdits(key) === 0);
    const attachmentIds = difference(
      listPendingAttachmentIds(database),
      attachmentChanges.flatMap(getUploadIds),
    );
    const removalIds = difference(listPendingRemovalIds(database), attachmentChanges.flatMap(getRemovalIds));
    database.transaction(() => {
      removePendingVouchers(database, voucherIds);
      discardPendingRecords(database, recordKeys);
      removePendingAttachments(database, attachmentIds);
      discardPendingRemovals(database, removalIds);
    });
  }

  /** Returns the part of `change` that the database lacks, or null when it lacks nothing. */
  function findUnappliedPart(change: Change, appliedVoucherIds: Set<string>): Change | null {
    if (change.kind === 'attachment')
      return getAttachment(database, change.upload.attachmentId) ? null : change;
    if (change.kind === 'attachmentRemoval')
      return isAttachmentRemoved(database, change.attachmentId) ? null : change;
    const vouchers = getVouchers(change).filter((voucher) => !appliedVoucherIds.has(voucher.id));
    const records = getRecords(change).filter(
      ({ collection, record }) =>
        (getRecord(database, collection, record.id)?.updatedAt ?? -1) < record.updatedAt,
    );
    return vouchers.length + records.length > 0 ? { kind: 'records', records, vouchers } : null;
  }

  async function repair() {
    let sliceStart = scheduler.getTime();
    const pendingVoucherIds = listPendingVoucherIds(database);
    removeOrphanedRows(pendingVoucherIds);
    const appliedVoucherIds = new Set(pendingVoucherIds);
    for (const { change, savedAt } of outbox.pending.values()) {
      const unappliedPart = findUnappliedPart(change, appliedVoucherIds);
      if (unappliedPart) applyChange(unappliedPart, savedAt);
      if (scheduler.getTime() - sliceStart > MAX_SLICE_MS) {
        await yieldToEventLoop(scheduler);
        sliceStart = scheduler.getTime();
      }
    }
    needsRepair = false;
  }

  return {
    runExclusive(task) {
      if (isClosed) return Promise.reject(new Error('The books are closed'));
      const result = mutex.runExclusive(task);
      // The next task waits for the checkpoint, and this one does not.
      mutex.runExclusive(checkpointIfDue).catch(logError);
      return result;
    },
    applyChange,
    needsRepair: () => needsRepair,
    markForRepair() {
      needsRepair = true;
    },
    async repairIfNeeded() {
      if (needsRepair) await repair().then(onRepaired, logError);
    },
    close() {
      isClosed = true;
      return mutex.runExclusive(() => undefined);
    },
  };
}
