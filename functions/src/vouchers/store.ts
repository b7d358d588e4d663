import type { Account, Business, Item, Member, Party, RejectedVoucher, Voucher } from '../../../src/domain';

export interface Counters {
  lastSequence: number;
  lastCounterBySeries: Record<string, number>;
}

/** Records when a member last lost the right to sell. Its id is the member's user id. */
export interface Revocation {
  revokedAt: number;
}

/** Records that the owner discarded a held voucher, so that a resend is refused. Its id is the voucher's. */
export interface DiscardedVoucher {
  discardedAt: number;
}

/** The items of a posted opening voucher, cancelled or not. Its id is the voucher's. */
export interface OpeningStock {
  voucherId: string;
  itemIds: string[];
}

/** The progress of a one-time pass over stored vouchers, in id order. */
export interface Upgrade {
  lastVoucherId: string | null;
  isComplete: boolean;
}

/** Document types by the name of their collection under a business. */
export interface BusinessDocuments {
  members: Member;
  revocations: Revocation;
  counters: Counters;
  vouchers: Voucher;
  staffVouchers: Voucher;
  rejectedVouchers: RejectedVoucher;
  discardedVouchers: DiscardedVoucher;
  openingStocks: OpeningStock;
  upgrades: Upgrade;
  parties: Party;
  items: Item;
  accounts: Account;
}

export type BusinessCollection = keyof BusinessDocuments;

export type VoucherLinkField = 'originalVoucherId' | 'convertedFromEstimateId';

/** A serializable transaction on one business. Every read must precede the first write. */
export interface BusinessTransaction {
  getBusiness(): Promise<Business | null>;
  /** Returns the documents that exist, by id. `ids` may be empty or hold duplicates. */
  getAll<Collection extends BusinessCollection>(
    collection: Collection,
    ids: readonly string[],
  ): Promise<Map<string, BusinessDocuments[Collection]>>;
  /** Returns those of `ids` that exist, without reading their fields. */
  findExistingIds(collection: BusinessCollection, ids: readonly string[]): Promise<Set<string>>;
  /** Returns the posted vouchers whose `field` is one of `ids`. */
  findVouchers(field: VoucherLinkField, ids: readonly string[]): Promise<Voucher[]>;
  /** Returns the opening stocks that list any of `itemIds`. The result may hold duplicates. */
  findOpeningStocks(itemIds: readonly string[]): Promise<OpeningStock[]>;
  /** Returns a page of the posted opening vouchers, in id order. A null `afterId` selects the first page. */
  listOpeningVouchers(afterId: string | null, limit: number): Promise<Voucher[]>;
  set<Collection extends BusinessCollection>(
    collection: Collection,
    id: string,
    document: BusinessDocuments[Collection],
  ): void;
  delete(collection: BusinessCollection, id: string): void;
}

export interface VoucherStore {
  /** Commits all the writes of `operation` or none. It may run `operation` more than once. */
  runTransaction<Result>(
    businessId: string,
    operation: (transaction: BusinessTransaction) => Promise<Result>,
  ): Promise<Result>;
}
