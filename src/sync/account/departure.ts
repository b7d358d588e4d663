import chunk from 'lodash/chunk';

import { LIMITS } from '../../domain';
import type { SyncDependencies } from '../books';
import { deleteBooksFiles } from '../booksFiles';
import { loadClock } from '../clock';
import { getVouchers } from '../outbox/changes';
import type { OutboxEntry } from '../outbox/entryStore';
import { loadOutbox, OUTBOX_SCOPE, type Outbox } from '../outbox/outbox';
import { sendVouchers } from '../push/sendVouchers';
import { deleteReplicaFile } from '../replicaFile';
import { createMutex } from '../runtime/mutex';
import { createWorker } from '../runtime/worker';
import { getBooksStorage, getDeviceStorage, getFeatureStorage, removeKeys, type BooksId } from '../storage';
import { logDeviceError } from '../transport';

export interface Departure {
  /** Resolves when the attempt ends, whether or not it succeeded. */
  syncNow(): Promise<void>;
  /** Resolves when the outbox is no longer written, so that the books can be opened again. */
  stop(): Promise<void>;
}

/**
 * Handles a business that the user was removed from: deletes the replica, and pushes the pending
 * vouchers so that they reach the owner. A voucher that the server refuses stays in the outbox as
 * rejected, and is listed if the user is invited again. Everything else is deleted.
 */
export function startDeparture(
  dependencies: SyncDependencies,
  booksId: BooksId,
  onComplete: () => void,
): Departure {
  const { backend, storage, databases, files, scheduler } = dependencies;
  const booksStorage = getBooksStorage(storage, booksId);
  const transport = backend.createTransport({ ...booksId, role: 'staff' });
  const mutex = createMutex();
  let isStopped = false;

  function writeUnlessStopped<Result>(write: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (isStopped) throw new Error(`The departure from businessId "${booksId.businessId}" was stopped`);
      return write();
    });
  }

  async function deleteAllButVouchers(): Promise<Outbox> {
    await deleteReplicaFile(databases, booksId);
    await deleteBooksFiles(files, getFeatureStorage(storage, booksId));
    const keys = await booksStorage.getAllKeys();
    await removeKeys(
      booksStorage,
      keys.filter((key) => !key.startsWith(`${OUTBOX_SCOPE}/`)),
    );

    const outbox = await loadOutbox(booksStorage);
    const isDisposable = (entry: OutboxEntry) =>
      entry.change.kind !== 'voucher' || (entry.status === 'rejected' && entry.reason === 'awaitingOwner');
    await outbox.removeEntries(
      [...outbox.pending.values(), ...outbox.rejected.values()].filter(isDisposable),
    );
    return outbox;
  }

  async function runStep(): Promise<boolean> {
    const outbox = await writeUnlessStopped(deleteAllButVouchers);
    const clock = await loadClock(getDeviceStorage(storage), scheduler);
    for (const entries of chunk([...outbox.pending.values()], LIMITS.maxVouchersPerCall)) {
      const results = await sendVouchers(
        { transport, clock },
        entries.flatMap(({ change }) => getVouchers(change)),
      );
      await writeUnlessStopped(async () => {
        for (const [index, entry] of entries.entries()) {
          const refusal = results[index]?.refusal;
          if (refusal && refusal !== 'awaitingOwner') await outbox.rejectEntry(entry, entry.change, refusal);
          else await outbox.removeEntries([entry]);
        }
      });
    }
    onComplete();
    return false;
  }

  const worker = createWorker({
    scheduler,
    runStep,
    onFailure: (error) => logDeviceError(dependencies, error),
  });
  worker.notify();

  return {
    syncNow: worker.runNow,
    stop() {
      isStopped = true;
      worker.stop();
      transport.close();
      return mutex.runExclusive(() => undefined);
    },
  };
}
