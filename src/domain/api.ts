import type { Attachment, Business, BusinessProfile, Role } from './records';
import type { VoucherErrorCode } from './voucher/errors';
import type { PostedVoucher, Voucher } from './voucher/types';

export const FUNCTIONS_REGION = 'asia-south1';

/** An entry of `users/{uid}.memberships`, keyed by business id. */
export interface Membership {
  businessId: string;
  businessName: string;
  role: Role;
  /** When an invitation was accepted. Absent for the owner, and for members who joined under an earlier version. */
  joinedAt?: number;
}

export type InvitedRole = Exclude<Role, 'owner'>;

export interface Invitation {
  email: string;
  displayName: string;
  role: InvitedRole;
  invitedAt: number;
}

export type FinalizeResult =
  | { id: string; status: 'posted'; number: string; sequence: number; postedAt: number }
  /** The creator lost the role while offline, and the owner decides whether to post the voucher. */
  | { id: string; status: 'awaitingOwner' }
  | { id: string; status: 'refused'; code: VoucherErrorCode };

/** A document of `rejectedVouchers`. */
export interface RejectedVoucher {
  voucher: Voucher;
  receivedAt: number;
}

export type VerifyCodeResponse =
  | { status: 'verified'; customToken: string }
  | { status: 'wrong'; attemptsLeft: number }
  | { status: 'expired' }
  | { status: 'locked' };

export type MemberUpdate =
  | { action: 'changeRole'; userId: string; role: InvitedRole }
  | { action: 'rename'; userId: string; displayName: string }
  | { action: 'remove'; userId: string }
  | { action: 'withdrawInvitation'; email: string };

/** `details.reason` of an error from a callable function, for the failures that a user can correct. */
export type CallableErrorReason =
  | 'rateLimited'
  | 'mailFailed'
  | 'alreadyMember'
  | 'notImage'
  | 'fileTooLarge'
  | 'tooManyAttachments'
  | 'voucherMissing'
  | 'attachmentRemoved'
  | 'nameMismatch';

type Empty = Record<string, never>;

/** The request and response of each callable function. */
export interface Callables {
  requestCode: {
    request: { email: string };
    response: { status: 'sent' | 'throttled'; resendAfterSeconds: number };
  };
  verifyCode: { request: { email: string; code: string }; response: VerifyCodeResponse };
  /** The client generates `businessId`, so a repeated call creates nothing. */
  createBusiness: {
    request: { businessId: string; profile: BusinessProfile; ownerName: string };
    response: { business: Business };
  };
  inviteStaff: { request: { businessId: string } & Omit<Invitation, 'invitedAt'>; response: Empty };
  listInvitations: { request: { businessId: string }; response: { invitations: Invitation[] } };
  updateMember: { request: { businessId: string } & MemberUpdate; response: Empty };
  /** With no `vouchers` it only reports the server's time. */
  finalizeInvoiceNumber: {
    request: { businessId: string; vouchers: Voucher[] };
    response: { results: FinalizeResult[]; serverTime: number };
  };
  resolveRejectedVoucher: {
    request: { businessId: string; voucherId: string; action: 'post' | 'discard' };
    response: { result: FinalizeResult | null };
  };
  uploadAttachment: {
    request: { businessId: string; attachmentId: string; voucherId: string | null; base64: string };
    response: { attachment: Attachment; fileUrl: string };
  };
  downloadAttachment: {
    request: { businessId: string; attachmentId: string };
    response: { mimeType: string; base64: string };
  };
  /** Also succeeds for a proof that is already removed, or not yet uploaded. */
  removeAttachment: { request: { businessId: string; attachmentId: string }; response: Empty };
  /** `businessNames` confirms the deletion of every business that the caller owns. */
  deleteAccount: { request: { businessNames: string[] }; response: Empty };
}

export type CallableName = keyof Callables;

export function isPosted(voucher: Voucher): voucher is PostedVoucher {
  return voucher.sequence !== null;
}
