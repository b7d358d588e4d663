import { useStore } from 'zustand';

import { Button, Column, Row } from '../../../components';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { useAdvance } from '../hooks/useAdvance';
import { usePricedCart } from '../hooks/useCart';
import { useCheckout } from '../hooks/useCheckout';
import type { EditorProps } from '../services/editor';

/** From ₹1,00,000 the amount no longer fits on the button, and the total is directly above it. */
const MAX_LABELLED_PAISE = 9_999_999;

export function CheckoutButtons({ editor }: EditorProps) {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useWindowClass();
  const { cart, bill } = usePricedCart(editor);
  const { saveCashBill, startPayment } = useCheckout(editor);
  const isSaving = useStore(editor.viewStore, (state) => state.isSaving);
  const advancePaise = useAdvance(editor.kind, cart.party, bill.totals.totalPaise);
  const duePaise = bill.totals.totalPaise - advancePaise;

  // A one-tap cash sale would silently replace the payments that were copied.
  if (cart.source) {
    return <Button label={t('billing.payment.review')} onPress={() => startPayment({ method: null })} />;
  }

  const showsAmount = duePaise > 0 && duePaise <= MAX_LABELLED_PAISE;
  const plainLabel = t(
    advancePaise > 0 && duePaise === 0 ? 'billing.payment.fromAdvance' : 'common.methods.cash',
  );
  // A party adds "Pay later". In a small window, a second row of buttons would leave too little height for the cart.
  const isCondensed = cart.party !== null && (isNarrow || isShort);
  const cashButton = (
    <Button
      fills={!cart.party || isCondensed}
      isCompact={isCondensed}
      icon={isCondensed ? undefined : 'cash-outline'}
      label={showsAmount ? t('billing.payment.cash', { amount: formatRupees(duePaise) }) : plainLabel}
      isBusy={isSaving}
      onPress={() => saveCashBill(advancePaise)}
    />
  );
  const splitButton = (
    <Button
      fills
      variant="secondary"
      isCompact={cart.party !== null}
      label={t('billing.payment.other')}
      onPress={() => startPayment({ method: 'upi' })}
    />
  );
  const laterButton = cart.party && (
    <Button
      fills
      isCompact
      variant="secondary"
      label={t('billing.payment.later')}
      onPress={() => startPayment({ method: null })}
    />
  );

  if (!cart.party || isCondensed) {
    return (
      <Row align="stretch">
        {laterButton}
        {splitButton}
        {cashButton}
      </Row>
    );
  }
  return (
    <Column gap="sm">
      <Row align="stretch">
        {laterButton}
        {splitButton}
      </Row>
      {cashButton}
    </Column>
  );
}
