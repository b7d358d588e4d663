// The Firestore emulator can corrupt a gRPC Listen stream when a commit coincides with a read:
// https://github.com/firebase/firebase-tools/issues/8654. Phones and browsers do not use gRPC.
import { setTimeout as sleep } from 'node:timers/promises';

import { onLog } from 'firebase/app';
import { doc, getDocFromServer } from 'firebase/firestore';

import type { FirebaseClient } from '../../src/services/firebase';
import { runWithTimeout } from '../../src/sync/firebase/timeout';

const PROBE_INTERVAL_MS = 5000;
const PROBE_TIMEOUT_MS = 15_000;

const monitoredClients = new Set<FirebaseClient>();

/** A new ID token makes the SDK reopen its streams. Unlike `disableNetwork`, it fails no pending read. */
async function reopenStreams(client: FirebaseClient): Promise<void> {
  // Tokens that are issued within the same second are equal.
  await sleep(1000, undefined, { ref: false });
  if (monitoredClients.has(client)) await client.auth.currentUser?.getIdToken(true).catch(console.warn);
}

/** Rejects when the stream does not answer. */
async function probeStream({ auth, firestore }: FirebaseClient, signal: AbortSignal): Promise<void> {
  if (!auth.currentUser) return;
  // The rules let a user read this path, and no listener holds it in the cache.
  const reference = doc(firestore, 'businesses', 'probe', 'members', auth.currentUser.uid);
  await runWithTimeout(() => getDocFromServer(reference), PROBE_TIMEOUT_MS, signal);
}

// After this error the SDK waits for up to a minute. The message does not say which client had it.
onLog(
  ({ message }) => {
    if (message.includes('Using maximum backoff delay')) monitoredClients.forEach(reopenStreams);
  },
  { level: 'error' },
);

/** Reopens the client's Listen stream whenever it is corrupted, until `signal` aborts. */
export async function monitorListenStream(client: FirebaseClient, signal: AbortSignal): Promise<void> {
  monitoredClients.add(client);
  signal.addEventListener('abort', () => monitoredClients.delete(client));
  // A corrupt length below the SDK's limit raises no error: the SDK waits for the rest of the message.
  while (!signal.aborted) {
    await sleep(PROBE_INTERVAL_MS, undefined, { ref: false });
    await probeStream(client, signal).catch(() => reopenStreams(client));
  }
}
