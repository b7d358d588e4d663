import { router } from 'expo-router';

import { createPayment } from '../../../domain';
import { routes } from '../../routes';
import { useBooks, useSaveVoucher } from '../../session';
import { clearCart } from '../services/cartStore';
import { confirmCashReceipt } from '../services/confirmCashReceipt';
import { closeSheet, openSheet, type Editor, type EditorSheet } from '../services/editor';
import { createCartVoucher, priceCart, type Settlement } from '../services/pricing';
import { saveMissingPurchaseRates } from '../services/purchaseRates';
import { useCartCheck } from './useCartCheck';

/** The actions that turn a sale or purchase cart into a voucher. */
export function useCheckout(editor: Editor) {
  const { kind, cartStore, viewStore } = editor;
  const books = useBooks();
  const checkCart = useCartCheck(editor);
  const saveVoucher = useSaveVoucher((saveError) => viewStore.setState({ saveError }));

  async function saveBill(settlement: Settlement, changePaise = 0): Promise<void> {
    if (!checkCart()) return;
    viewStore.setState({ isSaving: true });
    const { cart } = cartStore.getState();
    const createDraft = () => {
      const context = books.createVoucherContext({ id: cart.id, date: cart.date ?? books.getToday() });
      return createCartVoucher(context, cart, books.store.getState().business, settlement);
    };
    const isConfirmed = kind === 'purchase' || (await confirmCashReceipt(books, cart, settlement.payments));
    const voucher = isConfirmed ? await saveVoucher(createDraft) : null;
    if (!voucher) return viewStore.setState({ isSaving: false });
    // The purchase is saved even if this fails.
    if (kind === 'purchase') await saveMissingPurchaseRates(books, voucher).catch(console.warn);

    // `isSaving` stays true, so a late tap does nothing while this screen is replaced.
    closeSheet(editor);
    clearCart(books, cartStore);
    router.replace(
      kind === 'purchase'
        ? routes.voucher(voucher.id)
        : routes.invoice(voucher.id, {
            justSaved: 'true',
            changePaise: changePaise > 0 ? String(changePaise) : undefined,
          }),
    );
  }

  function saveCashBill(advancePaise: number): Promise<void> {
    const { totalPaise } = priceCart(cartStore.getState().cart, books.store.getState().business).bill.totals;
    const cashPaise = totalPaise - advancePaise;
    return saveBill({ payments: cashPaise > 0 ? [createPayment('cash', cashPaise)] : [], dueDate: null });
  }

  function startPayment(options: Omit<Extract<EditorSheet, { name: 'payment' }>, 'name'>): void {
    if (checkCart()) openSheet(editor, { name: 'payment', ...options });
  }

  return { saveBill, saveCashBill, startPayment };
}
