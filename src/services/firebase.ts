import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '../domain';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** Points `client` at the local emulators, on the ports in firebase.json. */
export function connectToEmulators(client: FirebaseClient, host: string): void {
  connectAuthEmulator(client.auth, `http://${host}:9099`, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, host, 8080);
  connectFunctionsEmulator(client.functions, host, 5001);
}
