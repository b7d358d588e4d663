import type { FirebaseClient } from '../services/firebase';
import type { SyncDependencies } from './books';
import { createFirebaseBackend } from './firebase/backend';
import { systemScheduler, type Scheduler } from './runtime/scheduler';
import { createSessionController } from './account/controller';
import type { Session } from './types';

export interface SessionDependencies extends Omit<SyncDependencies, 'backend' | 'scheduler' | 'logError'> {
  firebase: FirebaseClient;
  /** Defaults to the device's clock and timers. */
  scheduler?: Scheduler;
}

export function createSession({
  firebase,
  scheduler = systemScheduler,
  ...rest
}: SessionDependencies): Session {
  return createSessionController({
    ...rest,
    scheduler,
    logError: console.warn,
    backend: createFirebaseBackend(firebase),
  });
}
