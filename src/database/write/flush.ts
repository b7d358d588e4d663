import type { WriteSteps } from '../types';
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
export function* flushBatch(batch: Batch): WriteSteps<WriteResult> {
  const lowStockItemIds = yield* flushItems(batch);
  yield* flushParties(batch);
  yield* flushItemTerms(batch);
  yield* flushTotals(batch);
  return { lowStockItemIds };
}
