import type { ItemRow } from '../../../database';
import { formatRupees } from '../../../domain';
import { useIsHistoryComplete } from '../../session';
import { formatItemQty, getStockAlert } from '../services/itemText';

const UNKNOWN_FIGURE = '—';

/** Returns the formatters of an item's stock. They show none until a first sync has computed it. */
export function useStockText() {
  const isStockKnown = useIsHistoryComplete();
  return {
    formatStockQty: ({ item, qtyMilli }: ItemRow, changeMilli = 0) =>
      isStockKnown ? formatItemQty(item, qtyMilli + changeMilli) : UNKNOWN_FIGURE,
    formatStockValue: ({ item, valuePaise }: ItemRow) =>
      isStockKnown && item.tracksStock ? formatRupees(valuePaise) : UNKNOWN_FIGURE,
    getAlert: (row: ItemRow) => (isStockKnown || row.item.deleted ? getStockAlert(row) : null),
  };
}
