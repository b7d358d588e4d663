import type { Membership } from '../../domain';
import { openBooks, type SyncDependencies } from '../books';
import { loadOutbox } from '../outbox/outbox';
import { getBooksStorage } from '../storage';
import type { Books, SessionEvent, SessionUser } from '../types';

/** Syncs the businesses that are not on screen, until their outboxes have no pending change. */
export interface BackgroundBooks {
  getBooks(businessId: string): Books | undefined;
  /** Opens the books of those `memberships` that have pending changes. */
  openPending(memberships: Membership[]): Promise<void>;
  /** Closes all books but those that are open for one of `memberships`, in its role. */
  closeExcept(memberships: Membership[]): Promise<void>;
}

/** The caller serialises its calls, and `runInBackground` queues a task among them. */
export function createBackgroundBooks(
  dependencies: SyncDependencies,
  user: SessionUser,
  runInBackground: (task: () => Promise<void>) => void,
  emitEvent: (event: SessionEvent) => void,
): BackgroundBooks {
  const booksByBusinessId = new Map<string, Books>();

  async function closeBooks(businessId: string, books: Books) {
    if (booksByBusinessId.get(businessId) === books) booksByBusinessId.delete(businessId);
    await books.close();
  }

  async function openIfPending(membership: Membership) {
    const { businessId, role } = membership;
    if (booksByBusinessId.has(businessId)) return;
    const outbox = await loadOutbox(
      getBooksStorage(dependencies.storage, { userId: user.userId, businessId }),
    );
    if (outbox.pending.size === 0) return;

    const books = await openBooks(dependencies, { user, businessId, role });
    booksByBusinessId.set(businessId, books);
    books.subscribe((event) => {
      if (event.type === 'changeRefused') emitEvent({ ...event, membership });
    });
    const unsubscribe = books.store.subscribe(({ status }) => {
      if (status.pendingCount > 0) return;
      unsubscribe();
      runInBackground(() => closeBooks(businessId, books));
    });
  }

  return {
    getBooks: (businessId) => booksByBusinessId.get(businessId),
    async openPending(memberships) {
      for (const membership of memberships) await openIfPending(membership);
    },
    async closeExcept(memberships) {
      for (const [businessId, books] of booksByBusinessId) {
        const membership = memberships.find((candidate) => candidate.businessId === businessId);
        if (membership?.role !== books.store.getState().member.role) await closeBooks(businessId, books);
      }
    },
  };
}
