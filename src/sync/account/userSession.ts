import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';
import union from 'lodash/union';
import without from 'lodash/without';

import type { Membership } from '../../domain';
import { openBooks, type SyncDependencies } from '../books';
import { loadOutbox } from '../outbox/outbox';
import { getBooksStorage, getUserStorage, readJson, writeJson } from '../storage';
import type { Books, OutboxSummary, SessionEvent, SessionState, SessionUser } from '../types';
import { createBackgroundBooks } from './backgroundBooks';
import { startDeparture, type Departure } from './departure';

const ACCOUNT_KEY = 'account';

/** The user data that the device persists, so that their books open offline. */
export interface StoredAccount {
  memberships: Membership[];
  activeBusinessId: string | null;
  /** The businesses that have a replica or a pending outbox on this device. */
  storedBusinessIds: string[];
}

export function readAccount({ storage }: SyncDependencies, userId: string): Promise<StoredAccount | null> {
  return readJson(getUserStorage(storage, userId), ACCOUNT_KEY);
}

/** Keeps the open books consistent with one user's memberships. The caller serialises its calls. */
export interface UserSession {
  readonly user: SessionUser;
  /** Opens the books from the stored memberships, or the server's when `prefersServer` is set or none are stored. */
  restore(options: { prefersServer: boolean }): Promise<void>;
  updateMemberships(memberships: Membership[]): Promise<void>;
  openNewBusiness(membership: Membership): Promise<void>;
  /** Null returns to the setup form. */
  switchBusiness(businessId: string | null): Promise<void>;
  getActiveBusinessId(): string | null;
  listOutboxes(): Promise<OutboxSummary[]>;
  /** Waits for the network, so the caller must not serialise it. */
  syncNow(): Promise<void>;
  /** Pushes the pending vouchers of the businesses that the user was removed from, without backoff. */
  retryDepartures(): void;
  close(): Promise<void>;
}

interface UserSessionHost {
  publishState(state: SessionState): void;
  emitEvent(event: SessionEvent): void;
  /** Queues `task` among the serialised calls. */
  runInBackground(task: () => Promise<void>): void;
}

const isOwned = ({ role }: Membership) => role === 'owner';

/** Anyone can invite any address, so a new invitation must not decide which business opens. */
function selectDefaultMembership(memberships: Membership[]): Membership | undefined {
  return memberships.find(isOwned) ?? minBy(memberships, ({ joinedAt }) => joinedAt ?? 0);
}

