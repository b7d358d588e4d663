import { HttpsError } from 'firebase-functions/https';

import { canEditRecord } from '../../../src/domain';
import { isId } from '../../../src/domain/shape';
import {
  deleteChunks,
  getAttachmentCollection,
  isTombstone,
  type AttachmentDocument,
  type StoredTombstone,
} from '../attachments/storage';
import { defineCallable, parseRequest, requireUserId } from '../common/callable';
import { addServerTimestamp, firestore, readData } from '../common/firestore';
import { requireMember } from '../members/memberships';

export const removeAttachment = defineCallable<'removeAttachment'>({}, async (request) => {
  const userId = requireUserId(request);
  const { businessId, attachmentId } = parseRequest(request, { businessId: isId, attachmentId: isId });
  const member = await requireMember(businessId, userId, 'sell');

  const reference = getAttachmentCollection(businessId).doc(attachmentId);
  await firestore.runTransaction(async (transaction) => {
    const attachment = readData<AttachmentDocument>(await transaction.get(reference));
    if (attachment && isTombstone(attachment)) return;
    if (attachment && !canEditRecord(member, attachment)) {
      throw new HttpsError(
        'permission-denied',
        `attachmentId "${attachmentId}" was uploaded by another member`,
      );
    }
    if (attachment?.voucherId === null) {
      throw new HttpsError('failed-precondition', `attachmentId "${attachmentId}" is a logo, not a proof`);
    }

    if (attachment) deleteChunks(transaction, reference, attachment.sizeBytes);
    // Written for an unknown id too, because its upload may still be in progress.
    const tombstone: StoredTombstone = {
      id: attachmentId,
      removedBy: userId,
      removedAt: Date.now(),
      isVisibleToStaff: attachment?.isVisibleToStaff ?? false,
    };
    transaction.set(reference, addServerTimestamp(tombstone));
  });
  return {};
});
