import { useEffect, useState } from 'react';

import { getAttachment } from '../../../../database';
import type { Database } from '../../../../database/types';
import { useServices, type Services } from '../../../../services';
import type { ImageFormat } from '../../../../services/documents';
import type { Books } from '../../../../sync/types';
import { useBooks, useBooksState, useQuery } from '../../../session';
import { addAttachment, findAttachmentFile } from './attachmentFiles';
import { useAttachmentFile } from '../../hooks/useAttachmentFile';
import type { PickedImage } from '../../hooks/usePickImage';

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

function getLogoAttachment(database: Database, attachmentId: string | null) {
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

/** The business's logo, downloaded on first use. Null while it loads and when there is none. */
export function useLogoDataUri(): string | null {
  const services = useServices();
  const books = useBooks();
  const attachmentId = useBooksState((state) => state.business.logoAttachmentId);
  const { uri } = useAttachmentFile(useQuery(getLogoAttachment, attachmentId));
  const [dataUri, setDataUri] = useState<string | null>(null);

  useEffect(() => {
    if (uri) void readStoredLogo(services, books).then(setDataUri);
  }, [services, books, uri]);

  return uri && dataUri;
}

/** Returns a function that saves a newly picked logo, or removes the current one when given null. */
export function useSaveLogo() {
  const services = useServices();

  return async function saveLogo(books: Books, logo: Logo | null): Promise<void> {
    if (logo?.image) {
      await books.saveProfile({ logoAttachmentId: await addAttachment(services, books, logo.image, null) });
    } else if (logo === null && books.store.getState().business.logoAttachmentId !== null) {
      await books.saveProfile({ logoAttachmentId: null });
    }
  };
}
