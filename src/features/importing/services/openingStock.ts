import { hasOpeningOrAdjustment, hasStockMoves } from '../../../database/queries/importMatches';
import { getVouchers } from '../../../sync/outbox/changes';
import type { Books } from '../../../sync/types';

/**
 * Returns a predicate that is true for an item whose opening stock an import may post. An item whose
 * opening stock the server refused still qualifies after it was sold or bought, but not after an
 * adjustment, because a counted quantity already includes the opening stock.
 */
export function createOpeningStockFilter({
  database,
  store,
}: Pick<Books, 'database' | 'store'>): (itemId: string) => boolean {
  const refusedOpenings = store
    .getState()
    .rejectedChanges.filter(({ reason }) => reason === 'openingChanged')
    .flatMap(({ change }) => getVouchers(change));
  const refusedItemIds = new Set(refusedOpenings.flatMap(({ lines }) => lines.map((line) => line.itemId)));
  return (itemId) =>
    refusedItemIds.has(itemId) ? !hasOpeningOrAdjustment(database, itemId) : !hasStockMoves(database, itemId);
}
