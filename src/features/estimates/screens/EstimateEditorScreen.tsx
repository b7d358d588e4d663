import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { Button, EmptyState, goBack, Header, Screen, useLeaveGuard } from '../../../components';
import { getEstimate } from '../../../database';
import { canEditRecord, type Estimate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { BillEditor, LoadingEditor } from '../../billing/components/BillEditor';
import { useCartValue } from '../../billing/hooks/useCart';
import { useCartCheck } from '../../billing/hooks/useCartCheck';
import { useEditor } from '../../billing/hooks/useEditor';
import { clearCart, createCartStore } from '../../billing/services/cartStore';
import { createEditor, type EditorProps } from '../../billing/services/editor';
import { routes } from '../../routes';
import {
  confirmDeviceDate,
  getSaveErrorMessage,
  NotAllowedScreen,
  NotFoundScreen,
  requirePermission,
  useBooks,
  useBusiness,
  useMember,
} from '../../session';
import { createEstimateCart, isEstimateActive, saveEstimateCart } from '../services/estimates';

interface EstimateEditorProps extends EditorProps {
  canHold: boolean;
  onSaved: (estimateId: string) => void;
}

function EstimateEditor({ editor, canHold, onSaved }: EstimateEditorProps) {
  const { t } = useTranslation();
  const books = useBooks();
  const { feedback } = useServices();
  const checkCart = useCartCheck(editor);
  const { cartStore, viewStore } = editor;
  const isSaving = useStore(viewStore, (state) => state.isSaving);

  async function saveEstimate() {
    if (!checkCart()) return;
    viewStore.setState({ isSaving: true });
    if (!(await confirmDeviceDate(books))) return viewStore.setState({ isSaving: false });
    const { cart } = cartStore.getState();
    try {
      await saveEstimateCart(books, cart);
    } catch (error) {
      return viewStore.setState({ isSaving: false, saveError: getSaveErrorMessage(error) });
    }
    feedback.vibrate('success');
    onSaved(cart.id);
  }

  return (
    <BillEditor
      editor={editor}
      title={t('estimates.editorTitle')}
      canHold={canHold}
      actions={<Button label={t('estimates.save')} isBusy={isSaving} onPress={saveEstimate} />}
      onSubmit={() => void saveEstimate()}
    />
  );
}

function NewEstimate({ partyId }: { partyId?: string }) {
  const { t } = useTranslation();
  const books = useBooks();
  const editor = useEditor('estimate', { partyId });
  if (!editor) return <LoadingEditor title={t('estimates.editorTitle')} />;
  return (
    <EstimateEditor
      editor={editor}
      canHold
      onSaved={(estimateId) => {
        clearCart(books, editor.cartStore);
        router.replace(routes.estimate(estimateId));
      }}
    />
  );
}

/** Changes stay in memory, so that they never replace a new estimate in progress. */
function ChangedEstimate({ estimate }: { estimate: Estimate }) {
  const { database } = useBooks();
  const business = useBusiness();
  const [editor] = useState(() =>
    createEditor(createCartStore(createEstimateCart(database, business, estimate))),
  );
  const allowLeaving = useLeaveGuard(
    useCartValue(editor, (cart) => cart !== editor.cartStore.getInitialState().cart),
  );
  return (
    <EstimateEditor
      editor={editor}
      canHold={false}
      onSaved={() => {
        allowLeaving();
        goBack();
      }}
    />
  );
}

function ExistingEstimate({ id }: { id: string }) {
  const { t } = useTranslation();
  const books = useBooks();
  const member = useMember();
  // Read once, so that a synced change cannot close the editor while the user is typing.
  const [row] = useState(() => getEstimate(books.database, id, books.getToday()));
  if (!row) return <NotFoundScreen />;
  if (!canEditRecord(member, row.estimate)) return <NotAllowedScreen />;
  if (isEstimateActive(row)) return <ChangedEstimate estimate={row.estimate} />;
  return (
    <Screen header={<Header title={row.estimate.number} />}>
      <EmptyState icon="lock-closed-outline" tone="neutral" message={t('estimates.locked')} />
    </Screen>
  );
}

export const EstimateEditorScreen = requirePermission('sell', function EstimateEditorRoute() {
  const { id, partyId } = useLocalSearchParams();
  return id ? (
    <ExistingEstimate key={String(id)} id={String(id)} />
  ) : (
    <NewEstimate partyId={partyId?.toString()} />
  );
});
