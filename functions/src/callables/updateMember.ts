import { HttpsError, type CallableRequest } from 'firebase-functions/https';

import { hasPermission, type Member, type MemberUpdate } from '../../../src/domain';
import { createEnumGuard, isId, isRequiredName } from '../../../src/domain/shape';
import { getInvitationReference, isInvitedRole } from '../members/invitations';
import { requireBusiness, requireMember, saveMember } from '../members/memberships';
import { defineCallable, parseEmail, parseRequest, requireUserId } from '../common/callable';
import { firestore, getBusinessReference, getMemberReference, readData } from '../common/firestore';
import type { Revocation } from '../vouchers/store';

type MemberChange = Partial<Pick<Member, 'role' | 'displayName' | 'removedAt'>>;

const isAction = createEnumGuard<MemberUpdate['action']>([
  'changeRole',
  'rename',
  'remove',
  'withdrawInvitation',
]);

const canSell = (member: Member) => member.removedAt === null && hasPermission(member.role, 'sell');

function parseChange(
  request: CallableRequest<unknown>,
  action: 'changeRole' | 'rename' | 'remove',
): MemberChange {
  switch (action) {
    case 'changeRole':
      return parseRequest(request, { role: isInvitedRole });
    case 'rename':
      return parseRequest(request, { displayName: isRequiredName });
    case 'remove':
      return { removedAt: Date.now() };
  }
}

function applyChange(businessId: string, userId: string, change: MemberChange): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const business = await requireBusiness(businessId, transaction);
    const member = readData<Member>(await transaction.get(getMemberReference(businessId, userId)));
    if (member?.removedAt && change.removedAt) return;
    if (!member || member.removedAt !== null) {
      throw new HttpsError('not-found', `userId "${userId}" is not an active member`);
    }

    const changedMember = { ...member, ...change };
    if (member.role === 'owner' && (changedMember.role !== 'owner' || changedMember.removedAt !== null)) {
      throw new HttpsError('failed-precondition', `userId "${userId}" is the owner, who can only be renamed`);
    }
    saveMember(transaction, business, changedMember);
    if (canSell(member) && !canSell(changedMember)) {
      const revocation: Revocation = { revokedAt: Date.now() };
      transaction.set(getBusinessReference(businessId).collection('revocations').doc(userId), revocation);
    }
  });
}

export const updateMember = defineCallable<'updateMember'>({}, async (request) => {
  const callerId = requireUserId(request);
  const { businessId, action } = parseRequest(request, { businessId: isId, action: isAction });

  if (action === 'withdrawInvitation') {
    await requireMember(businessId, callerId, 'manage');
    await getInvitationReference(businessId, parseEmail(request)).delete();
    return {};
  }

  const { userId } = parseRequest(request, { userId: isId });
  // Any member can rename themselves or leave.
  const isOwnChange = action !== 'changeRole' && userId === callerId;
  await requireMember(businessId, callerId, isOwnChange ? undefined : 'manage');
  await applyChange(businessId, userId, parseChange(request, action));
  return {};
});
