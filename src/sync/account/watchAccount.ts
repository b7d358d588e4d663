import type { Membership } from '../../domain';
import type { SyncDependencies } from '../books';
import type { Unsubscribe } from '../transport';

const RESUBSCRIBE_DELAY_MS = 30_000;

export interface AccountListener {
  /** Called with the server's memberships on each connection, and on each change. */
  onMemberships(memberships: Membership[]): void;
  onReconnect(): void;
  /** The server no longer accepts the user's credentials. */
  onSignedOut(): void;
}

export function watchAccount(
  { backend, network, scheduler }: SyncDependencies,
  userId: string,
  listener: AccountListener,
): Unsubscribe {
  // Ends the subscription to the memberships, or the timer that renews it.
  let stopWatchingMemberships: Unsubscribe | null = null;

  function watchMemberships() {
    stopWatchingMemberships = backend.watchMemberships(userId, listener.onMemberships, () => {
      stopWatchingMemberships = scheduler.setTimer(watchMemberships, RESUBSCRIBE_DELAY_MS);
    });
  }

  const stopMonitoring = network.subscribe((isConnected) => {
    if (!isConnected) {
      stopWatchingMemberships?.();
      stopWatchingMemberships = null;
    } else if (!stopWatchingMemberships) {
      watchMemberships();
      listener.onReconnect();
    }
  });
  const stopWatchingUser = backend.watchUserId((authenticatedId) => {
    if (authenticatedId !== userId) listener.onSignedOut();
  });

  return () => {
    stopMonitoring();
    stopWatchingUser();
    stopWatchingMemberships?.();
  };
}
