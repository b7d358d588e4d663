import type { Party, PartyType, Role } from './records';
import type { VoucherDraft } from './voucher/types';

const PERMITTED_ROLES = {
  /** Bills, estimates, customer receipts, new customers and proofs. */
  sell: ['owner', 'staff'],
  /** Items, stock, purchases, payments, journals, returns, cancelling, settings and staff. */
  manage: ['owner'],
  /** Costs, suppliers, postings and every report. */
  viewBooks: ['owner', 'accountant'],
} as const satisfies Record<string, Role[]>;

export type Permission = keyof typeof PERMITTED_ROLES;

export function hasPermission(role: Role, permission: Permission): boolean {
  return PERMITTED_ROLES[permission].some((permittedRole) => permittedRole === role);
}

/** True for the vouchers that staff may create: sales and plain customer receipts. */
function isCounterVoucher(voucher: VoucherDraft): boolean {
  if (voucher.type === 'sale') return voucher.party?.type !== 'supplier';
  return (
    voucher.type === 'receipt' && voucher.party?.type === 'customer' && voucher.originalVoucherId === null
  );
}

export function canCreateVoucher(role: Role, voucher: VoucherDraft): boolean {
  return hasPermission(role, isCounterVoucher(voucher) ? 'sell' : 'manage');
}

/** A record belongs to its creator and to the business's owner. */
export function canEditRecord(
  member: { userId: string; role: Role },
  record: { createdBy: string },
): boolean {
  if (hasPermission(member.role, 'manage')) return true;
  return hasPermission(member.role, 'sell') && record.createdBy === member.userId;
}

/** Staff see customers only. */
export function canViewParty(role: Role, party: Pick<Party, 'type'>): boolean {
  return party.type === 'customer' || hasPermission(role, 'viewBooks');
}

/** Returns the permission needed to add a party of `type`, or a voucher for one. */
export function getPartyPermission(type: PartyType): Permission {
  return type === 'customer' ? 'sell' : 'manage';
}
