import isEqual from 'lodash/isEqual';

import type { KeyValueStorage } from '../services/storage';
import type { ServerProfile } from './booksState';
import { readJson, writeJson } from './storage';
import type { Transport } from './transport';

const PROFILE_KEY = 'profile';

/** Keeps the business and its members on the device, so that the books open offline. */
export interface ProfileCache {
  getProfile(): ServerProfile;
  /** Ignores a `business` that is older than the stored one. */
  updateProfile(fields: Partial<ServerProfile>): Promise<void>;
}

export async function fetchProfile(transport: Transport): Promise<ServerProfile> {
  const [business, members] = await Promise.all([transport.getBusiness(), transport.getMembers()]);
  return { business, members };
}

/** Needs the network only when `storage` has no profile yet. */
export async function loadProfileCache(
  storage: KeyValueStorage,
  transport: Transport,
): Promise<ProfileCache> {
  const storedProfile = await readJson<ServerProfile>(storage, PROFILE_KEY);
  let profile = storedProfile ?? (await fetchProfile(transport));
  if (!storedProfile) await writeJson(storage, PROFILE_KEY, profile);

  return {
    getProfile: () => profile,
    async updateProfile({ business = profile.business, members = profile.members }) {
      const isOlder = business.updatedAt < profile.business.updatedAt;
      const nextProfile = { business: isOlder ? profile.business : business, members };
      if (isEqual(nextProfile, profile)) return;
      await writeJson(storage, PROFILE_KEY, nextProfile);
      profile = nextProfile;
    },
  };
}
