import type { Batch } from './batch';
import { flushItems } from './items';
import { flushItemTerms } from './itemSearch';
import { flushParties } from './oldestFirst';
import { flushTotals } from './totals';

export interface WriteResult {
  /** The items that this write took from above their reorder level to it or below. */
  lowStockItemIds: string[];
}

/** Writes the deltas of `batch`. Items and parties come first, because they add to the other deltas. */
export function flushBatch(batch: Batch): WriteResult {
  const lowStockItemIds = flushItems(batch);
  flushParties(batch);
  flushItemTerms(batch);
  flushTotals(batch);
  return { lowStockItemIds };
}
