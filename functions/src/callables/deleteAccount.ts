import partition from 'lodash/partition';

import type { Business, Member, Membership } from '../../../src/domain';
import { createArrayGuard, isNameText } from '../../../src/domain/shape';
import { auth } from '../auth/users';
import { queryInvitations } from '../members/invitations';
import { getActiveMembers, saveMember, type UserDocument } from '../members/memberships';
import { createReasonError, defineCallable, parseRequest, requireUserId } from '../common/callable';
import {
  firestore,
  getBusinessReference,
  getMemberReference,
  getUserReference,
  readData,
} from '../common/firestore';

const MAX_BUSINESS_NAMES = 1000;

async function requireConfirmation({ businessId }: Membership, businessNames: string[]): Promise<void> {
  const business = readData<Business>(await getBusinessReference(businessId).get());
  if (business && !businessNames.some((name) => name.trim() === business.name.trim())) {
    const message = `businessNames lacks the name of business "${businessId}"`;
    throw createReasonError('failed-precondition', 'nameMismatch', message);
  }
}

/** The member document stays, because the business's bills name their seller. */
function leaveBusiness({ businessId, businessName }: Membership, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const member = readData<Member>(await transaction.get(getMemberReference(businessId, userId)));
    if (!member) return;
    saveMember(transaction, { id: businessId, name: businessName }, { ...member, removedAt: Date.now() });
  });
}

/** Also covers the businesses that removed the user earlier, which their memberships no longer list. */
async function eraseMemberEmails(userId: string): Promise<void> {
  const { docs } = await firestore.collectionGroup('members').where('userId', '==', userId).get();
  for (const member of docs) await member.ref.update({ email: '' });
}

async function deleteBusiness({ businessId, businessName }: Membership): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const members = await getActiveMembers(transaction, businessId);
    const invitations = await transaction.get(queryInvitations('businessId', businessId));
    for (const invitation of invitations.docs) transaction.delete(invitation.ref);
    for (const member of members.filter(({ role }) => role !== 'owner')) {
      saveMember(transaction, { id: businessId, name: businessName }, { ...member, removedAt: Date.now() });
    }
  });

  // Without members nobody can write, and the business document reserves its id until the data is gone.
  const reference = getBusinessReference(businessId);
  await firestore.recursiveDelete(reference.collection('members'));
  for (const collection of await reference.listCollections()) await firestore.recursiveDelete(collection);
  await reference.delete();
}

/** The user document and the account go last, so that calling again completes an interrupted deletion. */
export const deleteAccount = defineCallable<'deleteAccount'>(
  { memory: '512MiB', timeoutSeconds: 1800 },
  async (request) => {
    const userId = requireUserId(request);
    const { businessNames } = parseRequest(request, {
      businessNames: createArrayGuard(isNameText, MAX_BUSINESS_NAMES),
    });
    const user = readData<UserDocument>(await getUserReference(userId).get());
    const [owned, joined] = partition(Object.values(user?.memberships ?? {}), ({ role }) => role === 'owner');

    for (const membership of owned) await requireConfirmation(membership, businessNames);
    for (const membership of owned) await deleteBusiness(membership);
    for (const membership of joined) await leaveBusiness(membership, userId);
    await eraseMemberEmails(userId);
    await getUserReference(userId).delete();
    // Unlike deleteUser, this succeeds when an earlier call has already deleted the account.
    const { errors } = await auth.deleteUsers([userId]);
    if (errors[0]) throw errors[0].error;
    return {};
  },
);
