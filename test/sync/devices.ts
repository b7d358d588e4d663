import { randomUUID } from 'node:crypto';

import type { StoreApi } from 'zustand/vanilla';

import { createMemoryDatabaseProvider } from '../../dev/node/databases';
import { createMemoryFileStore } from '../../dev/node/files';
import { closeEmulatorClient, createEmulatorClient } from '../../dev/node/firebase';
import { createSwitchableNetwork } from '../../dev/node/network';
import { createMemoryStorage } from '../../dev/node/storage';
import type { InvitedRole } from '../../src/domain';
import { systemScheduler } from '../../src/sync/runtime/scheduler';
import { createSession } from '../../src/sync/session';
import type { Books } from '../../src/sync/types';
import { addTestMember, createTestBusiness, signInUser, type TestUser } from '../support/server';

const WAIT_TIMEOUT_MS = 240_000;

const openDevices: { dispose(): Promise<void> }[] = [];

/** Resolves when `isMet` holds, checking after each change of `store`. */
export function waitForState<State>(store: StoreApi<State>, isMet: (state: State) => boolean): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      unsubscribe();
      reject(new Error(`${isMet} was not met within ${WAIT_TIMEOUT_MS} ms`));
    }, WAIT_TIMEOUT_MS);
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!isMet(store.getState())) return;
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
    checkState();
  });
}

/** A device with its own storage and Firebase client, on the emulators. */
export function createDevice() {
  const clock = { errorMs: 0 };
  const dependencies = {
    firebase: createEmulatorClient(),
    storage: createMemoryStorage(),
    databases: createMemoryDatabaseProvider(),
    network: createSwitchableNetwork(),
    files: createMemoryFileStore(),
    scheduler: { ...systemScheduler, getTime: () => Date.now() + clock.errorMs },
    createId: randomUUID,
  };
  const device = {
    clock,
    session: createSession(dependencies),
    get books(): Books {
      const state = device.session.store.getState();
      if (state.phase !== 'ready') throw new Error(`phase is "${state.phase}", expected "ready"`);
      return state.books;
    },
    async restart() {
      await device.session.stop();
      device.session = createSession(dependencies);
      await device.session.start();
    },
    /** Resolves when nothing is pending and everything is pulled, through any retries. */
    async sync() {
      const { store, syncNow } = device.books;
      // syncNow also resolves after a failed attempt. Only a successful one changes lastSyncedAt.
      const { lastSyncedAt } = store.getState().status;
      await syncNow();
      await waitForState(
        store,
        ({ status }) =>
          status.lastSyncedAt !== lastSyncedAt && status.pendingCount === 0 && !status.isSyncing,
      );
    },
    async reconnect() {
      device.network.setConnected(true);
      await device.sync();
    },
    async dispose() {
      await device.session.stop();
      await closeEmulatorClient(dependencies.firebase);
    },
  };
  openDevices.push(device);
  return Object.assign(device, dependencies);
}

export async function signInDevice(user: TestUser) {
  const device = createDevice();
  await device.session.start();
  await device.session.signIn(user.customToken);
  await device.sync();
  return device;
}

/** Creates a business, and a device on which its owner is signed in. */
export async function openShop() {
  const owner = await signInUser();
  const { id: businessId } = await createTestBusiness(owner);
  const addMember = (role: InvitedRole) => addTestMember(owner, businessId, role);
  return { owner, businessId, addMember, device: await signInDevice(owner) };
}

export async function disposeDevices() {
  await Promise.all(openDevices.splice(0).map((device) => device.dispose()));
}