export function createUserSession(
  dependencies: SyncDependencies,
  user: SessionUser,
  { publishState, emitEvent, runInBackground }: UserSessionHost,
): UserSession {
  const { userId } = user;
  const departures = new Map<string, Departure>();
  const backgroundBooks = createBackgroundBooks(dependencies, user, runInBackground, emitEvent);
  let account: StoredAccount = { memberships: [], activeBusinessId: null, storedBusinessIds: [] };
  let isAccountStored = false;
  let open: { membership: Membership; books: Books } | null = null;
  // A snapshot taken before this business was created must not read as a removal from it.
  let unconfirmedBusinessId: string | null = null;

  const findMembership = (memberships: Membership[], businessId: string | null) =>
    memberships.find((membership) => membership.businessId === businessId);

  const getBooks = (businessId: string) =>
    open?.membership.businessId === businessId ? open.books : backgroundBooks.getBooks(businessId);

  const getBackgroundMemberships = () =>
    account.memberships.filter(
      ({ businessId }) =>
        businessId !== account.activeBusinessId && account.storedBusinessIds.includes(businessId),
    );

  async function summarizeOutbox(businessId: string): Promise<OutboxSummary> {
    const role = findMembership(account.memberships, businessId)?.role ?? null;
    // Loading an outbox deletes its uncommitted parts, which open books may be writing.
    const state = getBooks(businessId)?.store.getState();
    if (state) {
      return {
        businessId,
        role,
        pendingCount: state.status.pendingCount,
        rejectedCount: state.rejectedChanges.length,
      };
    }
    const { pending, rejected } = await loadOutbox(
      getBooksStorage(dependencies.storage, { userId, businessId }),
    );
    return { businessId, role, pendingCount: pending.size, rejectedCount: rejected.size };
  }

  async function saveAccount(nextAccount: StoredAccount) {
    if (isAccountStored && isEqual(nextAccount, account)) return;
    await writeJson(getUserStorage(dependencies.storage, userId), ACCOUNT_KEY, nextAccount);
    account = nextAccount;
    isAccountStored = true;
  }

  async function closeBooks() {
    const books = open?.books;
    open = null;
    await books?.close();
  }

  async function stopDeparture(businessId: string) {
    await departures.get(businessId)?.stop();
    departures.delete(businessId);
  }

  async function updateDepartures() {
    for (const businessId of account.storedBusinessIds) {
      if (findMembership(account.memberships, businessId)) await stopDeparture(businessId);
      else if (!departures.has(businessId)) departures.set(businessId, startDepartureFrom(businessId));
    }
  }

  function startDepartureFrom(businessId: string): Departure {
    const departure = startDeparture(dependencies, { userId, businessId }, () =>
      runInBackground(async () => {
        if (departures.get(businessId) !== departure) return;
        await stopDeparture(businessId);
        await saveAccount({ ...account, storedBusinessIds: without(account.storedBusinessIds, businessId) });
      }),
    );
    return departure;
  }

  function openBusiness(memberships: Membership[], preferredBusinessId: string | null) {
    const membership =
      findMembership(memberships, preferredBusinessId) ?? selectDefaultMembership(memberships);
    return activateMembership(memberships, membership);
  }

  async function activateMembership(memberships: Membership[], membership: Membership | undefined) {
    const isAlreadyOpen =
      open?.membership.businessId === membership?.businessId && open?.membership.role === membership?.role;
    if (!isAlreadyOpen) {
      publishState({ phase: 'opening', user });
      await closeBooks();
    }
    await saveAccount({
      memberships,
      activeBusinessId: membership?.businessId ?? null,
      storedBusinessIds: union(account.storedBusinessIds, membership ? [membership.businessId] : []),
    });
    await backgroundBooks.closeExcept(getBackgroundMemberships());
    await updateDepartures();
    // Queued, so that it neither delays the business on screen nor depends on its opening.
    runInBackground(() => backgroundBooks.openPending(getBackgroundMemberships()));
    if (!membership) return publishState({ phase: 'needsBusiness', user, memberships: account.memberships });

    const { businessId, role } = membership;
    const isNewBusiness = businessId === unconfirmedBusinessId;
    open ??= { membership, books: await openBooks(dependencies, { user, businessId, role, isNewBusiness }) };
    publishState({ phase: 'ready', user, memberships: account.memberships, books: open.books });
  }

  return {
    user,
    async restore({ prefersServer }) {
      const storedAccount = await readAccount(dependencies, userId);
      account = storedAccount ?? account;
      isAccountStored = storedAccount !== null;
      const memberships =
        storedAccount && !prefersServer
          ? storedAccount.memberships
          : await dependencies.backend.getMemberships(userId);
      await openBusiness(memberships, account.activeBusinessId);
    },
    async updateMemberships(memberships) {
      if (unconfirmedBusinessId !== null && !findMembership(memberships, unconfirmedBusinessId)) return;
      unconfirmedBusinessId = null;
      // An invitation must not close the setup form, which offers to open that business instead.
      const isInSetup = isAccountStored && account.activeBusinessId === null && !memberships.some(isOwned);
      if (isInSetup) return activateMembership(memberships, undefined);

      const newMemberships = isAccountStored
        ? differenceBy(memberships, account.memberships, 'businessId')
        : [];
      await openBusiness(memberships, account.activeBusinessId);
      for (const membership of newMemberships) {
        if (!isOwned(membership) && membership.businessId !== account.activeBusinessId)
          emitEvent({ type: 'joinedBusiness', membership });
      }
    },
    async openNewBusiness(membership) {
      const { businessId } = membership;
      if (findMembership(account.memberships, businessId))
        return openBusiness(account.memberships, businessId);
      unconfirmedBusinessId = businessId;
      await openBusiness([...account.memberships, membership], businessId);
    },
    switchBusiness: (businessId) =>
      businessId === null
        ? activateMembership(account.memberships, undefined)
        : openBusiness(account.memberships, businessId),
    getActiveBusinessId: () => account.activeBusinessId,
    listOutboxes: () => Promise.all(account.storedBusinessIds.map(summarizeOutbox)),
    async syncNow() {
      await Promise.all(
        account.storedBusinessIds.map((businessId) =>
          (getBooks(businessId) ?? departures.get(businessId))?.syncNow(),
        ),
      );
    },
    retryDepartures: () => departures.forEach((departure) => void departure.syncNow()),
    async close() {
      await closeBooks();
      await backgroundBooks.closeExcept([]);
      for (const businessId of [...departures.keys()]) await stopDeparture(businessId);
    },
  };
}
