import { setTimeout as sleep } from 'node:timers/promises';

import { doc, getDocFromServer } from 'firebase/firestore';

import type { FirebaseClient } from '../../src/services/firebase';
import { runWithTimeout } from '../../src/sync/firebase/timeout';

// Together below the 10 seconds after which the SDK reports that it is offline.
const PROBE_INTERVAL_MS = 2000;
const PROBE_TIMEOUT_MS = 4000;

function probeStream(
  { firestore }: FirebaseClient,
  userId: string,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  // The rules let a user read this path, and no listener holds it in the cache.
  const reference = doc(firestore, 'businesses', 'probe', 'members', userId);
  return runWithTimeout(() => getDocFromServer(reference), timeoutMs, signal).then(
    () => true,
    () => false,
  );
}

/**
 * Reopens the client's gRPC Listen stream whenever it stops answering, until `signal` aborts. The
 * Firestore emulator can corrupt that stream when a commit coincides with a read, and the SDK then
 * waits for up to a minute: https://github.com/firebase/firebase-tools/issues/8654.
 * Phones and browsers do not use gRPC.
 */
export async function monitorListenStream(client: FirebaseClient, signal: AbortSignal): Promise<void> {
  let timeoutMs = PROBE_TIMEOUT_MS;
  while (!signal.aborted) {
    await sleep(PROBE_INTERVAL_MS, undefined, { ref: false });
    const user = client.auth.currentUser;
    if (!user) continue;
    const hasAnswered = await probeStream(client, user.uid, timeoutMs, signal);
    // A new ID token makes the SDK reopen its streams. Unlike disableNetwork, it fails no pending read.
    if (!hasAnswered && !signal.aborted) await user.getIdToken(true).catch(console.warn);
    // Reopening repeats every listener's query, so an emulator that is merely slow gets more time.
    timeoutMs = hasAnswered ? PROBE_TIMEOUT_MS : timeoutMs * 2;
  }
}
