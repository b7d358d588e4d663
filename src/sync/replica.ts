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
  iteratePendingRecordKeys,
  listPendingAttachmentIds,
  listPendingRemovalIds,
  listPendingVoucherIds,
  removePendingAttachments,
  removePendingVouchers,
  type Database,
  type RecordKey,
  type WriteSteps,
} from '../database';
import { hasPermission, redactForStaff, type Role, type Voucher } from '../domain';
import type { DatabaseConnection } from '../services/databases';
import { createCheckpointer } from './checkpoints';
import { getRecords, getRemovalIds, getUploadIds, getVouchers } from './outbox/changes';
import type { Outbox } from './outbox/outbox';
import { createMutex } from './runtime/mutex';
import type { Scheduler } from '../services/scheduler';
import { createSliceTimer } from './runtime/slices';
import { runTransaction } from './transactions';
import type { Change } from './types';

/** Returns the copies of `vouchers` that a device of `role` stores. */
export function redactForRole(role: Role, vouchers: Voucher[]): Voucher[] {
  if (hasPermission(role, 'viewBooks')) return vouchers;
  return vouchers.flatMap((voucher) => redactForStaff(voucher) ?? []);
}

/** Keeps the pending rows of the SQLite database equal to the pending entries of the outbox. */
export interface Replica {
  /** Every write to the outbox or the database runs here. Rejects once the replica is closed. */
  runExclusive<Result>(task: () => Result | Promise<Result>): Promise<Result>;
  /** The connection for a write of a few rows. */
  readonly writer: Database;
  /** Runs a write of any length in one transaction, without blocking the UI. */
  runTransaction<Result>(write: (writer: Database) => WriteSteps<Result>): Promise<Result>;
  /** Applies a pending change in one transaction. Returns the ids of the items that became low. */
  applyChange(change: Change, savedAt: number): Promise<string[]>;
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

  async function applyChange(change: Change, savedAt: number): Promise<string[]> {
    if (change.kind === 'profile') return [];
    return runTransaction(connection, scheduler, function* (writer) {
      if (change.kind === 'attachment') {
        const { attachmentId: id, voucherId, mimeType, sizeBytes } = change.upload;
        const attachment = { id, voucherId, mimeType, sizeBytes, createdBy: userId, createdAt: savedAt };
        applyPendingAttachment(writer, attachment);
        return [];
      }
      if (change.kind === 'attachmentRemoval') {
        applyPendingRemoval(writer, change.attachmentId);
        return [];
      }
      yield* applyPendingRecords(writer, getRecords(change));
      const { lowStockItemIds } = yield* applyVouchers(writer, redactForRole(role, getVouchers(change)));
      return lowStockItemIds;
    });
  }

  function* findOrphanedRecordKeys(writer: Database): WriteSteps<RecordKey[]> {
    const keys = [];
    for (const key of iteratePendingRecordKeys(writer)) {
      if (outbox.countPendingEdits(key) === 0) keys.push(key);
      yield;
    }
    return keys;
  }

  function removeOrphanedRows(pendingVoucherIds: string[]): Promise<void> {
    const attachmentChanges = [...outbox.pendingAttachments.values()].map((entry) => entry.change);
    const voucherIds = pendingVoucherIds.filter((id) => !outbox.findPendingVoucher(id));
    const attachmentIds = difference(
      listPendingAttachmentIds(database),
      attachmentChanges.flatMap(getUploadIds),
    );
    const removalIds = difference(listPendingRemovalIds(database), attachmentChanges.flatMap(getRemovalIds));
    return runTransaction(connection, scheduler, function* (writer) {
      yield* removePendingVouchers(writer, voucherIds);
      yield* discardPendingRecords(writer, yield* findOrphanedRecordKeys(writer));
      removePendingAttachments(writer, attachmentIds);
      discardPendingRemovals(writer, removalIds);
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
    const timer = createSliceTimer(scheduler);
    const pendingVoucherIds = listPendingVoucherIds(database);
    await removeOrphanedRows(pendingVoucherIds);
    const appliedVoucherIds = new Set(pendingVoucherIds);
    for (const { change, savedAt } of outbox.pending.values()) {
      const unappliedPart = findUnappliedPart(change, appliedVoucherIds);
      if (unappliedPart) await applyChange(unappliedPart, savedAt);
      if (timer.isSliceUsed()) await timer.endSlice();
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
    writer: connection.writer,
    runTransaction: (write) => runTransaction(connection, scheduler, write),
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
