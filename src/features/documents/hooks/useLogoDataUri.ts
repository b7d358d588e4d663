import { useEffect, useState } from 'react';

import { useServices } from '../../../services';
import { useBooks, useBooksState, useQuery } from '../../session';
import { getLogoAttachment, readStoredLogo } from '../services/attachments/logo';
import { useAttachmentFile } from './useAttachmentFile';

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
