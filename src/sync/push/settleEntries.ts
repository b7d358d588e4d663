import type { BooksContext } from '../context';
import type { PendingEntry } from '../outbox/entryStore';
import type { Change, RefusalReason } from '../types';

/** The server's answer to one outbox entry. */
export interface EntryResult {
  entry: PendingEntry;
  /** The part of the entry's change that was refused, and the first reason. */
  refusal: { change: Change; reason: RefusalReason } | null;
}

export function createEntryResult(entry: PendingEntry, reason: RefusalReason | null): EntryResult {
  return { entry, refusal: reason && { change: entry.change, reason } };
}

/**
 * Runs `storeResults`, and only then takes the entries out of the queue. A crash in between sends
 * them again, which the server ignores.
 */
export function settleEntries(
  context: BooksContext,
  results: EntryResult[],
  storeResults: () => void | Promise<void>,
): Promise<void> {
  const { replica, outbox, publisher } = context;
  return replica.runExclusive(async () => {
    try {
      await storeResults();
      await outbox.removeEntries(results.filter(({ refusal }) => !refusal).map(({ entry }) => entry));
      for (const { entry, refusal } of results) {
        if (!refusal) continue;
        await outbox.rejectEntry(entry, refusal.change, refusal.reason);
        publisher.publishRejectedChanges();
        publisher.emitEvent({
          type: 'changeRefused',
          rejected: { key: entry.key, savedAt: entry.savedAt, ...refusal },
        });
      }
    } catch (error) {
      replica.markForRepair();
      throw error;
    } finally {
      publisher.publishPendingChanges();
      publisher.increaseRevision();
    }
  });
}
