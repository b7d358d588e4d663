import { useEffect, useState } from 'react';

import type { Attachment } from '../../../domain';
import { useServices } from '../../../services';
import { useBooks, useIsOnline } from '../../session';
import { loadAttachmentFile } from '../services/attachments/attachmentFiles';

export interface AttachmentFile {
  /** Null while it loads and after a failure. */
  uri: string | null;
  hasFailed: boolean;
  retry(): void;
}

/** Loads the file of `attachment`, and tries again when the device comes online. */
export function useAttachmentFile(attachment: Attachment | null): AttachmentFile {
  const services = useServices();
  const books = useBooks();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ id: string; uri: string | null } | null>(null);
  const { id, mimeType } = attachment ?? {};

  useEffect(() => {
    if (!id || !mimeType) return;
    let isCurrent = true;
    void loadAttachmentFile(services, books, { id, mimeType })
      .catch(() => null)
      .then((uri) => isCurrent && setResult({ id, uri }));
    return () => {
      isCurrent = false;
    };
  }, [services, books, id, mimeType, isOnline, attemptCount]);

  const currentResult = result?.id === id ? result : null;
  return {
    uri: currentResult?.uri ?? null,
    hasFailed: currentResult?.uri === null,
    retry() {
      setResult(null);
      setAttemptCount(attemptCount + 1);
    },
  };
}
