import { useEffect, useState } from 'react';

import { useBooks } from '../../session';
import type { PrintableDocument } from '../services/model/types';

/** Persists the fact that a named customer holds a bill with its provisional number. */
export function useProvisionalDelivery(documentId: string) {
  const { storage } = useBooks();
  const storageKey = `provisionalDelivery/${documentId}`;
  const [hasProvisionalCopy, setHasProvisionalCopy] = useState(false);

  useEffect(() => {
    void storage.getItem(storageKey).then((value) => setHasProvisionalCopy(value !== null));
  }, [storage, storageKey]);

  async function recordProvisionalCopy({ kind, partyId, isProvisional, number }: PrintableDocument) {
    if (kind !== 'sale' || partyId === null || !isProvisional) return;
    setHasProvisionalCopy(true);
    await storage.setItem(storageKey, number);
  }

  async function clearProvisionalCopy() {
    setHasProvisionalCopy(false);
    await storage.removeItem(storageKey);
  }

  return { hasProvisionalCopy, recordProvisionalCopy, clearProvisionalCopy };
}
