import { confirmAction } from '../../../components';
import { sumAmounts, type Payment } from '../../../domain';
import { i18n } from '../../../i18n';
import type { Books } from '../../../sync/types';
import { reachesCashLimit } from '../../vouchers/services/cashLimit';
import type { Cart } from './cart';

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
