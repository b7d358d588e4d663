import { HttpsError } from 'firebase-functions/https';

import {
  createSystemAccounts,
  isStateCode,
  isValidGstin,
  type Business,
  type BusinessProfile,
} from '../../../src/domain';
import { isBusinessProfile } from '../../../src/domain/recordSchemas';
import { isId, isNameText } from '../../../src/domain/shape';
import { auth } from '../auth/users';
import { defineCallable, parseRequest, requireUserId } from '../common/callable';
import { addServerTimestamp, firestore, getBusinessReference, readData } from '../common/firestore';
import { saveMember } from '../members/memberships';

function isValidProfile(value: unknown): value is BusinessProfile {
  if (!isBusinessProfile(value) || !isStateCode(value.stateCode)) return false;
  return value.gstin === '' || (isValidGstin(value.gstin) && value.gstin.startsWith(value.stateCode));
}

export const createBusiness = defineCallable<'createBusiness'>({}, async (request) => {
  const userId = requireUserId(request);
  const { businessId, profile, ownerName } = parseRequest(request, {
    businessId: isId,
    profile: isValidProfile,
    ownerName: isNameText,
  });
  // An ID token stays valid for up to an hour after its account is deleted.
  const [user] = (await auth.getUsers([{ uid: userId }])).users;
  if (!user?.email || !user.emailVerified)
    throw new HttpsError('unauthenticated', `User "${userId}" has no account with a verified e-mail address`);
  const { email } = user;

  const reference = getBusinessReference(businessId);
  return firestore.runTransaction(async (transaction) => {
    const existingBusiness = readData<Business>(await transaction.get(reference));
    if (existingBusiness?.ownerId === userId) return { business: existingBusiness };
    if (existingBusiness)
      throw new HttpsError('already-exists', `businessId "${businessId}" belongs to another user`);

    const business: Business = { ...profile, id: businessId, ownerId: userId, updatedAt: Date.now() };
    transaction.create(reference, addServerTimestamp(business));
    const displayName = ownerName.trim() || email;
    saveMember(transaction, business, { userId, email, displayName, role: 'owner', removedAt: null });
    for (const account of createSystemAccounts(userId)) {
      transaction.create(reference.collection('accounts').doc(account.id), addServerTimestamp(account));
    }
    return { business };
  });
});
