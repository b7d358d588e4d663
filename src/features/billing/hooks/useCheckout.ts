import { router } from 'expo-router';

import { confirmAction } from '../../../components';
import { createPayment, sumAmounts, type Payment } from '../../../domain';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import type { Books } from '../../../sync/types';
import { routes } from '../../routes';
import { useBooks, useSaveVoucher } from '../../session';
import { reachesCashLimit } from '../../vouchers/services/cashLimit';
import type { Cart } from '../services/cart';
import { clearCart } from '../services/cartStore';
import { closeSheet, openSheet, type Editor, type EditorSheet } from '../services/editor';
import { createCartVoucher, priceCart, type Settlement } from '../services/pricing';

/** Resolves with true when the cash received is within the legal limit, or the user accepts it. */
export async function confirmCashReceipt(
  books: Books,
  cart: Cart,
  payments: readonly Payment[],
): Promise<boolean> {
  const isLimitReached = reachesCashLimit(books.database, {
    direction: 'receipt',
    partyId: cart.party?.id ?? null,
    date: cart.date ?? books.getToday(),
    cashPaise: sumAmounts(payments.filter((payment) => payment.method === 'cash')),
  });
  if (!isLimitReached) return true;
  return confirmAction({
    title: i18n.t('billing.cashLimit.title'),
    message: i18n.t('billing.cashLimit.message'),
    confirmLabel: i18n.t('billing.cashLimit.confirm'),
    cancelLabel: i18n.t('billing.cashLimit.cancel'),
  });
}

/** Returns a function that is true when the cart can be saved, and otherwise shows why it cannot. */
export function useCartCheck({ cartStore, viewStore }: Editor): () => boolean {
  const books = useBooks();
  const { feedback } = useServices();
  return function checkCart() {
    if (viewStore.getState().isSaving) return false;
    const { error } = priceCart(cartStore.getState().cart, books.store.getState().business);
    viewStore.setState({ saveError: error && i18n.t(`voucherErrors.${error}`) });
    if (error) feedback.vibrate('error');
    return error === null;
  };
}

/** The actions that turn a sale or purchase cart into a voucher. */
export function useCheckout(editor: Editor) {
  const { kind, cartStore, viewStore } = editor;
  const books = useBooks();
  const checkCart = useCartCheck(editor);
  const saveVoucher = useSaveVoucher((saveError) => viewStore.setState({ saveError }));

  async function saveBill(settlement: Settlement): Promise<void> {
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

    // `isSaving` stays true, so a late tap does nothing while this screen is replaced.
    closeSheet(editor);
    clearCart(books, cartStore);
    router.replace(
      kind === 'purchase' ? routes.voucher(voucher.id) : routes.invoice(voucher.id, { justSaved: 'true' }),
    );
  }

  function saveCashBill(): Promise<void> {
    const { totalPaise } = priceCart(cartStore.getState().cart, books.store.getState().business).bill.totals;
    return saveBill({ payments: totalPaise > 0 ? [createPayment('cash', totalPaise)] : [], dueDate: null });
  }

  function startPayment(options: Omit<Extract<EditorSheet, { name: 'payment' }>, 'name'>): void {
    if (checkCart()) openSheet(editor, { name: 'payment', ...options });
  }

  return { saveBill, saveCashBill, startPayment };
}
