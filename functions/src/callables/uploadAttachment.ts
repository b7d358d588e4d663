import omit from 'lodash/omit';

import { LIMITS } from '../../../src/domain';
import { inspectImage } from '../../../src/domain/attachments';
import { allowNull, isId, isString } from '../../../src/domain/shape';
import { saveAttachment } from '../attachments/saveAttachment';
import { getAttachmentCollection } from '../attachments/storage';
import {
  createReasonError,
  defineCallable,
  parseRequest,
  requireUserId,
  TRANSFER_TIMEOUT_SECONDS,
} from '../common/callable';
import { requireMember } from '../members/memberships';

function decodeImage(base64: string): { bytes: Buffer; mimeType: string } {
  const bytes = Buffer.from(base64, 'base64');
  const result = inspectImage(bytes);
  if ('error' in result) {
    const message = `base64 must hold an image of at most ${LIMITS.maxAttachmentBytes} bytes, got ${bytes.length} bytes with error "${result.error}"`;
    throw createReasonError('invalid-argument', result.error, message);
  }
  return { bytes, mimeType: result.mimeType };
}

// The low concurrency bounds memory: each call holds several copies of a file of up to 5 MB.
export const uploadAttachment = defineCallable<'uploadAttachment'>(
  { memory: '1GiB', concurrency: 8, timeoutSeconds: TRANSFER_TIMEOUT_SECONDS },
  async (request) => {
    const userId = requireUserId(request);
    const { businessId, attachmentId, voucherId, base64 } = parseRequest(request, {
      businessId: isId,
      attachmentId: isId,
      voucherId: allowNull(isId),
      base64: isString,
    });
    const member = await requireMember(businessId, userId, voucherId === null ? 'manage' : 'sell');

    const attachment = await saveAttachment({
      businessId,
      attachmentId,
      voucherId,
      member,
      ...decodeImage(base64),
    });
    return {
      attachment: omit(attachment, 'isVisibleToStaff'),
      fileUrl: getAttachmentCollection(businessId).doc(attachmentId).path,
    };
  },
);
