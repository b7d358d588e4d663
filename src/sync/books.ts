import once from 'lodash/once';

import type { Database } from '../database/types';
import { createBusinessSnapshot, type Role } from '../domain';
import type { DatabaseConnection, DatabaseProvider } from '../services/databases';
import type { FileStore } from '../services/files';
import type { NetworkMonitor } from '../services/network';
import type { KeyValueStorage } from '../services/storage';
import { createBooksPublisher } from './booksState';
import { loadClock } from './clock';
import type { BooksContext } from './context';
import { startSyncEngine } from './engine';
import { waitForFinalNumber } from './finalNumbers';
import { loadOutbox } from './outbox/outbox';
import { loadProfileCache } from './profileCache';
import { loadProvisionalNumbers } from './provisionalNumbers';
import { readProgress, writeProgress } from './pull/progress';
import { createReplica } from './replica';
import { openReplicaFile } from './replicaFile';
import type { Scheduler } from '../services/scheduler';
import { discardRejectedChange, retryRejectedChange } from './save/rejectedChanges';
import {
  removeAttachment,
  reserveEstimateNumber,
  saveAttachment,
  saveProfile,
  saveRecords,
  saveVoucher,
} from './save/saveChanges';
import { getBooksStorage, getDeviceStorage, getFeatureStorage } from './storage';
import type { Backend } from './transport';
import type { Books, SessionUser } from './types';

export interface SyncDependencies {
  backend: Backend;
  storage: KeyValueStorage;
  databases: DatabaseProvider;
  network: NetworkMonitor;
  files: FileStore;
  scheduler: Scheduler;
  createId(): string;
  /** Receives failures of the device that sync recovers from, such as a full disk. */
  logError(error: unknown): void;
  /** The most vouchers that one call pushes. Defaults to the server's limit. */
  pushBatchSize?: number;
}

export interface BooksOptions {
  user: SessionUser;
  businessId: string;
  role: Role;
  /** A business that was just created has nothing to download, so billing need not wait for a sync. */
  isNewBusiness?: boolean;
}

function readInitialStatus(database: Database) {
  return {
    lastSyncedAt: readProgress(database, 'lastSyncedAt'),
    hasRecords: readProgress(database, 'hasRecords') ?? false,
    historyProgress: readProgress(database, 'hasHistory') ? null : { loadedCount: 0, totalCount: 0 },
  };
}

async function loadContext(
  { backend, storage, scheduler, files, logError }: SyncDependencies,
  { user, businessId, role, isNewBusiness }: BooksOptions,
  connection: DatabaseConnection,
): Promise<BooksContext> {
  const { database, writer } = connection;
  const { userId } = user;
  const booksStorage = getBooksStorage(storage, { userId, businessId });
  const deviceStorage = getDeviceStorage(storage);
  const transport = backend.createTransport({ userId, businessId, role });
  const profileCache = await loadProfileCache(booksStorage, transport);
  const outbox = await loadOutbox(booksStorage);
  if (isNewBusiness) {
    writeProgress(writer, 'hasRecords', true);
    writeProgress(writer, 'hasHistory', true);
  }
  const status = readInitialStatus(database);
  const publisher = createBooksPublisher({ user, role, outbox, profile: profileCache.getProfile(), status });
  return {
    userId,
    role,
    database,
    outbox,
    profileCache,
    transport,
    scheduler,
    files,
    logError,
    clock: await loadClock(deviceStorage, scheduler),
    provisionalNumbers: await loadProvisionalNumbers(deviceStorage, businessId, scheduler),
    replica: createReplica({
      userId,
      role,
      connection,
      outbox,
      scheduler,
      logError,
      onRepaired: publisher.increaseRevision,
    }),
    publisher,
  };
}

/** Opens the books from the device's storage and starts syncing. Only the first opening needs a network. */
export async function openBooks(dependencies: SyncDependencies, options: BooksOptions): Promise<Books> {
  const { storage, network, createId, pushBatchSize } = dependencies;
  const booksId = { userId: options.user.userId, businessId: options.businessId };
  const connection = await openReplicaFile(dependencies, booksId, options.role);
  const context = await loadContext(dependencies, options, connection).catch(async (error) => {
    await connection.close();
    throw error;
  });
  const { userId, replica, publisher, clock } = context;

  await replica.runExclusive(replica.repairIfNeeded);
  const engine = startSyncEngine(context, network, pushBatchSize);
  const closing = new AbortController();

  function runSave<Result>(save: () => Promise<Result>): Promise<Result> {
    return replica.runExclusive(async () => {
      await replica.repairIfNeeded();
      const result = await save();
      engine.notifyChange();
      return result;
    });
  }

  return {
    database: connection.database,
    storage: getFeatureStorage(storage, booksId),
    store: publisher.store,

    getNow: clock.getNow,
    getToday: clock.getToday,
    needsDateConfirmation: clock.needsDateConfirmation,
    confirmDate: clock.confirmDate,

    createVoucherContext({ id = createId(), date = clock.getToday() } = {}) {
      const { business, member } = publisher.store.getState();
      return {
        id,
        date,
        createdAt: clock.getNow(),
        createdBy: userId,
        createdByName: member.displayName,
        business: createBusinessSnapshot(business),
      };
    },
    createRecordMetadata: (id = createId()) => ({
      id,
      createdBy: userId,
      updatedAt: clock.getNow(),
      deleted: false,
    }),
    reserveEstimateNumber: ({ date }) => replica.runExclusive(() => reserveEstimateNumber(context, date)),

    saveVoucher: (draft) => runSave(() => saveVoucher(context, draft)),
    saveRecords: (records, openingVouchers = []) =>
      runSave(() => saveRecords(context, records, openingVouchers)),
    saveProfile: (fields) => runSave(() => saveProfile(context, fields)),
    saveAttachment: (upload) => runSave(() => saveAttachment(context, upload)),
    removeAttachment: (attachmentId) => runSave(() => removeAttachment(context, attachmentId)),

    retryRejectedChange: (key) => runSave(() => retryRejectedChange(context, key)),
    discardRejectedChange: (key) => replica.runExclusive(() => discardRejectedChange(context, key)),
    syncNow: engine.syncNow,
    waitForFinalNumber: (voucherId, timeoutMs) =>
      waitForFinalNumber(context, voucherId, timeoutMs, closing.signal),

    subscribe: publisher.subscribe,
    close: once(async () => {
      closing.abort();
      engine.stop();
      context.transport.close();
      await replica.close();
      await connection.close();
    }),
  };
}
