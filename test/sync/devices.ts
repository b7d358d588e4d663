import type { StoreApi } from 'zustand/vanilla';

import { createDeviceDependencies } from '../../dev/node/device';
import { closeEmulatorClient } from '../../dev/node/firebase';
import { waitUntil } from '../../dev/node/waitUntil';
import type { InvitedRole } from '../../src/domain';
import { systemScheduler } from '../../src/services/scheduler';
import { createSession } from '../../src/sync/session';
import type { Books } from '../../src/sync/types';
import { addTestMember, createTestBusiness, signInUser, type TestUser } from '../support/server';

const WAIT_TIMEOUT_MS = 240_000;

const openDevices: { dispose(): Promise<void> }[] = [];

/** Resolves when the state of `store` meets `isMet`. */
export async function waitForState<State>(
  store: StoreApi<State>,
  isMet: (state: State) => boolean,
): Promise<void> {
  await waitUntil(() => isMet(store.getState()), WAIT_TIMEOUT_MS);
}

/** A device with its own storage and Firebase client, on the emulators. */
export function createDevice() {
  const clock = { errorMs: 0 };
  const dependencies = {
    ...createDeviceDependencies(),
    scheduler: { ...systemScheduler, getTime: () => Date.now() + clock.errorMs },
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
