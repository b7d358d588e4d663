import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import omit from 'lodash/omit';

import { canEditRecord, isVisibleToStaff, LIMITS, type Member, type Voucher } from '../../../src/domain';
import { detectImageMimeType, findAttachmentError } from '../../../src/domain/attachments';
import { allowNull, isId, isString } from '../../../src/domain/shape';
import { getAttachmentCollection, writeChunks, type StoredAttachment } from '../attachments/storage';
import { requireMember } from '../members/memberships';
import { createReasonError, defineCallable, parseRequest, requireUserId } from '../shared/callable';
import { addServerTimestamp, firestore, getBusinessReference, readData } from '../shared/firestore';

function decodeImage(base64: string): { bytes: Buffer; mimeType: string } {
  const bytes = Buffer.from(base64, 'base64');
  const mimeType = detectImageMimeType(bytes);
  const reason = findAttachmentError(bytes);
  if (reason || !mimeType) {
    const message = `base64 must hold an image of at most ${LIMITS.maxAttachmentBytes} bytes, got ${bytes.length} bytes of type ${mimeType}`;
    throw createReasonError('invalid-argument', reason ?? 'notImage', message);
  }
  return { bytes, mimeType };
}

/** Returns the voucher if `member` may add one more proof to it. */
async function requireAttachableVoucher(
  transaction: Transaction,
  businessId: string,
  voucherId: string,
  member: Member,
): Promise<Voucher> {
  const reference = getBusinessReference(businessId).collection('vouchers').doc(voucherId);
  const voucher = readData<Voucher>(await transaction.get(reference));
  if (!voucher) {
    throw createReasonError(
      'failed-precondition',
      'voucherMissing',
      `voucherId "${voucherId}" is not posted`,
    );
  }
  if (!canEditRecord(member, voucher)) {
    throw new HttpsError('permission-denied', `voucherId "${voucherId}" was created by another member`);
  }
  const proofs = await transaction.get(
    getAttachmentCollection(businessId).where('voucherId', '==', voucherId),
  );
  if (proofs.size >= LIMITS.maxAttachmentsPerVoucher) {
    const message = `voucherId "${voucherId}" already has ${proofs.size} attachments`;
    throw createReasonError('failed-precondition', 'tooManyAttachments', message);
  }
  return voucher;
}

// The low concurrency bounds memory: each call holds several copies of a file of up to 5 MB.
export const uploadAttachment = defineCallable<'uploadAttachment'>(
  { memory: '512MiB', concurrency: 8 },
  async (request) => {
    const userId = requireUserId(request);
    const { businessId, attachmentId, voucherId, base64 } = parseRequest(request, {
      businessId: isId,
      attachmentId: isId,
      voucherId: allowNull(isId),
      base64: isString,
    });
    const member = await requireMember(businessId, userId, voucherId === null ? 'manage' : 'sell');
    const { bytes, mimeType } = decodeImage(base64);

    const reference = getAttachmentCollection(businessId).doc(attachmentId);
    const storedAttachment = await firestore.runTransaction(async (transaction) => {
      const existing = readData<StoredAttachment>(await transaction.get(reference));
      if (existing?.createdBy === userId && existing.voucherId === voucherId) return existing;
      if (existing)
        throw new HttpsError('already-exists', `attachmentId "${attachmentId}" names another attachment`);

      const voucher =
        voucherId === null
          ? null
          : await requireAttachableVoucher(transaction, businessId, voucherId, member);
      const attachment: StoredAttachment = {
        id: attachmentId,
        voucherId,
        mimeType,
        sizeBytes: bytes.length,
        createdBy: userId,
        createdAt: Date.now(),
        isVisibleToStaff: voucher === null || isVisibleToStaff(voucher),
      };
      transaction.create(reference, addServerTimestamp(attachment));
      writeChunks(transaction, reference, bytes);
      return attachment;
    });
    return { attachment: omit(storedAttachment, 'isVisibleToStaff'), fileUrl: reference.path };
  },
);
