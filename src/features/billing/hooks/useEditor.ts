import { useEffect, useState } from 'react';

import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import { useBooks } from '../../session';
import type { CartKind } from '../services/cart';
import { openCartStore } from '../services/cartStore';
import { openRequestedCart, type CartRequest } from '../services/copying';
import { createEditor, type Editor } from '../services/editor';

/** Opens the stored cart of `kind`, or the cart that `request` asks for. Returns null while it loads. */
export function useEditor(kind: CartKind, { partyId, copyFromId }: CartRequest): Editor | null {
  const books = useBooks();
  const { feedback } = useServices();
  const [result, setResult] = useState<{ editor: Editor } | { error: unknown } | null>(null);

  useEffect(() => {
    async function loadEditor() {
      const cartStore = await openCartStore(books, kind);
      const isFound = await openRequestedCart(books, cartStore, { partyId, copyFromId });
      if (!isFound) feedback.showToast(i18n.t('common.notFound.message'));
      return createEditor(cartStore);
    }
    loadEditor().then(
      (editor) => setResult({ editor }),
      (error: unknown) => setResult({ error }),
    );
  }, [books, feedback, kind, partyId, copyFromId]);

  // The route's error boundary shows a storage failure with Retry.
  if (result && 'error' in result) throw result.error;
  return result?.editor ?? null;
}
