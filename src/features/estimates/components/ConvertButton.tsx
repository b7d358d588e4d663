import { router } from 'expo-router';
import { useState } from 'react';

import { Button, confirmAction, FieldError } from '../../../components';
import type { EstimateRow } from '../../../database';
import { useTranslation } from '../../../i18n';
import { PaymentSheet } from '../../billing/components/PaymentSheet';
import type { Cart } from '../../billing/services/cart';
import { confirmCashReceipt } from '../../billing/services/confirmCashReceipt';
import { getDefaultDueDate } from '../../billing/services/payments';
import { createCartVoucher, priceCart, type Settlement } from '../../billing/services/pricing';
import { routes } from '../../routes';
import { useBooks, useBusiness, useIsHistoryComplete, useSaveVoucher } from '../../session';
import { createConversionCart, listConversionWarnings } from '../services/conversion';
import { isEstimateActive } from '../services/estimates';

/** A named customer's invoice is saved unpaid at once. A walk-in has no khata, so pays first. */
export function ConvertButton({ row }: { row: EstimateRow }) {
  const { t } = useTranslation();
  const books = useBooks();
  const business = useBusiness();
  const isStockKnown = useIsHistoryComplete();
  const [walkInCart, setWalkInCart] = useState<Cart | null>(null);
  const [error, setError] = useState<string | null>(null);
  const saveVoucher = useSaveVoucher(setError);

  async function saveInvoice(cart: Cart, settlement: Settlement) {
    if (!(await confirmCashReceipt(books, cart, settlement.payments))) return;
    const voucher = await saveVoucher(() =>
      createCartVoucher(books.createVoucherContext({ id: cart.id }), cart, business, settlement),
    );
    if (!voucher) return;
    setWalkInCart(null);
    router.push(routes.invoice(voucher.id, { justSaved: 'true' }));
  }

  async function convertEstimate() {
    setError(null);
    const cart = createConversionCart(
      books.database,
      business,
      row.estimate,
      books.createVoucherContext().id,
    );
    const warnings = listConversionWarnings(books.database, row, cart, business, { isStockKnown });
    const confirmation = {
      title: t('estimates.convert.checkTitle'),
      message: warnings.join('\n\n'),
      confirmLabel: t('estimates.convert.confirm'),
    };
    if (warnings.length > 0 && !(await confirmAction(confirmation))) return;
    if (!cart.party) return setWalkInCart(cart);
    await saveInvoice(cart, {
      payments: [],
      dueDate: getDefaultDueDate(books.getToday(), cart.party.creditDays),
    });
  }

  return (
    <>
      {!walkInCart && <FieldError error={error ?? undefined} />}
      <Button
        icon="receipt-outline"
        label={t('estimates.convert.action')}
        isDisabled={!isEstimateActive(row)}
        onPress={convertEstimate}
      />
      {walkInCart && (
        <PaymentSheet
          type="sale"
          totalPaise={priceCart(walkInCart, business).bill.totals.totalPaise}
          party={null}
          billDate={books.getToday()}
          initial="cash"
          saveError={error}
          onSave={(settlement) => saveInvoice(walkInCart, settlement)}
          onClose={() => setWalkInCart(null)}
        />
      )}
    </>
  );
}
