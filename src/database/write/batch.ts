import type { Voucher } from '../../domain';
import type { accountTotals, BusinessTotalName, voucherTotals } from '../schema';
import type { Database } from '../types';

/** A voucher with the ordering that the `vouchers` table gave it. */
export interface StoredVoucher {
  voucher: Voucher;
  position: number;
  sortKey: string;
}

/** 1 adds a voucher's effect, and -1 removes it. */
export type Direction = 1 | -1;

export interface ItemChange {
  /** The first and last keys of the moves that were added or removed. Null when there were none. */
  moveKeys: { first: string; last: string } | null;
  qtyMilli: number;
  saleCount: number;
}

/** Null means that the search index has no row. */
export interface TermsChange {
  before: string | null;
  after: string | null;
}

export interface PartyChange {
  balancePaise: number;
  /** The change in the sum of the party's `openItems.remainingPaise`. */
  remainingPaise: number;
}

/** The deltas of one write. Each derived row is updated once, however many vouchers affect it. */
export interface Batch {
  database: Database;
  /** Leaves the rows of `items` as they are. */
  defersItemFigures: boolean;
  items: Map<string, ItemChange>;
  /** By docid. */
  itemTerms: Map<number, TermsChange>;
  parties: Map<string, PartyChange>;
  accountTotals: Map<string, typeof accountTotals.$inferSelect>;
  voucherTotals: Map<string, typeof voucherTotals.$inferSelect>;
  businessTotals: Map<BusinessTotalName, number>;
}

export function createBatch(database: Database, { defersItemFigures = false } = {}): Batch {
  return {
    database,
    defersItemFigures,
    items: new Map(),
    itemTerms: new Map(),
    parties: new Map(),
    accountTotals: new Map(),
    voucherTotals: new Map(),
    businessTotals: new Map(),
  };
}

export function getOrInsert<Key, Value>(map: Map<Key, Value>, key: Key, initialValue: Value): Value {
  const value = map.get(key);
  if (value !== undefined) return value;
  map.set(key, initialValue);
  return initialValue;
}

export function getItemChange(batch: Batch, itemId: string): ItemChange {
  return getOrInsert(batch.items, itemId, { moveKeys: null, qtyMilli: 0, saleCount: 0 });
}

export function getPartyChange(batch: Batch, partyId: string): PartyChange {
  return getOrInsert(batch.parties, partyId, { balancePaise: 0, remainingPaise: 0 });
}
