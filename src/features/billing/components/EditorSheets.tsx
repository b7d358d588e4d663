import { router } from 'expo-router';
import { useStore } from 'zustand';

import { Button, Sheet, Text } from '../../../components';
import { getItem } from '../../../database';
import { LIMITS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { ItemFormSheet } from '../../items/components/ItemFormSheet';
import { PartyPickerSheet } from '../../parties/components/PartyPickerSheet';
import { routes } from '../../routes';
import { useBooks, usePermission } from '../../session';
import { usePricedCart } from '../hooks/useCart';
import { useCheckout } from '../hooks/useCheckout';
import { useItemEntry } from '../hooks/useItemEntry';
import { useNewLine } from '../hooks/useNewLine';
import { setParty } from '../services/cart';
import { updateCart } from '../services/cartStore';
import { closeSheet, openSheet, type EditorProps, type EditorSheet } from '../services/editor';
import { DetailsSheet } from './DetailsSheet';
import { DiscountSheet } from './DiscountSheet';
import { HeldCartsSheet } from './HeldCartsSheet';
import { LineSheet } from './LineSheet';
import { PaymentSheet } from './PaymentSheet';

type SheetProps<Name> = EditorProps & { sheet: Extract<EditorSheet, { name: Name }> };

function CartPartySheet({ editor, onClose }: EditorProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const isPurchase = editor.kind === 'purchase';
  return (
    <PartyPickerSheet
      type={isPurchase ? 'supplier' : 'customer'}
      noneLabel={t(isPurchase ? 'billing.party.noSupplier' : 'common.walkIn')}
      onPick={(party) => updateCart(editor.cartStore, (cart) => setParty(cart, party))}
      onClose={onClose}
    />
  );
}

function CartPaymentSheet({ editor, sheet }: SheetProps<'payment'>) {
  const books = useBooks();
  const { cart, bill } = usePricedCart(editor);
  const { saveBill } = useCheckout(editor);
  const saveError = useStore(editor.viewStore, (state) => state.saveError);
  return (
    <PaymentSheet
      type={editor.kind === 'purchase' ? 'purchase' : 'sale'}
      totalPaise={bill.totals.totalPaise}
      party={cart.party}
      billDate={cart.date ?? books.getToday()}
      initial={cart.source ?? sheet.method}
      focusesAmount={sheet.focusesAmount}
      saveError={saveError}
      renderPartyPicker={(onClose) => <CartPartySheet editor={editor} onClose={onClose} />}
      onSave={saveBill}
      onClose={() => closeSheet(editor)}
    />
  );
}

function NewItemSheet({ editor, sheet }: SheetProps<'newItem'>) {
  const { database } = useBooks();
  const { addItem } = useItemEntry(editor);
  // Adding the item can open the line sheet, which a late `onClose` must leave open.
  const closeOwnSheet = () => editor.viewStore.getState().sheet === sheet && closeSheet(editor);
  return (
    <ItemFormSheet
      initial={sheet.initial}
      onSaved={(item) => {
        closeOwnSheet();
        const row = getItem(database, item.id);
        if (row) addItem(row, 'result');
      }}
      onClose={closeOwnSheet}
    />
  );
}

function UnknownCodeSheet({ editor, sheet: { code } }: SheetProps<'unknownCode'>) {
  const { t } = useTranslation();
  const canAddItem = usePermission('manage');
  const { startLine } = useNewLine(editor);
  return (
    <Sheet title={t('billing.unknownCode.title')} onClose={() => closeSheet(editor)}>
      <Text color="textSecondary">
        {t(canAddItem ? 'billing.unknownCode.message' : 'billing.unknownCode.staffMessage', {
          code: code.slice(0, LIMITS.maxCodeLength),
        })}
      </Text>
      {canAddItem && (
        <Button
          icon="add"
          label={t('billing.unknownCode.addItem')}
          onPress={() => openSheet(editor, { name: 'newItem', initial: { barcode: code } })}
        />
      )}
      <Button variant="secondary" label={t('billing.line.addAmount')} onPress={() => startLine()} />
    </Sheet>
  );
}

function RegistrationSheet({ editor }: EditorProps) {
  const { t } = useTranslation();
  const canEditBusiness = usePermission('manage');
  function openBusinessProfile() {
    closeSheet(editor);
    router.push(routes.businessProfile);
  }
  function continueWithGst() {
    closeSheet(editor);
    updateCart(editor.cartStore, (cart) => ({ ...cart, isGst: true }));
  }
  return (
    <Sheet title={t('billing.registration.title')} onClose={() => closeSheet(editor)}>
      <Text color="textSecondary">{t('billing.registration.message')}</Text>
      {canEditBusiness && <Button label={t('billing.registration.addGstin')} onPress={openBusinessProfile} />}
      <Button variant="secondary" label={t('common.continue')} onPress={continueWithGst} />
    </Sheet>
  );
}

/** Shows the editor's one open sheet. */
export function EditorSheets({ editor }: EditorProps) {
  const sheet = useStore(editor.viewStore, (state) => state.sheet);
  switch (sheet?.name) {
    case undefined:
      return null;
    case 'party':
      return <CartPartySheet editor={editor} onClose={() => closeSheet(editor)} />;
    case 'details':
      return <DetailsSheet editor={editor} />;
    case 'discount':
      return <DiscountSheet editor={editor} />;
    case 'heldCarts':
      return <HeldCartsSheet editor={editor} />;
    case 'registration':
      return <RegistrationSheet editor={editor} />;
    case 'line':
      return <LineSheet key={sheet.lineKey} editor={editor} sheet={sheet} />;
    case 'payment':
      return <CartPaymentSheet editor={editor} sheet={sheet} />;
    case 'unknownCode':
      return <UnknownCodeSheet editor={editor} sheet={sheet} />;
    case 'newItem':
      return <NewItemSheet editor={editor} sheet={sheet} />;
  }
}
