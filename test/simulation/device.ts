import { createMemoryDatabaseProvider } from '../../dev/node/databases';
import { createMemoryFileStore } from '../../dev/node/files';
import { createSwitchableNetwork } from '../../dev/node/network';
import { createMemoryStorage } from '../../dev/node/storage';
import type { DatabaseConnection, DatabaseProvider } from '../../src/services/databases';
import type { KeyValueStorage } from '../../src/services/storage';
import { createSessionController } from '../../src/sync/account/controller';
import type { Scheduler } from '../../src/services/scheduler';
import type { Books, Session } from '../../src/sync/types';
import { createBackend, type Link } from './backend';
import type { World } from './world';

export class InjectedError extends Error {}

const FULL_DISK_DURATION_MS = 20_000;

const neverSettle = () => new Promise<never>(() => undefined);

/** What survives a crash. */
function createHardware() {
  return {
    storage: createMemoryStorage(),
    databases: createMemoryDatabaseProvider(),
    /** The names of the databases that exist. */
    databaseNames: new Set<string>(),
    files: createMemoryFileStore(),
    network: createSwitchableNetwork(),
    link: { userId: null, isReachable: true, batchSizes: [], pulledDocumentCount: 0 } as Link,
    clockErrorMs: 0,
    /** The time until which writes to each store fail. */
    fullUntil: { storage: 0, database: 0 },
  };
}

type Hardware = ReturnType<typeof createHardware>;

/** One run of the app. After a crash none of its timers fires and none of its writes is stored. */
function launchProcess(world: World, hardware: Hardware) {
  const { timeline, faults, random } = world;
  const connections = new Set<DatabaseConnection>();
  const status = { hasCrashed: false };

  function checkCrash(kind: 'crashBeforeWrite' | 'crashAfterWrite'): boolean {
    status.hasCrashed ||= faults.shouldInject(kind);
    return status.hasCrashed;
  }

  function assertDiskSpace(store: 'storage' | 'database') {
    if (faults.shouldInject('fullDisk'))
      hardware.fullUntil[store] = timeline.getTime() + FULL_DISK_DURATION_MS;
    if (timeline.getTime() < hardware.fullUntil[store])
      throw new InjectedError(`The disk of ${store} is full`);
  }

  function injectCommitFault() {
    if (checkCrash('crashBeforeWrite')) throw new InjectedError('The process crashed before the commit');
    assertDiskSpace('database');
  }

  async function runWrite(write: () => Promise<void>) {
    await timeline.sleep(random.getInteger(0, 20));
    if (checkCrash('crashBeforeWrite')) return neverSettle();
    await write();
    if (checkCrash('crashAfterWrite')) return neverSettle();
  }

  const storage: KeyValueStorage = {
    ...hardware.storage,
    setItem: (key, value) =>
      runWrite(() => {
        assertDiskSpace('storage');
        return hardware.storage.setItem(key, value);
      }),
    removeItem: (key) => runWrite(() => hardware.storage.removeItem(key)),
    async multiRemove(keys) {
      // Not atomic, as on iOS.
      for (const key of keys) await storage.removeItem(key);
    },
  };

  const databases: DatabaseProvider = {
    async open(name) {
      if (status.hasCrashed) return neverSettle();
      const connection = await hardware.databases.open(name);
      const { database } = connection;
      const runStatement = database.run.bind(database);
      database.run = (query) => {
        if (query === 'commit') injectCommitFault();
        return runStatement(query);
      };
      const runTransaction = database.transaction.bind(database);
      database.transaction = (operation) =>
        runTransaction((transaction) => {
          const result = operation(transaction);
          injectCommitFault();
          return result;
        });
      hardware.databaseNames.add(name);
      connections.add(connection);
      return {
        database,
        writer: database,
        close: () => connections.delete(connection) && connection.close(),
      };
    },
    delete: (name) =>
      runWrite(() => {
        hardware.databaseNames.delete(name);
        return hardware.databases.delete(name);
      }),
  };

  const scheduler: Scheduler = {
    getTime: () => timeline.getTime() + hardware.clockErrorMs,
    getRandom: random.getFraction,
    setTimer: (callback, delayMs) => timeline.setTimer(() => status.hasCrashed || callback(), delayMs),
  };

  const session = createSessionController({
    storage,
    databases,
    scheduler,
    files: hardware.files,
    createId: world.createId,
    backend: createBackend(world, scheduler, hardware.link),
    network: {
      subscribe: (listener) =>
        hardware.network.subscribe((isConnected) => status.hasCrashed || listener(isConnected)),
    },
    logError(error) {
      if (!status.hasCrashed && !(error instanceof InjectedError)) world.unexpectedErrors.push(error);
    },
  });

  function killProcess() {
    status.hasCrashed = true;
    connections.forEach((connection) => connection.close());
    connections.clear();
  }

  return { session, status, killProcess };
}

export type Device = ReturnType<typeof createDevice>;

/** The real session, outbox and SQLite replica of one user, on hardware that fails. */
export function createDevice(world: World, userId: string) {
  const hardware = createHardware();
  let process = launchProcess(world, hardware);

  return {
    userId,
    hardware,
    getSession: (): Session => process.session,
    getProcessStatus: () => process.status,
    /** Returns null unless the books are open. */
    getBooks(): Books | null {
      const state = process.session.store.getState();
      return state.phase === 'ready' && !process.status.hasCrashed ? state.books : null;
    },
    /** Presses "Open" on the setup form's invitation, if it shows one. */
    async openInvitedBusiness() {
      const state = process.session.store.getState();
      const membership = state.phase === 'needsBusiness' ? state.memberships[0] : undefined;
      if (membership) await process.session.switchBusiness(membership.businessId);
    },
    kill: () => process.killProcess(),
    /** Kills the process without a shutdown and starts the app, signing in if it is signed out. */
    async restart() {
      process.killProcess();
      process = launchProcess(world, hardware);
      const { session } = process;
      await session.start();
      if (session.store.getState().phase === 'signedOut') await session.signIn(userId);
    },
  };
}

/** Returns a device that has signed in and finished its first sync. */
export async function startDevice(world: World, userId: string): Promise<Device> {
  const device = createDevice(world, userId);
  await world.timeline.waitFor(device.restart());
  await world.timeline.waitFor(device.getBooks().syncNow());
  return device;
}
