import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import { useBooks } from '../../session';
import type { Editor } from '../services/editor';
import { priceCart } from '../services/pricing';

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
