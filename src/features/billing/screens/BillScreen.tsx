import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useTranslation } from '../../../i18n';
import { requirePermission } from '../../session';
import { BillEditor, LoadingEditor } from '../components/BillEditor';
import { CheckoutButtons } from '../components/CheckoutButtons';
import { useCheckout } from '../hooks/useCheckout';
import { useEditor } from '../hooks/useEditor';
import { useItemEntry } from '../hooks/useItemEntry';
import type { Editor, EditorProps } from '../services/editor';

/** Adds the item that was scanned on the previous bill's invoice. */
function useSearchParameter(editor: Editor): void {
  const search = useLocalSearchParams().search?.toString();
  const submitSearch = useEffectEvent(useItemEntry(editor).submitSearch);
  useEffect(() => {
    if (search) submitSearch(search);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- An effect event is not a dependency.
  }, [search]);
}

function VoucherEditor({ editor, title }: EditorProps & { title: string }) {
  const { startPayment } = useCheckout(editor);
  useSearchParameter(editor);
  return (
    <BillEditor
      editor={editor}
      title={title}
      actions={<CheckoutButtons editor={editor} />}
      onSubmit={() => startPayment({ method: 'cash', focusesAmount: true })}
    />
  );
}

function VoucherEditorScreen({ kind }: { kind: 'sale' | 'purchase' }) {
  const { t } = useTranslation();
  const { partyId, copyFromId } = useLocalSearchParams();
  // A repeated parameter arrives as an array.
  const editor = useEditor(kind, { partyId: partyId?.toString(), copyFromId: copyFromId?.toString() });
  const title = t(`billing.title.${kind}`);
  return editor ? <VoucherEditor editor={editor} title={title} /> : <LoadingEditor title={title} />;
}

export const BillScreen = requirePermission('sell', () => <VoucherEditorScreen kind="sale" />);

export const PurchaseScreen = requirePermission('manage', () => <VoucherEditorScreen kind="purchase" />);
