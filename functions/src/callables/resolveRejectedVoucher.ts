import { createEnumGuard, isId } from '../../../src/domain/shape';
import { requireMember } from '../members/memberships';
import { defineCallable, parseRequest, requireUserId } from '../common/callable';
import { firestoreVoucherStore } from '../vouchers/firestoreStore';
import { resolveVoucher } from '../vouchers/resolveVoucher';

export const resolveRejectedVoucher = defineCallable<'resolveRejectedVoucher'>({}, async (request) => {
  const userId = requireUserId(request);
  const decision = parseRequest(request, {
    businessId: isId,
    voucherId: isId,
    action: createEnumGuard(['post', 'discard']),
  });
  await requireMember(decision.businessId, userId, 'manage');
  return { result: await resolveVoucher(firestoreVoucherStore, { ...decision, now: Date.now() }) };
});
