import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { doc, getDocFromServer, onSnapshot, type DocumentSnapshot } from 'firebase/firestore';
import sortBy from 'lodash/sortBy';

import type { Membership } from '../../domain';
import type { FirebaseClient } from '../../services/firebase';
import type { Backend } from '../transport';
import { callFunction } from './callFunction';
import { toTransportError } from './errors';
import { runWithTimeout } from './timeout';
import { createFirebaseTransport } from './transport';
import { isFromServer, LISTEN_OPTIONS } from './watchChanges';

function readMemberships(snapshot: DocumentSnapshot): Membership[] {
  const membershipsByBusiness: Record<string, Membership> = snapshot.get('memberships') ?? {};
  return sortBy(Object.values(membershipsByBusiness), ['businessName', 'businessId']);
}

export function createFirebaseBackend(firebase: FirebaseClient): Backend {
  const { auth, firestore } = firebase;
  const getUserReference = (userId: string) => doc(firestore, 'users', userId);

  return {
    async signIn(customToken) {
      const { user } = await signInWithCustomToken(auth, customToken);
      return { userId: user.uid, email: user.email ?? '' };
    },
    signOut: () => signOut(auth),
    watchUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
    async getMemberships(userId) {
      try {
        return readMemberships(await runWithTimeout(() => getDocFromServer(getUserReference(userId))));
      } catch (error) {
        throw toTransportError(error);
      }
    },
    watchMemberships: (userId, listener, onError) =>
      onSnapshot(getUserReference(userId), LISTEN_OPTIONS, {
        next: (snapshot) => isFromServer(snapshot) && listener(readMemberships(snapshot)),
        error: onError,
      }),
    createBusiness: async (request) => (await callFunction(firebase, 'createBusiness', request)).business,
    createTransport: (member) => createFirebaseTransport(firebase, member),
  };
}
