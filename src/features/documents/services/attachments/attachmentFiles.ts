import type { Attachment } from '../../../../domain';
import type { Services } from '../../../../services';
import { getAttachmentFileName, writeBooksFile } from '../../../../sync/booksFiles';
import { callFunction } from '../../../../sync/firebase/callFunction';
import type { Books } from '../../../../sync/types';
import type { PickedImage } from '../../hooks/usePickImage';

/** Stores `image` on the device and queues its upload. `voucherId` is null for the logo. Returns its id. */
export async function addAttachment(
  { createId, files }: Services,
  books: Books,
  image: PickedImage,
  voucherId: string | null,
): Promise<string> {
  const { base64, mimeType, sizeBytes } = image;
  const attachmentId = createId();
  const fileName = getAttachmentFileName({ id: attachmentId, mimeType });
  await writeBooksFile(files, books.storage, fileName, base64);
  try {
    await books.saveAttachment({ attachmentId, voucherId, fileName, mimeType, sizeBytes });
  } catch (error) {
    await files.deleteDocument(fileName);
    throw error;
  }
  return attachmentId;
}

/** Returns the URI of the attachment's file, or null when it is not on this device. */
export function findAttachmentFile(
  { files }: Services,
  attachment: Pick<Attachment, 'id' | 'mimeType'>,
): Promise<string | null> {
  return files.findDocument(getAttachmentFileName(attachment));
}

/** Returns the URI of the attachment's file, which it downloads on first use. */
export async function loadAttachmentFile(
  services: Services,
  books: Books,
  attachment: Pick<Attachment, 'id' | 'mimeType'>,
): Promise<string> {
  const storedUri = await findAttachmentFile(services, attachment);
  if (storedUri) return storedUri;
  const request = { businessId: books.store.getState().business.id, attachmentId: attachment.id };
  const { base64 } = await callFunction(services.firebase, 'downloadAttachment', request);
  return writeBooksFile(services.files, books.storage, getAttachmentFileName(attachment), base64);
}
