import { and, eq, sql } from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import { voucherLines, vouchers } from '../schema';
import { defineStatement, isFalse, LIMIT_PARAMETER, matchColumns } from '../statements';
import type { Database, WriteSteps } from '../types';

const LINES_PER_STEP = 1000;

type LineRow = [voucherKey: number, lineIndex: number, isSold: 0 | 1];

const selectLinePage = defineStatement((database) => {
  const { voucherKey, lineIndex } = voucherLines;
  const isSold = sql`${and(eq(vouchers.type, 'sale'), isFalse(vouchers.isCancelled))}`;
  const isAfterCursor = sql`(${voucherKey}, ${lineIndex}) > (${sql.placeholder('voucherKey')}, ${sql.placeholder('lineIndex')})`;
  return database
    .select({ voucherKey, lineIndex, isSold })
    .from(voucherLines)
    .crossJoin(vouchers)
    .where(and(matchColumns(voucherLines.itemId), isAfterCursor, eq(vouchers.key, voucherKey)))
    .orderBy(voucherKey, lineIndex)
    .limit(LIMIT_PARAMETER);
});

/** Counts the item's lines on sales that are not cancelled. A busy item has tens of thousands. */
export function* countSales(database: Database, itemId: string): WriteSteps<number> {
  let saleCount = 0;
  let lastRow: LineRow | undefined = [0, 0, 0];
  while (lastRow) {
    const [voucherKey, lineIndex]: LineRow = lastRow;
    const rows = selectLinePage(database).values({
      itemId,
      voucherKey,
      lineIndex,
      limit: LINES_PER_STEP,
    }) as LineRow[];
    saleCount += sumBy(rows, ([, , isSold]) => isSold);
    lastRow = rows[LINES_PER_STEP - 1];
    yield;
  }
  return saleCount;
}
