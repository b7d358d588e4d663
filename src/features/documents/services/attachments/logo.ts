import { getAttachment } from '../../../../database';
import type { Database } from '../../../../database/types';
import type { Services } from '../../../../services';
import type { ImageFormat } from '../../../../services/documents';
import type { Books } from '../../../../sync/types';
import type { PickedImage } from '../../hooks/usePickImage';
import { addAttachment, findAttachmentFile } from './attachmentFiles';

/** PNG keeps a transparent background, and 384 dots is the width of a 58 mm receipt. */
export const LOGO_FORMAT: ImageFormat = { maxEdgePx: 384, format: 'png' };

export interface Logo {
  dataUri: string;
  /** Set when the logo is newly picked and not yet saved. */
  image?: PickedImage;
}

export function createDataUri(mimeType: string, base64: string): string {
  return `data:${mimeType};base64,${base64}`;
}

export function getLogoAttachment(database: Database, attachmentId: string | null) {
  return attachmentId === null ? null : getAttachment(database, attachmentId);
}

/** Never waits for the network. Resolves with null unless the logo is on this device and readable. */
export async function readStoredLogo(services: Services, books: Books): Promise<string | null> {
  try {
    const attachment = getLogoAttachment(books.database, books.store.getState().business.logoAttachmentId);
    const uri = attachment && (await findAttachmentFile(services, attachment));
    return uri && createDataUri(attachment.mimeType, await services.files.readBase64(uri));
  } catch {
    return null;
  }
}

/** Saves a newly picked `logo`, or removes the current one when `logo` is null. */
export async function saveLogo(services: Services, books: Books, logo: Logo | null): Promise<void> {
  if (logo?.image) {
    await books.saveProfile({ logoAttachmentId: await addAttachment(services, books, logo.image, null) });
  } else if (logo === null && books.store.getState().business.logoAttachmentId !== null) {
    await books.saveProfile({ logoAttachmentId: null });
  }
}
