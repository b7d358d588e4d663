import { and, desc, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { stockMoves } from './schema';
import { ONE_ROW } from './statements';
import type { Database } from './types';

/** Returns the selection of the stock level after the last move of `itemId` that meets `condition`. */
export function selectStockLevel(database: Database, itemId: SQLWrapper, condition?: SQL) {
  const selectLast = (
    column: typeof stockMoves.runningQtyMilli | typeof stockMoves.avgCostMicro,
    extraCondition?: SQL,
  ) => {
    const lastValue = database
      .select({ value: column })
      .from(stockMoves)
      .where(and(eq(stockMoves.itemId, itemId), condition, extraCondition))
      .orderBy(desc(stockMoves.sortKey))
      .limit(ONE_ROW);
    return sql<number>`coalesce(${lastValue}, 0)`;
  };
  return {
    qtyMilli: selectLast(stockMoves.runningQtyMilli),
    avgCostMicro: selectLast(stockMoves.avgCostMicro, isNotNull(stockMoves.costMicro)),
  };
}
