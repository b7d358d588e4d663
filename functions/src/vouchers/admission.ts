import {
  canCreateVoucher,
  DAY_MS,
  getIndiaDate,
  HOUR_MS,
  MINUTE_MS,
  validateVoucher,
  type Member,
  type Role,
  type Voucher,
  type VoucherErrorCode,
} from '../../../src/domain';
import { isPendingVoucher } from '../../../src/domain/voucher/schema';
import type { Revocation } from './store';

/** Covers a clock that was set for the wrong time zone: India is 5.5 hours ahead of UTC. */
const CLOCK_TOLERANCE_MS = 6 * HOUR_MS;
const MIDNIGHT_TOLERANCE_MS = 10 * MINUTE_MS;
const REVOCATION_GRACE_MS = 30 * DAY_MS;

export interface Sender {
  userId: string;
  member: Member | undefined;
  revocation: Revocation | undefined;
}

/** What a voucher's own content and its sender's role allow, before the books are consulted. */
export type Admission =
  { action: 'post' | 'holdForOwner'; voucher: Voucher } | { action: 'refuse'; code: VoucherErrorCode };

/** Compares with `createdAt`, not the server's time, because an offline bill can arrive days late. */
function isDatedOnCreationDay({ date, createdAt }: Voucher): boolean {
  return (
    date >= getIndiaDate(createdAt - MIDNIGHT_TOLERANCE_MS) &&
    date <= getIndiaDate(createdAt + MIDNIGHT_TOLERANCE_MS)
  );
}

function isPermitted(role: Role, voucher: Voucher): boolean {
  return canCreateVoucher(role, voucher) && (role !== 'staff' || isDatedOnCreationDay(voucher));
}

export function admitVoucher(value: unknown, sender: Sender, now: number): Admission {
  const { userId, member, revocation } = sender;
  if (!member) return { action: 'refuse', code: 'notMember' };
  if (!isPendingVoucher(value) || value.createdBy !== userId) return { action: 'refuse', code: 'malformed' };

  const isActive = member.removedAt === null;
  const canPost = isActive && isPermitted(member.role, value);
  const wasRecentlyStaff = revocation !== undefined && now - revocation.revokedAt <= REVOCATION_GRACE_MS;
  if (!canPost && !(wasRecentlyStaff && isPermitted('staff', value))) {
    return { action: 'refuse', code: isActive ? 'roleNotAllowed' : 'notMember' };
  }

  if (value.date > getIndiaDate(now + CLOCK_TOLERANCE_MS)) return { action: 'refuse', code: 'futureDate' };
  const [code] = validateVoucher(value);
  return code ? { action: 'refuse', code } : { action: canPost ? 'post' : 'holdForOwner', voucher: value };
}
