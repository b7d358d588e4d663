import type { NetworkMonitor } from '../services/network';
import type { BooksContext } from './context';
import { writeProgress } from './pull/progress';
import { OVERLAP_MS } from './pull/pullDocuments';
import { createPuller } from './pull/puller';
import { pingServer } from './push/isolateFailures';
import { hasChangesToPush, pushNextBatch } from './push/pushChanges';
import { pushNextAttachment } from './push/pushAttachments';
import { createWorker } from './runtime/worker';
import { isUnreachableError, logDeviceError, type Unsubscribe } from './transport';

export interface SyncEngine {
  /** Announces a new outbox entry. */
  notifyChange(): void;
  syncNow(): Promise<void>;
  stop(): void;
}

/**
 * Pushes and pulls while the device has a network. Both run in one sequence of short steps, so a
 * pulled page never races a push result, and a new bill waits for one page at most.
 */
export function startSyncEngine(
  context: BooksContext,
  network: NetworkMonitor,
  batchSize?: number,
): SyncEngine {
  const { outbox, replica, publisher, transport, scheduler, clock } = context;
  const puller = createPuller(context);
  let isConnected = true;
  let needsPing = true;
  let hasSyncedSinceIdle = false;
  let stopWatching: Unsubscribe | null = null;
  let cancelOverlapTimer: (() => void) | null = null;

  const attachmentWorker = createWorker({
    scheduler,
    runStep: async () => isConnected && !needsPing && pushNextAttachment(context),
    onFailure: (error) => logDeviceError(context, error),
  });

  const syncWorker = createWorker({
    scheduler,
    runStep,
    onFailure(error) {
      logDeviceError(context, error);
      needsPing = true;
      if (isUnreachableError(error)) publisher.publishStatus({ isOnline: false });
    },
    onIdle() {
      puller.flushRevision();
      publisher.publishStatus({ isSyncing: false });
    },
  });

  function unwatchChanges() {
    stopWatching?.();
    stopWatching = null;
  }

  function watchChanges() {
    stopWatching = transport.watchChanges(puller.collections, {
      onChange(notice) {
        puller.recordNotice(notice);
        syncWorker.notify();
      },
      onDisconnect() {
        needsPing = true;
        syncWorker.notify();
      },
      onError() {
        unwatchChanges();
        syncWorker.scheduleRetry();
      },
    });
  }

  async function checkConnection() {
    await pingServer(context);
    if (!isConnected) return;
    needsPing = false;
    publisher.publishStatus({ isOnline: true });
  }

  async function recordSuccess() {
    hasSyncedSinceIdle = false;
    const lastSyncedAt = clock.getNow();
    await replica.runExclusive(() => writeProgress(replica.writer, 'lastSyncedAt', lastSyncedAt));
    publisher.publishStatus({ lastSyncedAt });
    if (cancelOverlapTimer || !puller.hasUnreadOverlap()) return;
    cancelOverlapTimer = scheduler.setTimer(() => {
      cancelOverlapTimer = null;
      void syncNow();
    }, OVERLAP_MS);
  }

  function selectNetworkStep(): (() => Promise<void>) | null {
    if (!isConnected) return null;
    if (needsPing) return checkConnection;
    if (hasChangesToPush(outbox)) return () => pushNextBatch(context, batchSize);
    if (!stopWatching) return async () => watchChanges();
    return puller.hasWork() ? puller.pullNextPage : null;
  }

  async function runStep(): Promise<boolean> {
    if (replica.needsRepair()) await replica.runExclusive(replica.repairIfNeeded);
    const networkStep = selectNetworkStep();
    if (networkStep) {
      publisher.publishStatus({ isSyncing: true });
      await networkStep();
      hasSyncedSinceIdle = true;
      attachmentWorker.notify();
    } else if (replica.needsRepair()) {
      syncWorker.scheduleRetry();
      return false;
    } else if (hasSyncedSinceIdle && isConnected) {
      await recordSuccess();
    } else {
      return false;
    }
    return true;
  }

  async function syncNow() {
    needsPing = true;
    puller.markAllStale();
    await syncWorker.runNow();
    await attachmentWorker.runNow();
  }

  const stopMonitoring = network.subscribe((hasNetwork) => {
    const hasReconnected = hasNetwork && !isConnected;
    isConnected = hasNetwork;
    if (hasReconnected) void syncNow();
    if (hasNetwork) return;
    unwatchChanges();
    publisher.publishStatus({ isOnline: false });
  });
  syncWorker.notify();

  return {
    notifyChange() {
      // While the server is reachable, a backoff that another failure caused must not delay a bill.
      if (publisher.store.getState().status.isOnline) void syncWorker.runNow();
      else syncWorker.notify();
      attachmentWorker.notify();
    },
    syncNow,
    stop() {
      stopMonitoring();
      unwatchChanges();
      cancelOverlapTimer?.();
      syncWorker.stop();
      attachmentWorker.stop();
      isConnected = false;
    },
  };
}
