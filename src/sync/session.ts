import type { FirebaseClient } from '../services/firebase';
import { createSessionController } from './account/controller';
import type { SyncDependencies } from './books';
import { createFirebaseBackend } from './firebase/backend';
import type { Session } from './types';

export interface SessionDependencies extends Omit<SyncDependencies, 'backend' | 'logError'> {
  firebase: FirebaseClient;
}

export function createSession({ firebase, ...rest }: SessionDependencies): Session {
  return createSessionController({
    ...rest,
    logError: console.warn,
    backend: createFirebaseBackend(firebase),
  });
}
