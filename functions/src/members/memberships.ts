import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  hasPermission,
  type Business,
  type Member,
  type Membership,
  type Permission,
} from '../../../src/domain';
import { getBusinessReference, getMemberReference, getUserReference, readData } from '../common/firestore';

/** The document `users/{uid}`. */
export interface UserDocument {
  memberships: Record<string, Membership>;
}

/** Throws `permission-denied` unless the user is an active member, with `permission` if one is given. */
export async function requireMember(
  businessId: string,
  userId: string,
  permission?: Permission,
): Promise<Member> {
  const member = readData<Member>(await getMemberReference(businessId, userId).get());
  if (!member || member.removedAt !== null) {
    throw new HttpsError('permission-denied', `The caller is not a member of business "${businessId}"`);
  }
  if (permission && !hasPermission(member.role, permission)) {
    throw new HttpsError('permission-denied', `Role "${member.role}" lacks permission "${permission}"`);
  }
  return member;
}

export async function requireBusiness(businessId: string, transaction?: Transaction): Promise<Business> {
  const reference = getBusinessReference(businessId);
  const business = readData<Business>(await (transaction ? transaction.get(reference) : reference.get()));
  if (!business) throw new HttpsError('not-found', `Business "${businessId}" does not exist`);
  return business;
}

/** Writes `member` and the matching entry of their user document, so that the two always agree. */
export function saveMember(
  transaction: Transaction,
  business: Pick<Business, 'id' | 'name'>,
  member: Member,
  extraFields: Pick<Membership, 'joinedAt'> = {},
): void {
  const membership: Membership = {
    businessId: business.id,
    businessName: business.name,
    role: member.role,
    ...extraFields,
  };
  const entry = member.removedAt === null ? membership : FieldValue.delete();
  transaction.set(getMemberReference(business.id, member.userId), member);
  transaction.set(
    getUserReference(member.userId),
    { memberships: { [business.id]: entry } },
    { merge: true },
  );
}

export async function getActiveMembers(transaction: Transaction, businessId: string): Promise<Member[]> {
  const members = getBusinessReference(businessId).collection('members');
  const { docs } = await transaction.get(members.where('removedAt', '==', null));
  return docs.map((snapshot) => snapshot.data() as Member);
}
