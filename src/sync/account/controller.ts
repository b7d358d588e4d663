import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { SyncDependencies } from '../books';
import { deleteBooksFiles } from '../booksFiles';
import { deleteReplicaFile } from '../replicaFile';
import { createMutex } from '../runtime/mutex';
import {
  clearStorage,
  getDeviceStorage,
  getFeatureStorage,
  getUserStorage,
  readJson,
  writeJson,
} from '../storage';
import { logDeviceError, TransportError, type Unsubscribe } from '../transport';
import type { Session, SessionEvent, SessionState, SessionUser } from '../types';
import { createUserSession, readAccount, type UserSession } from './userSession';
import { watchAccount } from './watchAccount';

const USER_KEY = 'signedInUser';

async function eraseUserData(dependencies: SyncDependencies, userId: string) {
  const { storage, databases, files } = dependencies;
  const account = await readAccount(dependencies, userId);
  for (const businessId of account?.storedBusinessIds ?? []) {
    await deleteBooksFiles(files, getFeatureStorage(storage, { userId, businessId }));
    await deleteReplicaFile(databases, { userId, businessId });
  }
  await clearStorage(getUserStorage(storage, userId));
  // The counters name the user's businesses. The suffix is deleted with them, so no number can repeat.
  await clearStorage(getDeviceStorage(storage));
}

/** The session over any `Backend`. Its operations run one at a time. */
export function createSessionController(dependencies: SyncDependencies): Session {
  const { backend, storage } = dependencies;
  const store = createStore<SessionState>(() => ({ phase: 'starting' }));
  const mutex = createMutex();
  const listeners = new Set<(event: SessionEvent) => void>();
  let current: { session: UserSession; stopWatching: Unsubscribe } | null = null;
  // Deleting an account can sign its user out before `eraseLocalData` is called.
  let lastUserId: string | null = null;

  function publishState(state: SessionState) {
    if (!shallow(store.getState(), state)) store.setState(state, true);
  }

  async function runReportingFailure(task: () => Promise<void>) {
    try {
      await task();
    } catch (error) {
      logDeviceError(dependencies, error);
      // Books that are still open stay usable. The next start repeats the work.
      if (store.getState().phase === 'ready') return;
      const cause = error instanceof TransportError ? 'network' : 'storage';
      publishState({ phase: 'failed', user: current?.session.user ?? null, cause });
    }
  }

  async function closeUserSession() {
    const closing = current;
    current = null;
    closing?.stopWatching();
    await closing?.session.close();
  }

  async function openUserSession(user: SessionUser, options: { prefersServer: boolean }) {
    publishState({ phase: 'opening', user });
    await closeUserSession();

    // An event that was queued before a sign-out must not act on the next user's session.
    const runInBackground = (task: () => Promise<void>) =>
      void mutex.runExclusive(() => (current?.session === session ? runReportingFailure(task) : undefined));
    const session = createUserSession(dependencies, user, {
      publishState,
      runInBackground,
      emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    });
    const stopWatching = watchAccount(dependencies, user.userId, {
      onMemberships: (memberships) => runInBackground(() => session.updateMemberships(memberships)),
      onReconnect: session.retryDepartures,
      onSignedOut: () => runInBackground(signOut),
    });
    current = { session, stopWatching };
    lastUserId = user.userId;
    await session.restore(options);
  }

  async function restoreSession() {
    if (store.getState().phase === 'ready' && current) return;
    const user = await readJson<SessionUser>(storage, USER_KEY);
    if (user) await openUserSession(user, { prefersServer: false });
    else publishState({ phase: 'signedOut' });
  }

  async function signOut() {
    await storage.removeItem(USER_KEY);
    publishState({ phase: 'signedOut' });
    await closeUserSession();
    await backend.signOut();
  }

  function getUserSession(): UserSession {
    if (!current) throw new Error(`No user is signed in: phase is "${store.getState().phase}"`);
    return current.session;
  }

  async function switchBusiness(businessId: string) {
    const session = getUserSession();
    const previousBusinessId = session.getActiveBusinessId();
    try {
      await session.switchBusiness(businessId);
    } catch (error) {
      // A first opening needs the network. Without one, the previous business must still be able to bill.
      await runReportingFailure(() => session.switchBusiness(previousBusinessId));
      throw error;
    }
  }

  return {
    store,
    start: () => mutex.runExclusive(() => runReportingFailure(restoreSession)),
    signIn: (customToken) =>
      mutex.runExclusive(async () => {
        if (current) await signOut();
        const user = await backend.signIn(customToken);
        await runReportingFailure(async () => {
          await writeJson(storage, USER_KEY, user);
          // The role may have changed, or been withdrawn, since this user last signed out.
          await openUserSession(user, { prefersServer: true });
        });
      }),
    createBusiness: (request) =>
      mutex.runExclusive(async () => {
        const session = getUserSession();
        const { id: businessId, name: businessName } = await backend.createBusiness(request);
        await runReportingFailure(() => session.openNewBusiness({ businessId, businessName, role: 'owner' }));
      }),
    switchBusiness: (businessId) => mutex.runExclusive(() => switchBusiness(businessId)),
    listOutboxes: () => mutex.runExclusive(() => current?.session.listOutboxes() ?? []),
    async syncNow() {
      // Queued tasks may still have books to open. The sync itself must not block a sign-out.
      const session = await mutex.runExclusive(() => current?.session);
      await session?.syncNow();
    },
    signOut: () => mutex.runExclusive(signOut),
    eraseLocalData: () =>
      mutex.runExclusive(async () => {
        await signOut();
        if (lastUserId !== null) await eraseUserData(dependencies, lastUserId);
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    stop: () => mutex.runExclusive(closeUserSession),
  };
}
