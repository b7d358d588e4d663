import { finalizeVouchers } from '../../functions/src/vouchers/finalizeVouchers';
import { buildBusiness, buildContext, buildPendingVoucher } from './builders';
import { createMemoryVoucherStore } from './serverMemoryStore';

/** The time at which `buildContext` creates vouchers: 11:30 in India on 15 June 2026. */
export const NOW = buildContext().createdAt;

/** An in-memory business with three members, whose user ids are their roles. */
export function createLedger(businessFields = {}) {
  const memory = createMemoryVoucherStore(buildBusiness(businessFields));
  for (const role of ['owner', 'staff', 'accountant'] as const) {
    memory.documents.members.set(role, { userId: role, email: '', displayName: role, role, removedAt: null });
  }

  /** Sends `drafts` in one call. Returns the number, refusal code or status of each. */
  async function pushVouchers(drafts, { userId = drafts[0].createdBy, now = NOW } = {}) {
    const vouchers = drafts.map(buildPendingVoucher);
    const results = await finalizeVouchers(memory.store, { businessId: 'business', userId, vouchers, now });
    return results.map((result) => {
      if (result.status === 'posted') return result.number;
      return result.status === 'refused' ? result.code : result.status;
    });
  }

  /** Applies `memberFields` to the staff member, and records that they lost the right to sell. */
  function revokeStaff(memberFields) {
    memory.documents.members.set('staff', { ...memory.documents.members.get('staff'), ...memberFields });
    memory.documents.revocations.set('staff', { revokedAt: NOW });
  }

  return { ...memory, pushVouchers, revokeStaff };
}
