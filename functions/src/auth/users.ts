import { getAuth, type UserRecord } from 'firebase-admin/auth';

import { adminApp } from '../common/firestore';

export const auth = getAuth(adminApp);

async function findUser(email: string): Promise<UserRecord | undefined> {
  const { users } = await auth.getUsers([{ email }]);
  return users[0];
}

// A client can put any address on its own account through the Auth API, which leaves it unverified.
// Only `getOrCreateUserId` marks an address as verified, so only such an account is accepted as its owner.

export async function findVerifiedUserId(email: string): Promise<string | null> {
  const user = await findUser(email);
  return user?.emailVerified ? user.uid : null;
}

/** Call this only for a caller who has proved that they receive mail at `email`. */
export async function getOrCreateUserId(email: string): Promise<string> {
  const user = await findUser(email);
  if (user?.emailVerified) return user.uid;
  if (user) await auth.deleteUser(user.uid);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}
