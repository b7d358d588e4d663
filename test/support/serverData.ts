import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEMO_PROJECT_ID } from '../../dev/ports';
import { emulators } from '../../firebase.json';

process.env.FIRESTORE_EMULATOR_HOST = `127.0.0.1:${emulators.firestore.port}`;
// Keeps the Google auth library from probing for a cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

/** Reads and writes the emulator's data without the rules. */
export const adminFirestore = getFirestore(initializeApp({ projectId: DEMO_PROJECT_ID }, 'serverData'));

export async function readDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}

export async function readCollection(path: string) {
  return (await adminFirestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
}
