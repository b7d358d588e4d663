import { useState } from 'react';
import { useStore } from 'zustand';

import {
  Button,
  Column,
  confirmAction,
  EmptyState,
  FieldError,
  FormSheet,
  IconButton,
  ListRow,
  Row,
  RowGroup,
  Section,
  TextInput,
} from '../../../components';
import { formatRupees, getIndiaDate, LIMITS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatDayAndMonth, formatTime } from '../../../i18n/formatting';
import { getSaveErrorMessage, useBooks, useBusiness } from '../../session';
import type { Cart } from '../services/cart';
import { clearCart, createEmptyCart, deleteHeldCart, switchCart, type HeldCart } from '../services/cartStore';
import { closeSheet, type EditorProps } from '../services/editor';
import { priceCart } from '../services/pricing';

interface HeldCartRowProps {
  heldCart: HeldCart;
  onResume: () => void;
  onDelete: () => void;
}

function HeldCartRow({ heldCart: { name, heldAt, cart }, onResume, onDelete }: HeldCartRowProps) {
  const { t } = useTranslation();
  const title = name || cart.party?.name || cart.lines[0]?.input.description || t('common.walkIn');
  const subtitle = [
    formatRupees(priceCart(cart, useBusiness()).bill.totals.totalPaise),
    t('billing.lineCount', { count: cart.lines.length }),
    `${formatDayAndMonth(getIndiaDate(heldAt))}, ${formatTime(heldAt)}`,
  ].join(' · ');
  return (
    <Row gap="none">
      <Column fills>
        <ListRow title={title} subtitle={subtitle} trailing={null} onPress={onResume} />
      </Column>
      <IconButton icon="trash-outline" label={t('billing.held.delete', { name: title })} onPress={onDelete} />
    </Row>
  );
}

export function HeldCartsSheet({ editor }: EditorProps) {
  const { t } = useTranslation();
  const books = useBooks();
  const { cartStore } = editor;
  const { cart, heldCarts } = useStore(cartStore);
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();
  const hasContent = cart.lines.length > 0 || cart.source !== null;
  const showError = (cause: unknown) => setError(getSaveErrorMessage(cause));

  const openCart = (nextCart: Cart) =>
    switchCart(books, cartStore, nextCart, name.trim()).then(() => closeSheet(editor), showError);
  const holdCart = () => openCart(createEmptyCart(books, editor.kind));

  const confirmDeletion = ({ lines }: Cart) =>
    confirmAction({
      title: t('billing.held.clearTitle'),
      message: t('billing.held.clearMessage', { count: lines.length }),
      confirmLabel: t('billing.held.clearConfirm'),
      isDestructive: true,
    });

  async function clearCurrentCart() {
    if (!(await confirmDeletion(cart))) return;
    clearCart(books, cartStore);
    closeSheet(editor);
  }

  async function deleteCart(heldCart: HeldCart) {
    if (await confirmDeletion(heldCart.cart))
      await deleteHeldCart(books, cartStore, heldCart.cart).catch(showError);
  }

  return (
    <FormSheet title={t('billing.held.title')} isDirty={name !== ''} onClose={() => closeSheet(editor)}>
      {hasContent && (
        <>
          <TextInput
            kind="name"
            isOptional
            label={t('billing.held.name')}
            placeholder={cart.party?.name ?? t('billing.held.namePlaceholder')}
            maxLength={LIMITS.maxNameLength}
            value={name}
            onChangeText={setName}
            onSubmitEditing={() => void holdCart()}
          />
          <Row>
            <Button fills variant="danger" label={t('billing.held.clear')} onPress={clearCurrentCart} />
            <Button fills icon="pause" label={t('billing.held.hold')} onPress={holdCart} />
          </Row>
        </>
      )}
      <FieldError error={error} />
      {heldCarts.length > 0 && (
        <Section title={t('billing.held.resumeHint')}>
          <RowGroup>
            {heldCarts.map((heldCart) => (
              <HeldCartRow
                key={heldCart.cart.id}
                heldCart={heldCart}
                onResume={() => void openCart(heldCart.cart)}
                onDelete={() => void deleteCart(heldCart)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!hasContent && heldCarts.length === 0 && <EmptyState icon="pause" message={t('billing.held.empty')} />}
    </FormSheet>
  );
}
