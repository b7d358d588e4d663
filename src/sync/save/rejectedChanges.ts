import type { BooksContext } from '../context';

// Every function of this module runs inside `Replica.runExclusive`.

export async function retryRejectedChange(context: BooksContext, key: string): Promise<void> {
  const { outbox, replica, publisher, profileCache } = context;
  const entry = outbox.rejected.get(key);
  if (!entry) return;
  await outbox.requeueEntry(entry);
  replica.markForRepair();
  await replica.repairIfNeeded();
  publisher.publishRejectedChanges();
  publisher.publishPendingChanges();
  publisher.publishProfile(profileCache.getProfile());
}

export async function discardRejectedChange(context: BooksContext, key: string): Promise<void> {
  const { outbox, publisher, files } = context;
  const entry = outbox.rejected.get(key);
  if (!entry) return;
  if (entry.change.kind === 'attachment') await files.deleteDocument(entry.change.upload.fileName);
  await outbox.removeEntries([entry]);
  publisher.publishRejectedChanges();
}

/** Removes the rejected copies of vouchers that were saved again, or that the owner has posted. */
export async function removeSupersededRejections(context: BooksContext, voucherIds: string[]): Promise<void> {
  const entries = [...context.outbox.rejected.values()].filter(
    ({ change }) => change.kind === 'voucher' && voucherIds.includes(change.voucher.id),
  );
  if (entries.length === 0) return;
  await context.outbox.removeEntries(entries);
  context.publisher.publishRejectedChanges();
}
