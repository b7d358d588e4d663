import chunk from 'lodash/chunk';
import difference from 'lodash/difference';

import type { CollectionRecord, Voucher } from '../../domain';
import type { KeyValueStorage } from '../../services/storage';
import { countJsonBytes, splitIntoBatches } from '../batches';
import { removeKeys, writeJson } from '../storage';
import type { Change, RejectedChange } from '../types';

// AsyncStorage on Android cannot read a row above about 2 MB.
const MAX_VALUE_BYTES = 800_000;
const KEY_DIGIT_COUNT = 12;
/** A page is parsed without yielding, and an entry of an import is about 100 kB. */
const KEYS_PER_READ = 10;
const PART_PREFIX = 'parts/';

interface EntryFields {
  key: string;
  change: Change;
  savedAt: number;
}

export type PendingEntry = EntryFields & { status: 'pending' };
export type RejectedEntry = RejectedChange & { status: 'rejected' };
export type OutboxEntry = PendingEntry | RejectedEntry;

/** A large change keeps its records and vouchers in parts, which its entry names. */
type StoredEntry = OutboxEntry & { partKeys: string[] };

interface Part {
  records: CollectionRecord[];
  vouchers: Voucher[];
}

/** Persists outbox entries. Each write commits with one key, because `multiSet` is not atomic on iOS. */
export interface EntryStore {
  /** Keys sort in the order of their creation. */
  createKey(): string;
  writeEntry(entry: OutboxEntry): Promise<void>;
  removeEntries(keys: readonly string[]): Promise<void>;
}

function splitChange(change: Change): { change: Change; parts: Part[] } {
  if (change.kind !== 'records' || countJsonBytes(change) <= MAX_VALUE_BYTES) return { change, parts: [] };
  const limits = { maxCount: Infinity, maxBytes: MAX_VALUE_BYTES };
  return {
    change: { kind: 'records', records: [], vouchers: [] },
    parts: [
      ...Array.from(splitIntoBatches(change.records, limits), (records) => ({ records, vouchers: [] })),
      ...Array.from(splitIntoBatches(change.vouchers, limits), (vouchers) => ({ records: [], vouchers })),
    ],
  };
}

function joinParts(parts: Part[]): Change {
  return {
    kind: 'records',
    records: parts.flatMap((part) => part.records),
    vouchers: parts.flatMap((part) => part.vouchers),
  };
}

async function readValues<Value>(storage: KeyValueStorage, keys: readonly string[]): Promise<Value[]> {
  const jsonByKey = new Map(await storage.multiGet(keys));
  return keys.flatMap((key) => {
    const json = jsonByKey.get(key);
    return json ? [JSON.parse(json)] : [];
  });
}

/** Passes the stored entries to `onEntry`, oldest first. The UI runs while it waits for each page. */
export async function loadEntryStore(
  storage: KeyValueStorage,
  onEntry: (entry: OutboxEntry) => void,
): Promise<EntryStore> {
  const allKeys = await storage.getAllKeys();
  const allPartKeys = allKeys.filter((key) => key.startsWith(PART_PREFIX));
  const entryKeys = difference(allKeys, allPartKeys).sort();
  const partKeysByEntry = new Map<string, string[]>();
  let lastCounter = allKeys.reduce((max, key) => Math.max(max, Number(key.slice(-KEY_DIGIT_COUNT))), 0);

  for (const pageKeys of chunk(entryKeys, KEYS_PER_READ)) {
    for (const { partKeys, ...entry } of await readValues<StoredEntry>(storage, pageKeys)) {
      if (partKeys.length > 0) {
        entry.change = joinParts(await readValues(storage, partKeys));
        partKeysByEntry.set(entry.key, partKeys);
      }
      onEntry(entry);
    }
  }

  // A part that no entry names is unreachable. If removing it fails, the next load removes it.
  const removeParts = (partKeys: string[]) => removeKeys(storage, partKeys).catch(() => undefined);
  await removeParts(difference(allPartKeys, [...partKeysByEntry.values()].flat()));

  const createKey = () => String(++lastCounter).padStart(KEY_DIGIT_COUNT, '0');

  async function writeEntry(entry: OutboxEntry) {
    const { change, parts } = splitChange(entry.change);
    const partKeys: string[] = [];
    for (const part of parts) {
      const partKey = PART_PREFIX + createKey();
      await writeJson(storage, partKey, part);
      partKeys.push(partKey);
    }
    await writeJson(storage, entry.key, { ...entry, change, partKeys } satisfies StoredEntry);
    await removeParts(partKeysByEntry.get(entry.key) ?? []);
    partKeysByEntry.set(entry.key, partKeys);
  }

  async function removeEntries(keys: readonly string[]) {
    await removeKeys(storage, keys);
    await removeParts(keys.flatMap((key) => partKeysByEntry.get(key) ?? []));
    keys.forEach((key) => partKeysByEntry.delete(key));
  }

  return { createKey, writeEntry, removeEntries };
}
