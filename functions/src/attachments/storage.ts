import { FieldValue, Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import range from 'lodash/range';

import { DAY_MS, type Attachment, type AttachmentTombstone } from '../../../src/domain';
import { addServerTimestamp, firestore, getBusinessReference } from '../common/firestore';

/** Below Firestore's limit of 1 MiB a document. */
const CHUNK_BYTES = 900_000;

/** A document of `attachments`. The rules filter staff queries on `isVisibleToStaff`. */
export interface StoredAttachment extends Attachment {
  isVisibleToStaff: boolean;
}

export interface StoredTombstone extends AttachmentTombstone {
  isVisibleToStaff: boolean;
}

export type AttachmentDocument = StoredAttachment | StoredTombstone;

export const isTombstone = (document: AttachmentDocument): document is StoredTombstone =>
  'removedAt' in document;

export const getAttachmentCollection = (businessId: string) =>
  getBusinessReference(businessId).collection('attachments');

function getChunkReferences(attachment: DocumentReference, sizeBytes: number): DocumentReference[] {
  return range(Math.ceil(sizeBytes / CHUNK_BYTES)).map((index) =>
    attachment.collection('chunks').doc(String(index)),
  );
}

/**
 * Writes chunks that a TTL policy deletes unless `commitAttachment` follows. Each chunk is its own
 * request, which keeps requests far below the gRPC message limit.
 */
export async function writeChunks(attachment: DocumentReference, bytes: Buffer): Promise<void> {
  const deleteAt = Timestamp.fromMillis(Date.now() + DAY_MS);
  await Promise.all(
    getChunkReferences(attachment, bytes.length).map((chunk, index) =>
      attachment.firestore.runTransaction(async (transaction) => {
        // A repeated call must neither replace nor expire the chunks that the first one has committed.
        if ((await transaction.get(attachment)).exists) return;
        transaction.set(chunk, {
          bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES),
          deleteAt,
        });
      }),
    ),
  );
}

/** Creates the metadata of an attachment whose chunks are written, and makes them permanent. */
export function commitAttachment(
  transaction: Transaction,
  reference: DocumentReference,
  attachment: StoredAttachment,
): void {
  transaction.create(reference, addServerTimestamp(attachment));
  for (const chunk of getChunkReferences(reference, attachment.sizeBytes)) {
    transaction.update(chunk, { deleteAt: FieldValue.delete() });
  }
}

export async function readChunks(attachment: DocumentReference, sizeBytes: number): Promise<Buffer> {
  const chunks = await firestore.getAll(...getChunkReferences(attachment, sizeBytes));
  return Buffer.concat(chunks.map((chunk) => chunk.get('bytes')));
}

export function deleteChunks(
  transaction: Transaction,
  attachment: DocumentReference,
  sizeBytes: number,
): void {
  for (const chunk of getChunkReferences(attachment, sizeBytes)) transaction.delete(chunk);
}

export function deleteAttachment(
  transaction: Transaction,
  reference: DocumentReference,
  attachment: StoredAttachment,
): void {
  transaction.delete(reference);
  deleteChunks(transaction, reference, attachment.sizeBytes);
}
