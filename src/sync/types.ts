import type { StoreApi } from 'zustand/vanilla';

import type { Database } from '../database/types';
import type {
  Business,
  BusinessProfile,
  CalendarDate,
  CollectionRecord,
  Estimate,
  Member,
  Membership,
  Role,
  Voucher,
  VoucherContext,
  VoucherDraft,
  VoucherErrorCode,
} from '../domain';
import type { KeyValueStorage } from '../services/storage';

/** A photo in the device's `FileStore` that waits for upload. */
export interface AttachmentUpload {
  attachmentId: string;
  voucherId: string | null;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** One outbox entry. Its parts are saved together or not at all. */
export type Change =
  | { kind: 'voucher'; voucher: Voucher }
  /** Records, and the opening vouchers that belong to them. */
  | { kind: 'records'; records: CollectionRecord[]; vouchers: Voucher[] }
  /** Only the edited fields, so that another device's edit of other fields stays. */
  | { kind: 'profile'; fields: Partial<BusinessProfile> }
  | { kind: 'attachment'; upload: AttachmentUpload }
  | { kind: 'attachmentRemoval'; attachmentId: string };

export type RefusalReason =
  | VoucherErrorCode
  | 'awaitingOwner'
  | 'notImage'
  | 'fileTooLarge'
  | 'tooManyAttachments'
  | 'voucherMissing'
  | 'serverError';

export interface RejectedChange {
  key: string;
  change: Change;
  reason: RefusalReason;
  savedAt: number;
  /** For 'openingChanged': the adjustments that this device made while it still showed the refused opening. */
  laterAdjustmentIds?: string[];
}

export interface SyncStatus {
  /** False without a network, and when the network does not reach the server. */
  isOnline: boolean;
  isSyncing: boolean;
  pendingCount: number;
  oldestPendingAt: number | null;
  lastSyncedAt: number | null;
  /** False on a new device until items and parties have arrived. Billing waits for it. */
  hasRecords: boolean;
  /** Null once the device has downloaded the whole history. */
  historyProgress: { loadedCount: number; totalCount: number } | null;
}

export interface BooksState {
  business: Business;
  /** The signed-in user. */
  member: Member;
  /** Everyone who is or was a member. */
  members: Member[];
  status: SyncStatus;
  rejectedChanges: RejectedChange[];
  /** Increases after each write to the database, so that screens query again. */
  revision: number;
}

export type BooksEvent =
  | { type: 'changeRefused'; rejected: RejectedChange }
  /** The items fell to their reorder level. A first sync or a rebuild never raises this event. */
  | { type: 'lowStock'; itemIds: string[] };

/** The books of one business, opened for one user. No method waits for the network unless it says so. */
export interface Books {
  /** For queries only. Every write goes through the methods below. */
  readonly database: Database;
  /** Storage scoped to this user and business, for carts, held bills and preferences. */
  readonly storage: KeyValueStorage;
  readonly store: StoreApi<BooksState>;

  /** The device's time, corrected by its last known offset from the server's. */
  getNow(): number;
  getToday(): CalendarDate;
  /** True when the device's date is before the last server time seen, or over 30 days after it. */
  needsDateConfirmation(): boolean;
  confirmDate(): void;

  /** Defaults to a new id and today's date. */
  createVoucherContext(fields?: { id?: string; date?: CalendarDate }): VoucherContext;
  /** Metadata for a record that this user creates. `saveRecords` sets `updatedAt`. */
  createRecordMetadata(id?: string): { id: string; createdBy: string; updatedAt: number; deleted: false };
  reserveEstimateNumber(estimate: Pick<Estimate, 'date'>): Promise<string>;

  /**
   * Validates, numbers, queues and applies `draft`. Throws a `VoucherError` when it is invalid,
   * locked or not permitted. Saving an id again returns the voucher that was saved first.
   */
  saveVoucher(draft: VoucherDraft): Promise<Voucher>;
  /** Saves up to 500 `records` and their `openingVouchers` as one change. */
  saveRecords(records: CollectionRecord[], openingVouchers?: VoucherDraft[]): Promise<void>;
  saveProfile(fields: Partial<BusinessProfile>): Promise<void>;
  saveAttachment(upload: AttachmentUpload): Promise<void>;
  /** Removes a proof from every device. Throws a `VoucherError` unless the user is its uploader or the owner. */
  removeAttachment(attachmentId: string): Promise<void>;

  retryRejectedChange(key: string): Promise<void>;
  discardRejectedChange(key: string): Promise<void>;
  /** Pushes and pulls now. Resolves when that attempt ends, whether or not it succeeded. */
  syncNow(): Promise<void>;
  /** Resolves with the voucher once it is posted, or in its current state after `timeoutMs` or when offline. */
  waitForFinalNumber(voucherId: string, timeoutMs: number): Promise<Voucher | null>;

  subscribe(listener: (event: BooksEvent) => void): () => void;
  close(): Promise<void>;
}

export interface SessionUser {
  userId: string;
  email: string;
}

/** What the server lacks of one business's changes on this device. */
export interface OutboxSummary {
  businessId: string;
  /** Null when the user has been removed from the business. */
  role: Role | null;
  pendingCount: number;
  rejectedCount: number;
}

export type SessionState =
  | { phase: 'starting' }
  | { phase: 'signedOut' }
  /** Signed in, while the memberships or the books load. */
  | { phase: 'opening'; user: SessionUser }
  | { phase: 'failed'; user: SessionUser | null; cause: 'network' | 'storage' }
  /** `memberships` lists the businesses that invited the user during this phase. */
  | { phase: 'needsBusiness'; user: SessionUser; memberships: Membership[] }
  | { phase: 'ready'; user: SessionUser; memberships: Membership[]; books: Books };

/** An event of a business that is not on screen. */
export type SessionEvent =
  | { type: 'joinedBusiness'; membership: Membership }
  | { type: 'changeRefused'; membership: Membership; rejected: RejectedChange };

/** The signed-in user and the business that is open. It survives a restart without a network. */
export interface Session {
  readonly store: StoreApi<SessionState>;
  /** Restores the stored session. Also retries after the 'failed' phase. */
  start(): Promise<void>;
  signIn(customToken: string): Promise<void>;
  /** Calls the server, then opens the new business. */
  createBusiness(request: { businessId: string; profile: BusinessProfile; ownerName: string }): Promise<void>;
  /** Rejects, and returns to the business that was open, when the other one cannot be opened. */
  switchBusiness(businessId: string): Promise<void>;
  /** Summarises the outbox of each business that the user has opened on this device. */
  listOutboxes(): Promise<OutboxSummary[]>;
  /** Like `Books.syncNow`, for the open business and every other one with pending changes. */
  syncNow(): Promise<void>;
  /** Keeps the user's outbox for their next sign-in. */
  signOut(): Promise<void>;
  /** Signs out and deletes everything that this device stores for the user. */
  eraseLocalData(): Promise<void>;
  subscribe(listener: (event: SessionEvent) => void): () => void;
  stop(): Promise<void>;
}
