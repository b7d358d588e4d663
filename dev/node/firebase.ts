import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { connectToEmulators, createFirebaseClient, type FirebaseClient } from '../../src/services/firebase';
import { DEMO_FIREBASE_OPTIONS } from '../ports';
import { monitorListenStream } from './listenStream';

const monitorsByClient = new WeakMap<FirebaseClient, AbortController>();

/** Returns a client that shares no state with any other, as a separate device would. */
export function createEmulatorClient(): FirebaseClient {
  const client = createFirebaseClient(DEMO_FIREBASE_OPTIONS, inMemoryPersistence, randomUUID());
  connectToEmulators(client, '127.0.0.1');
  const monitor = new AbortController();
  monitorsByClient.set(client, monitor);
  void monitorListenStream(client, monitor.signal);
  return client;
}

export function closeEmulatorClient(client: FirebaseClient): Promise<void> {
  monitorsByClient.get(client)?.abort();
  return deleteApp(client.auth.app);
}
