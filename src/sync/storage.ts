import type { KeyValueStorage } from '../services/storage';

/** Returns a view of the keys of `storage` that are under `scope`. */
export function createScopedStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${scope}/`;
  const addPrefix = (key: string) => prefix + key;
  const removePrefix = (key: string) => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(removePrefix),
    multiGet: async (keys) =>
      (await storage.multiGet(keys.map(addPrefix))).map(
        ([key, value]) => [removePrefix(key), value] as const,
      ),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
  };
}

/** Holds what every user of the device shares: the clock's offset and the provisional counters. */
export function getDeviceStorage(storage: KeyValueStorage): KeyValueStorage {
  return createScopedStorage(storage, 'device');
}

export function getUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  return createScopedStorage(storage, `users/${userId}`);
}

export interface BooksId {
  userId: string;
  businessId: string;
}

export function getBooksStorage(storage: KeyValueStorage, { userId, businessId }: BooksId): KeyValueStorage {
  return createScopedStorage(getUserStorage(storage, userId), `businesses/${businessId}`);
}

/** The part of the books' storage that features use, as `Books.storage`. */
export function getFeatureStorage(storage: KeyValueStorage, booksId: BooksId): KeyValueStorage {
  return createScopedStorage(getBooksStorage(storage, booksId), 'app');
}

export async function readJson<Value>(storage: KeyValueStorage, key: string): Promise<Value | null> {
  const json = await storage.getItem(key);
  return json === null ? null : JSON.parse(json);
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await removeKeys(storage, await storage.getAllKeys());
}
