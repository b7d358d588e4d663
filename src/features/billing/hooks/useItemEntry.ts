import { findItemByCode, searchItems, type ItemRow } from '../../../database';
import { ONE_UNIT_MILLI } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { formatItemQty } from '../../items/services/itemText';
import { useBooks, useIsHistoryComplete } from '../../session';
import { addItemLine, createCartItemLine, sumStockQtys } from '../services/cart';
import { openSheet, type Editor } from '../services/editor';
import { isCodeLike, parseSearch } from '../services/itemEntry';

type EntryMethod = 'tile' | 'result' | 'keyboard' | 'camera';

/** The ways to put an item in the cart: a press, a scan, or a search followed by Enter. */
export function useItemEntry(editor: Editor) {
  const { t } = useTranslation();
  const { database } = useBooks();
  const isStockKnown = useIsHistoryComplete();
  const { feedback } = useServices();
  const { kind, cartStore, viewStore } = editor;

  function reportFailure(message: string) {
    feedback.vibrate('error');
    feedback.showToast(message);
  }

  function warnBelowZero({ item, qtyMilli: stockMilli }: ItemRow, addedMilli: number) {
    const lines = cartStore.getState().cart.lines.map((line) => line.input);
    const cartMilli = sumStockQtys(lines).get(item.id);
    if (kind !== 'sale' || !isStockKnown || cartMilli === undefined || cartMilli <= stockMilli) return;
    const wasAlreadyShort = cartMilli - addedMilli > Math.max(0, stockMilli);
    if (wasAlreadyShort) return;
    const stock = formatItemQty(item, stockMilli);
    feedback.showToast(t('billing.stock.belowZero', { name: item.name, stock }));
  }

  function addItem(row: ItemRow, method: EntryMethod, qtyMilli = ONE_UNIT_MILLI) {
    const itemLine = { ...createCartItemLine(kind, row.item, row.cost), qtyMilli };
    const result = addItemLine(cartStore.getState().cart, itemLine);
    if (!result) return reportFailure(t('voucherErrors.tooManyLines'));

    const { cart, lineKey } = result;
    cartStore.setState({ cart });
    // Scrolling after a tile press would move the tiles from under the user's finger.
    viewStore.setState({ search: '', revealedLine: method === 'tile' ? null : { key: lineKey } });
    feedback.vibrate('tap');
    warnBelowZero(row, qtyMilli);

    const input = cart.lines.find((line) => line.key === lineKey)?.input ?? itemLine;
    const asksForQty = kind === 'purchase' && (method === 'tile' || method === 'result');
    if (asksForQty) openSheet(editor, { name: 'line', lineKey, input, focusedField: 'qty' });
    else if (input.ratePaise === 0) openSheet(editor, { name: 'line', lineKey, input, focusedField: 'rate' });
  }

  function reportUnknownCode(code: string) {
    feedback.vibrate('error');
    viewStore.setState({ search: '' });
    openSheet(editor, { name: 'unknownCode', code });
  }

  function addScannedCode(code: string) {
    const row = findItemByCode(database, code);
    if (row) addItem(row, 'camera');
    else reportUnknownCode(code);
  }

  function submitSearch(search: string) {
    const { qtyMilli, term } = parseSearch(search);
    if (term === '') return;
    const row =
      findItemByCode(database, term) ?? (isCodeLike(term) ? null : searchItems(database, term, 1)[0]);
    if (row) addItem(row, 'keyboard', qtyMilli);
    else if (isCodeLike(term)) reportUnknownCode(term);
    else feedback.vibrate('error');
  }

  return { addItem, addScannedCode, submitSearch };
}
