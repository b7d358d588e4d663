import type {
  Attachment,
  Business,
  BusinessProfile,
  CallableErrorReason,
  Callables,
  CollectionRecord,
  Member,
  Membership,
  PostedVoucher,
  RecordCollection,
  Role,
  Voucher,
} from '../domain';
import type { BooksId } from './storage';
import type { SessionUser } from './types';

export type Unsubscribe = () => void;

export type TransportErrorKind =
  /** No response came from the server. */
  | 'unreachable'
  /** The server asks for a retry: contention, quota or an expired token. */
  | 'busy'
  /** The security rules or the caller's role forbid the request. */
  | 'denied'
  /** Any other error response. */
  | 'failed';

export class TransportError extends Error {
  constructor(
    readonly kind: TransportErrorKind,
    message: string,
    readonly reason: CallableErrorReason | null = null,
  ) {
    super(message);
    this.name = 'TransportError';
  }
}

/** True when the server answered `error` and the same request would get the same answer. */
export function isPermanentError(error: unknown): error is TransportError {
  return error instanceof TransportError && (error.kind === 'denied' || error.kind === 'failed');
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof TransportError && error.kind === 'unreachable';
}

/** Passes `error` to `logError` unless it comes from the network or the server, which is routine. */
export function logDeviceError({ logError }: { logError(error: unknown): void }, error: unknown): void {
  if (!(error instanceof TransportError)) logError(error);
}

/** The collections that are pulled in the order of their server timestamps. */
export type PulledCollection = RecordCollection | 'attachments';

/** A position in (server timestamp, id) order. A null `id` is before every document of that timestamp. */
export interface PullCursor {
  timeMicros: number;
  id: string | null;
}

export interface PulledDocument {
  id: string;
  timeMicros: number;
  /** Not validated. */
  data: unknown;
}

export type ChangeNotice =
  /** The most recently written documents of `collection`, which may not be all that changed. */
  | { source: 'documents'; collection: PulledCollection; documents: PulledDocument[] }
  | { source: 'vouchers'; latestSequence: number }
  /** The business or its members changed. */
  | { source: 'profile' };

export interface ChangeListener {
  onChange(notice: ChangeNotice): void;
  /** The connection to the server was lost, and the subscription continues. */
  onDisconnect(): void;
  /** The subscription failed, and delivers nothing further. */
  onError(): void;
}

/** The server, as one member of one business reaches it. Every request rejects with a `TransportError`. */
export interface Transport {
  finalizeVouchers(vouchers: Voucher[]): Promise<Callables['finalizeInvoiceNumber']['response']>;
  /** Writes all of `records` or none. */
  writeRecords(records: CollectionRecord[]): Promise<void>;
  writeProfile(fields: Partial<BusinessProfile>, updatedAt: number): Promise<void>;
  uploadAttachment(
    request: Omit<Callables['uploadAttachment']['request'], 'businessId'>,
  ): Promise<Attachment>;
  removeAttachment(attachmentId: string): Promise<void>;

  getBusiness(): Promise<Business>;
  getMembers(): Promise<Member[]>;
  /** Returns the unvalidated document, or null when it does not exist. */
  getRecord(collection: RecordCollection, id: string): Promise<unknown>;
  getDocuments(
    collection: PulledCollection,
    after: PullCursor | null,
    limit: number,
  ): Promise<PulledDocument[]>;
  /** Staff receive redacted copies, whose sequences have gaps. */
  getVouchers(afterSequence: number, limit: number): Promise<PostedVoucher[]>;
  getLatestSequence(): Promise<number>;
  watchChanges(collections: readonly PulledCollection[], listener: ChangeListener): Unsubscribe;

  /** Rejects the requests in progress and all later ones. */
  close(): void;
}

/** The server's account operations. */
export interface Backend {
  signIn(customToken: string): Promise<SessionUser>;
  signOut(): Promise<void>;
  /** Calls `listener` with the authenticated user's id once it is known, and on each change. */
  watchUserId(listener: (userId: string | null) => void): Unsubscribe;
  getMemberships(userId: string): Promise<Membership[]>;
  watchMemberships(
    userId: string,
    listener: (memberships: Membership[]) => void,
    onError: () => void,
  ): Unsubscribe;
  createBusiness(request: Callables['createBusiness']['request']): Promise<Business>;
  createTransport(member: BooksId & { role: Role }): Transport;
}
