import { Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, type InvitedRole, type Member } from '../../../src/domain';
import { isId, isRequiredName } from '../../../src/domain/shape';
import { findVerifiedUserId } from '../auth/users';
import {
  acceptInvitation,
  getInvitationReference,
  isInvitedRole,
  type StoredInvitation,
} from '../members/invitations';
import { requireBusiness, requireMember } from '../members/memberships';
import {
  createReasonError,
  defineCallable,
  parseEmail,
  parseRequest,
  requireUserId,
} from '../common/callable';
import { firestore, getMemberReference, readData } from '../common/firestore';
import { sendMail, smtpPassword } from '../common/mail';
import { appendEvent, calculateWaitMs, type RateLimit } from '../common/rateLimit';

const INVITATION_LIMIT: RateLimit = { maxCount: 20, windowMs: DAY_MS };

const ROLE_DESCRIPTIONS: Record<InvitedRole, string> = {
  staff: 'As sales staff you can make bills and estimates, record receipts and look up stock.',
  accountant: 'As the accountant you can view and export the reports and ledgers.',
};

/** A name with line breaks could pass for further paragraphs of the mail. */
const collapseWhitespace = (text: string) => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** The limit is by user, because anyone can create more businesses. */
function countInvitation(userId: string): Promise<void> {
  const reference = firestore.collection('invitationLimits').doc(userId);
  return firestore.runTransaction(async (transaction) => {
    const sendTimes = readData<{ sendTimes: number[] }>(await transaction.get(reference))?.sendTimes ?? [];
    const now = Date.now();
    if (calculateWaitMs(sendTimes, [INVITATION_LIMIT], now) > 0) {
      const message = `The caller has sent ${INVITATION_LIMIT.maxCount} invitations in 24 hours`;
      throw createReasonError('resource-exhausted', 'rateLimited', message);
    }
    transaction.set(reference, {
      sendTimes: appendEvent(sendTimes, now),
      deleteAt: Timestamp.fromMillis(now + DAY_MS),
    });
  });
}

export const inviteStaff = defineCallable<'inviteStaff'>({ secrets: [smtpPassword] }, async (request) => {
  const userId = requireUserId(request);
  const email = parseEmail(request);
  const { businessId, displayName, role } = parseRequest(request, {
    businessId: isId,
    displayName: isRequiredName,
    role: isInvitedRole,
  });
  const owner = await requireMember(businessId, userId, 'manage');
  const business = await requireBusiness(businessId);

  const inviteeId = await findVerifiedUserId(email);
  if (
    inviteeId &&
    readData<Member>(await getMemberReference(businessId, inviteeId).get())?.removedAt === null
  ) {
    throw createReasonError(
      'already-exists',
      'alreadyMember',
      `email "${email}" belongs to an active member`,
    );
  }

  await countInvitation(userId);
  // The mail is sent first, so that a call that fails has granted nothing.
  await sendMail({
    to: email,
    subject: 'You are invited to a business on Tarazu',
    text: [
      `${owner.email} has invited you to join "${collapseWhitespace(business.name)}" on Tarazu.`,
      ROLE_DESCRIPTIONS[role],
      `Install the Tarazu app and sign in with ${email}.`,
    ].join('\n\n'),
  });

  const reference = getInvitationReference(businessId, email);
  await reference.set({
    businessId,
    email,
    displayName,
    role,
    invitedAt: Date.now(),
  } satisfies StoredInvitation);
  if (inviteeId) await acceptInvitation(reference, inviteeId);
  return {};
});
