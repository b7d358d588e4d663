import { getAttachment } from '../database';
import type { Database } from '../database/types';
import type { Attachment } from '../domain';
import type { FileStore } from '../services/files';
import type { KeyValueStorage } from '../services/storage';
import { createScopedStorage } from './storage';

const getFileIndex = (booksStorage: KeyValueStorage) => createScopedStorage(booksStorage, 'files');

/** iOS needs the extension to load the file as an image. */
export function getAttachmentFileName({ id, mimeType }: Pick<Attachment, 'id' | 'mimeType'>): string {
  return `attachment-${id}.${mimeType.replace('image/', '')}`;
}

/** Writes a file that `deleteBooksFiles` can find later. Returns its URI. */
export async function writeBooksFile(
  files: FileStore,
  booksStorage: KeyValueStorage,
  fileName: string,
  base64: string,
): Promise<string> {
  await getFileIndex(booksStorage).setItem(fileName, 'stored');
  return files.writeDocument(fileName, base64);
}

/** Deletes the proofs and logos of one business. Call it before clearing `booksStorage`, which lists them. */
export async function deleteBooksFiles(files: FileStore, booksStorage: KeyValueStorage): Promise<void> {
  for (const fileName of await getFileIndex(booksStorage).getAllKeys()) await files.deleteDocument(fileName);
}

export async function deleteAttachmentFiles(
  { files, database }: { files: FileStore; database: Database },
  attachmentIds: string[],
): Promise<void> {
  for (const attachmentId of attachmentIds) {
    const attachment = getAttachment(database, attachmentId);
    if (attachment) await files.deleteDocument(getAttachmentFileName(attachment));
  }
}
