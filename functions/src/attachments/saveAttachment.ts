import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { canEditRecord, isVisibleToStaff, LIMITS, type Member, type Voucher } from '../../../src/domain';
import { createReasonError } from '../common/callable';
import { firestore, getBusinessReference, readData } from '../common/firestore';
import {
  commitAttachment,
  getAttachmentCollection,
  isTombstone,
  writeChunks,
  type AttachmentDocument,
  type StoredAttachment,
} from './storage';

export interface Upload {
  businessId: string;
  attachmentId: string;
  voucherId: string | null;
  member: Member;
  bytes: Buffer;
  mimeType: string;
}

/** Returns the voucher if the uploader may add one more proof to it. */
async function requireAttachableVoucher(
  transaction: Transaction,
  { businessId, member }: Upload,
  voucherId: string,
): Promise<Pick<Voucher, 'type' | 'party'>> {
  const reference = getBusinessReference(businessId).collection('vouchers').doc(voucherId);
  const voucher = readData<Pick<Voucher, 'type' | 'party' | 'createdBy'>>(await transaction.get(reference));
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

/** Returns the metadata of `upload`, and whether an earlier call stored it. Throws when it is not allowed. */
async function checkUpload(
  transaction: Transaction,
  upload: Upload,
): Promise<{ attachment: StoredAttachment; isStored: boolean }> {
  const { businessId, attachmentId, voucherId, member } = upload;
  const stored = readData<AttachmentDocument>(
    await transaction.get(getAttachmentCollection(businessId).doc(attachmentId)),
  );
  if (stored && isTombstone(stored)) {
    throw createReasonError(
      'failed-precondition',
      'attachmentRemoved',
      `attachmentId "${attachmentId}" was removed`,
    );
  }
  if (stored?.createdBy === member.userId && stored.voucherId === voucherId)
    return { attachment: stored, isStored: true };
  if (stored)
    throw new HttpsError('already-exists', `attachmentId "${attachmentId}" names another attachment`);

  const voucher = voucherId === null ? null : await requireAttachableVoucher(transaction, upload, voucherId);
  const attachment = {
    id: attachmentId,
    voucherId,
    mimeType: upload.mimeType,
    sizeBytes: upload.bytes.length,
    createdBy: member.userId,
    createdAt: Date.now(),
    isVisibleToStaff: voucher === null || isVisibleToStaff(voucher),
  };
  return { attachment, isStored: false };
}

/** Writes the metadata after the bytes, so that no device sees an attachment that it cannot download. */
export async function saveAttachment(upload: Upload): Promise<StoredAttachment> {
  const firstCheck = await firestore.runTransaction((transaction) => checkUpload(transaction, upload), {
    readOnly: true,
  });
  if (firstCheck.isStored) return firstCheck.attachment;

  const reference = getAttachmentCollection(upload.businessId).doc(upload.attachmentId);
  await writeChunks(reference, upload.bytes);
  // Checked again, because a parallel upload may have brought the voucher to its limit.
  return firestore.runTransaction(async (transaction) => {
    const { attachment, isStored } = await checkUpload(transaction, upload);
    if (!isStored) commitAttachment(transaction, reference, attachment);
    return attachment;
  });
}
