import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import type { Attachment } from '../../../src/domain';
import { getBusinessReference } from '../shared/firestore';

/** Below Firestore's limit of 1 MiB a document. */
const CHUNK_BYTES = 900_000;

/** A document of `attachments`. The rules filter staff queries on `isVisibleToStaff`. */
export interface StoredAttachment extends Attachment {
  isVisibleToStaff: boolean;
}

export const getAttachmentCollection = (businessId: string) =>
  getBusinessReference(businessId).collection('attachments');

export function writeChunks(transaction: Transaction, attachment: DocumentReference, bytes: Buffer): void {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = { offset, bytes: bytes.subarray(offset, offset + CHUNK_BYTES) };
    transaction.create(attachment.collection('chunks').doc(String(offset)), chunk);
  }
}

export async function readChunks(attachment: DocumentReference): Promise<Buffer> {
  const { docs } = await attachment.collection('chunks').orderBy('offset').get();
  return Buffer.concat(docs.map((snapshot) => snapshot.get('bytes')));
}
