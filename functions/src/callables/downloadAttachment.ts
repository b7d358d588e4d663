import { HttpsError } from 'firebase-functions/https';

import { hasPermission } from '../../../src/domain';
import { isId } from '../../../src/domain/shape';
import {
  getAttachmentCollection,
  isTombstone,
  readChunks,
  type AttachmentDocument,
} from '../attachments/storage';
import { requireMember } from '../members/memberships';
import { defineCallable, parseRequest, requireUserId, TRANSFER_TIMEOUT_SECONDS } from '../common/callable';
import { readData } from '../common/firestore';

export const downloadAttachment = defineCallable<'downloadAttachment'>(
  { memory: '1GiB', concurrency: 8, timeoutSeconds: TRANSFER_TIMEOUT_SECONDS },
  async (request) => {
    const userId = requireUserId(request);
    const { businessId, attachmentId } = parseRequest(request, { businessId: isId, attachmentId: isId });
    const { role } = await requireMember(businessId, userId);

    const reference = getAttachmentCollection(businessId).doc(attachmentId);
    const attachment = readData<AttachmentDocument>(await reference.get());
    if (!attachment || isTombstone(attachment)) {
      throw new HttpsError('not-found', `attachmentId "${attachmentId}" does not exist`);
    }
    if (!attachment.isVisibleToStaff && !hasPermission(role, 'viewBooks')) {
      throw new HttpsError('permission-denied', `Role "${role}" cannot read attachmentId "${attachmentId}"`);
    }
    const bytes = await readChunks(reference, attachment.sizeBytes);
    return { mimeType: attachment.mimeType, base64: bytes.toString('base64') };
  },
);
