import isEqual from 'lodash/isEqual';

import type { Scheduler } from '../../src/services/scheduler';
import {
  TransportError,
  type Backend,
  type PullCursor,
  type PulledDocument,
  type Transport,
} from '../../src/sync/transport';
import type { World } from './world';

const TIMEOUT_MS = 30_000;
// Below the real listener's count, so that small runs also depend on paging and on the overlap.
const RECENT_DOCUMENT_COUNT = 2;

/** What a device keeps of its connection across restarts. */
export interface Link {
  userId: string | null;
  /** False for a network that is connected and does not reach the server. */
  isReachable: boolean;
  /** The size of each non-empty call to `finalizeVouchers`. */
  batchSizes: number[];
  pulledDocumentCount: number;
}

const copyJson = <Value>(value: Value): Value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

function isAfter({ timeMicros, id }: PulledDocument, cursor: PullCursor | null): boolean {
  if (cursor === null || timeMicros > cursor.timeMicros) return true;
  return timeMicros === cursor.timeMicros && (cursor.id === null || id > cursor.id);
}

/** Reaches the in-memory server over an unreliable network. A custom token is a user id. */
export function createBackend(
  { server, timeline, faults, random }: World,
  scheduler: Scheduler,
  link: Link,
): Backend {
  const getLatency = () => random.getInteger(5, 300);

  function sendRequest<Result>(
    handle: () => Result | Promise<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return new Promise((resolve, reject) => {
      const rejectAsUnreachable = () =>
        finishRequest(() => reject(new TransportError('unreachable', 'No response')));
      const cancelTimeout = scheduler.setTimer(rejectAsUnreachable, TIMEOUT_MS);
      signal?.addEventListener('abort', rejectAsUnreachable);

      function finishRequest(settle: () => void) {
        cancelTimeout();
        signal?.removeEventListener('abort', rejectAsUnreachable);
        settle();
      }

      async function executeOnServer(): Promise<Result> {
        if (faults.shouldInject('serverError')) throw new TransportError('failed', 'Internal error');
        return copyJson(await handle());
      }

      async function deliverRequest() {
        const settle = await executeOnServer().then(
          (result) => () => resolve(result),
          (error) => () => reject(error),
        );
        if (!faults.shouldInject('lostAcknowledgement'))
          scheduler.setTimer(() => finishRequest(settle), getLatency());
      }

      if (signal?.aborted) return rejectAsUnreachable();
      if (!link.isReachable || faults.shouldInject('droppedCall')) return;
      // These timers are the network's, so they still fire after the device has crashed.
      timeline.setTimer(
        deliverRequest,
        faults.shouldInject('delayedCall') ? random.getInteger(1, 2 * TIMEOUT_MS) : getLatency(),
      );
      if (faults.shouldInject('repeatedCall')) {
        timeline.setTimer(
          () => executeOnServer().catch(() => undefined),
          random.getInteger(1, 2 * TIMEOUT_MS),
        );
      }
    });
  }

  /** Calls `listener` with the result of `read` soon after each change of it. */
  function watchValue<Value>(read: () => Value, listener: (value: Value) => void, onError: () => void) {
    let lastValue: Value | undefined;
    let cancelDelivery: (() => void) | null = null;

    function deliverValue() {
      cancelDelivery = null;
      if (!link.isReachable) return scheduleDelivery(TIMEOUT_MS);
      let value: Value;
      try {
        value = copyJson(read());
      } catch {
        stopWatching();
        return onError();
      }
      if (isEqual(value, lastValue)) return;
      lastValue = value;
      listener(value);
    }

    function scheduleDelivery(delayMs = getLatency()) {
      cancelDelivery ??= scheduler.setTimer(deliverValue, delayMs);
    }

    function stopWatching() {
      server.listeners.delete(scheduleDelivery);
      cancelDelivery?.();
    }

    server.listeners.add(scheduleDelivery);
    scheduleDelivery();
    return stopWatching;
  }

  function createTransport({ userId, role }): Transport {
    const closing = new AbortController();
    const send = <Result>(handle: () => Result | Promise<Result>) => sendRequest(handle, closing.signal);
    const getLatestSequence = () => server.listVouchers(userId, role).at(-1)?.sequence ?? 0;
    const readAsMember = (read) => () => {
      server.assertRole(userId);
      return read();
    };
    const getBusiness = readAsMember(() => server.state.business);
    const getMembers = readAsMember(() => [...server.documents.members.values()]);

    return {
      finalizeVouchers(vouchers) {
        if (vouchers.length > 0) link.batchSizes.push(vouchers.length);
        return send(() => server.finalizeVouchers(userId, copyJson(vouchers)));
      },
      writeRecords: (records) => send(() => server.writeRecords(userId, copyJson(records))),
      writeProfile: (profile, updatedAt) => send(() => server.writeProfile(userId, profile, updatedAt)),
      uploadAttachment: ({ attachmentId, voucherId }) =>
        send(() => server.uploadAttachment(userId, attachmentId, voucherId)),
      removeAttachment: (attachmentId) => send(() => server.removeAttachment(userId, attachmentId)),
      getBusiness: () => send(getBusiness),
      getMembers: () => send(getMembers),
      getRecord: (collection, id) => send(readAsMember(() => server.collections[collection].get(id) ?? null)),
      getDocuments: (collection, after, limit) =>
        send(() => {
          const page = server
            .listDocuments(userId, role, collection)
            .filter((document) => isAfter(document, after))
            .slice(0, limit);
          link.pulledDocumentCount += page.length;
          return page;
        }),
      getVouchers: (afterSequence, limit) =>
        send(() =>
          server
            .listVouchers(userId, role)
            .filter(({ sequence }) => sequence > afterSequence)
            .slice(0, limit),
        ),
      getLatestSequence: () => send(getLatestSequence),
      watchChanges(collections, { onChange, onError }) {
        const subscriptions = [
          watchValue(
            () => [getBusiness(), getMembers()],
            () => onChange({ source: 'profile' }),
            onError,
          ),
          watchValue(
            getLatestSequence,
            (latestSequence) => onChange({ source: 'vouchers', latestSequence }),
            onError,
          ),
          ...collections.map((collection) =>
            watchValue(
              () => server.listDocuments(userId, role, collection).slice(-RECENT_DOCUMENT_COUNT),
              (documents) => documents.length > 0 && onChange({ source: 'documents', collection, documents }),
              onError,
            ),
          ),
        ];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
      close: () => closing.abort(),
    };
  }

  return {
    async signIn(userId) {
      link.userId = userId;
      return { userId, email: `${userId}@tarazu.test` };
    },
    async signOut() {
      link.userId = null;
    },
    watchUserId: (listener) => scheduler.setTimer(() => listener(link.userId), 0),
    getMemberships: (userId) => sendRequest(() => server.getMemberships(userId)),
    watchMemberships: (userId, listener, onError) =>
      watchValue(() => server.getMemberships(userId), listener, onError),
    createBusiness: () => sendRequest(() => server.state.business),
    createTransport,
  };
}
