import type { Item } from '../records';
import { calculateLineValue } from '../tax';
import { createDraft, createItemLine, createPlainTotals } from './draft';
import { createPostings, sumAmounts } from './posting';
import type { VoucherContext, VoucherDraft, VoucherLine } from './types';

export interface StockEntry {
  item: Item;
  /** Negative for an adjustment that takes stock out. */
  qtyMilli: number;
  /** Cost of one unit. On an adjustment, 0 selects the current average cost. */
  ratePaise: number;
}

function createStockLine({ item, qtyMilli, ratePaise }: StockEntry): VoucherLine {
  const line = createItemLine(item, {
    qtyMilli,
    ratePaise,
    gstRateBps: 0,
    isTaxInclusive: false,
    tracksStock: true,
  });
  const valuePaise = Math.abs(calculateLineValue(line));
  return {
    ...line,
    taxablePaise: valuePaise,
    cgstPaise: 0,
    sgstPaise: 0,
    igstPaise: 0,
    amountPaise: valuePaise,
  };
}

export function createOpeningStock(context: VoucherContext, entries: readonly StockEntry[]): VoucherDraft {
  const lines = entries.map(createStockLine);
  const valuePaise = sumAmounts(lines);
  return createDraft(context, 'opening', {
    lines,
    totals: createPlainTotals(valuePaise),
    postings: [
      ...createPostings({ id: 'stock' }, valuePaise),
      ...createPostings({ id: 'capital' }, -valuePaise),
    ],
  });
}

export function createAdjustment(
  context: VoucherContext,
  entries: readonly StockEntry[],
  reason: string,
): VoucherDraft {
  return createDraft(context, 'adjustment', { lines: entries.map(createStockLine), note: reason });
}
