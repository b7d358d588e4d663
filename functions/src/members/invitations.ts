import type { DocumentReference } from 'firebase-admin/firestore';

import type { Business, Invitation, InvitedRole, Member } from '../../../src/domain';
import { createEnumGuard } from '../../../src/domain/shape';
import { getEmailId } from '../common/emailId';
import { firestore, getBusinessReference, getMemberReference, readData } from '../common/firestore';
import { saveMember } from './memberships';

/** A document of `invites`. */
export interface StoredInvitation extends Invitation {
  businessId: string;
}

const invites = firestore.collection('invites');

export const isInvitedRole = createEnumGuard<InvitedRole>(['staff', 'accountant']);

export const getInvitationReference = (businessId: string, email: string) =>
  invites.doc(`${businessId}_${getEmailId(email)}`);

export const queryInvitations = (field: 'businessId' | 'email', value: string) =>
  invites.where(field, '==', value);

/** Turns the invitation at `reference` into a membership. Does nothing when it has been withdrawn. */
export function acceptInvitation(reference: DocumentReference, userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const invitation = readData<StoredInvitation>(await transaction.get(reference));
    if (!invitation) return;
    const { businessId, email, displayName, role } = invitation;
    const business = readData<Business>(await transaction.get(getBusinessReference(businessId)));
    const member = readData<Member>(await transaction.get(getMemberReference(businessId, userId)));

    const isActiveMember = member?.removedAt === null;
    if (business && !isActiveMember) {
      saveMember(
        transaction,
        business,
        { userId, email, displayName, role, removedAt: null },
        { joinedAt: Date.now() },
      );
    }
    transaction.delete(reference);
  });
}

export async function acceptAllInvitations(email: string, userId: string): Promise<void> {
  const { docs } = await queryInvitations('email', email).get();
  for (const snapshot of docs) await acceptInvitation(snapshot.ref, userId);
}
