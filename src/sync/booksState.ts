import isEqual from 'lodash/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Business, Member, Role } from '../domain';
import type { Outbox } from './outbox/outbox';
import type { Unsubscribe } from './transport';
import type { BooksEvent, BooksState, SessionUser, SyncStatus } from './types';

/** The business and its members as the server last sent them. */
export interface ServerProfile {
  business: Business;
  members: Member[];
}

/** Writes what screens observe. A value keeps its identity while it is equal, to avoid re-rendering. */
export interface BooksPublisher {
  readonly store: StoreApi<BooksState>;
  publishStatus(fields: Partial<SyncStatus>): void;
  /** Publishes the pending count. */
  publishPendingChanges(): void;
  publishRejectedChanges(): void;
  /** Publishes `profile` with the pending edits of the business applied. */
  publishProfile(profile: ServerProfile): void;
  increaseRevision(): void;
  emitEvent(event: BooksEvent): void;
  subscribe(listener: (event: BooksEvent) => void): Unsubscribe;
}

interface PublisherOptions {
  user: SessionUser;
  role: Role;
  outbox: Outbox;
  profile: ServerProfile;
  status: Pick<SyncStatus, 'lastSyncedAt' | 'hasRecords' | 'historyProgress'>;
}

export function createBooksPublisher({ user, role, outbox, ...initial }: PublisherOptions): BooksPublisher {
  const listeners = new Set<(event: BooksEvent) => void>();

  function deriveProfileState({ business, members }: ServerProfile) {
    let currentBusiness = business;
    for (const { change } of outbox.pending.values()) {
      if (change.kind === 'profile') currentBusiness = { ...currentBusiness, ...change.fields };
    }
    const displayName = members.find((member) => member.userId === user.userId)?.displayName ?? user.email;
    // The role is the one that the replica was built for. The session reopens the books when it changes.
    const member: Member = { ...user, displayName, role, removedAt: null };
    return { business: currentBusiness, members, member };
  }

  const derivePendingStatus = () => ({
    pendingCount: outbox.pending.size,
    oldestPendingAt: outbox.pending.values().next().value?.savedAt ?? null,
  });

  const deriveRejectedChanges = () =>
    Array.from(outbox.rejected.values(), ({ status: _status, ...rejectedChange }) => rejectedChange);

  const store = createStore<BooksState>(() => ({
    ...deriveProfileState(initial.profile),
    status: { isOnline: true, isSyncing: false, ...derivePendingStatus(), ...initial.status },
    rejectedChanges: deriveRejectedChanges(),
    revision: 0,
  }));

  function publishField<Field extends keyof BooksState>(field: Field, value: BooksState[Field]) {
    if (!isEqual(store.getState()[field], value)) store.setState({ [field]: value });
  }

  function publishStatus(fields: Partial<SyncStatus>) {
    publishField('status', { ...store.getState().status, ...fields });
  }

  return {
    store,
    publishStatus,
    publishPendingChanges: () => publishStatus(derivePendingStatus()),
    publishRejectedChanges: () => publishField('rejectedChanges', deriveRejectedChanges()),
    publishProfile(profile) {
      const { business, members, member } = deriveProfileState(profile);
      publishField('business', business);
      publishField('members', members);
      publishField('member', member);
    },
    increaseRevision: () => store.setState(({ revision }) => ({ revision: revision + 1 })),
    emitEvent: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
