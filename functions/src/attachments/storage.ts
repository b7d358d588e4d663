import type { DocumentReference } from 'firebase-admin/firestore';
import range from 'lodash/range';

import type { Attachment } from '../../../src/domain';
import { firestore, getBusinessReference } from '../shared/firestore';

/** Below Firestore's limit of 1 MiB a document. */
const CHUNK_BYTES = 900_000;

/** A document of `attachments`. The rules filter staff queries on `isVisibleToStaff`. */
export interface StoredAttachment extends Attachment {
  isVisibleToStaff: boolean;
}

export const getAttachmentCollection = (businessId: string) =>
  getBusinessReference(businessId).collection('attachments');

function getChunkReferences(attachment: DocumentReference, sizeBytes: number): DocumentReference[] {
  return range(Math.ceil(sizeBytes / CHUNK_BYTES)).map((index) =>
    attachment.collection('chunks').doc(String(index)),
  );
}

/** Each chunk is its own request, which keeps requests far below the gRPC message limit. */
export async function writeChunks(attachment: DocumentReference, bytes: Buffer): Promise<void> {
  await Promise.all(
    getChunkReferences(attachment, bytes.length).map((chunk, index) =>
      chunk.set({ bytes: bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES) }),
    ),
  );
}

export async function readChunks(attachment: DocumentReference, sizeBytes: number): Promise<Buffer> {
  const chunks = await firestore.getAll(...getChunkReferences(attachment, sizeBytes));
  return Buffer.concat(chunks.map((chunk) => chunk.get('bytes')));
}

export async function deleteChunks(attachment: DocumentReference, sizeBytes: number): Promise<void> {
  await Promise.all(getChunkReferences(attachment, sizeBytes).map((chunk) => chunk.delete()));
}
