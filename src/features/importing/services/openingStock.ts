import { hasOpeningOrAdjustment, hasStockMoves } from '../../../database/queries/importMatches';
import { getVouchers } from '../../../sync/outbox/changes';
import type { Books } from '../../../sync/types';

/**
 * Returns a predicate that is true for an item whose opening stock an import may post. An item whose
 * opening stock the server refused still qualifies after it was sold or bought, and after an adjustment
 * that assumed that opening stock. Any other adjustment can be a count, which already includes it.
 */
export function createOpeningStockFilter({
  database,
  store,
}: Pick<Books, 'database' | 'store'>): (itemId: string) => boolean {
  const ignoredIdsByItemId = new Map<string | null, string[]>();
  for (const { reason, change, laterAdjustmentIds = [] } of store.getState().rejectedChanges) {
    if (reason !== 'openingChanged') continue;
    const lines = getVouchers(change).flatMap((voucher) => voucher.lines);
    for (const { itemId } of lines) ignoredIdsByItemId.set(itemId, laterAdjustmentIds);
  }
  return (itemId) => {
    const ignoredIds = ignoredIdsByItemId.get(itemId);
    return ignoredIds
      ? !hasOpeningOrAdjustment(database, itemId, ignoredIds)
      : !hasStockMoves(database, itemId);
  };
}
