import { and, desc, ne, sql } from 'drizzle-orm';

import { openItems, partyBalances } from '../schema';
import { bindParameter, defineStatement, defineUpsert, matchColumns, ONE_ROW } from '../statements';
import type { Database, WriteSteps } from '../types';
import { getPartyChange, type Batch } from './batch';
import { addBusinessTotal } from './totals';

// Oldest-first matching leaves only the newest items on the side of the party's balance unsettled:
// the oldest of them perhaps in part, and every later one in full. A write moves that boundary, so it
// visits only the items whose remainder changes.

export type OpenItem = typeof openItems.$inferSelect;

const selectOldestUnsettled = defineStatement((database) =>
  database
    .select()
    .from(openItems)
    .where(and(matchColumns(openItems.partyId), sql`${openItems.remainingPaise} <> 0`))
    .orderBy(openItems.sortKey)
    .limit(ONE_ROW),
);

const selectNewestMatched = defineStatement((database) =>
  database
    .select()
    .from(openItems)
    .where(
      and(
        matchColumns(openItems.partyId, openItems.side),
        ne(openItems.remainingPaise, openItems.unallocatedPaise),
      ),
    )
    .orderBy(desc(openItems.sortKey))
    .limit(ONE_ROW),
);

const updateRemainders = defineStatement((database) =>
  database
    .update(openItems)
    .set({
      unallocatedPaise: bindParameter('unallocatedPaise'),
      side: bindParameter('side'),
      remainingPaise: bindParameter('remainingPaise'),
    })
    .where(matchColumns(openItems.voucherId, openItems.partyId)),
);

const selectBalance = defineStatement((database) =>
  database.select().from(partyBalances).where(matchColumns(partyBalances.partyId)),
);

const writeBalance = defineUpsert(partyBalances, [partyBalances.partyId]);

/** Sets the amount that `item` offers to oldest-first matching. `flushParties` must follow. */
export function setUnallocatedAmount(batch: Batch, item: OpenItem, unallocatedPaise: number): void {
  if (unallocatedPaise === item.unallocatedPaise) return;
  const side = Math.sign(unallocatedPaise);
  const boundary = selectOldestUnsettled(batch.database).get(item);
  const isAfterBoundary = boundary?.side === side && boundary.sortKey < item.sortKey;
  const remainingPaise = isAfterBoundary ? unallocatedPaise : 0;
  updateRemainders(batch.database).run({ ...item, unallocatedPaise, side, remainingPaise });

  const change = getPartyChange(batch, item.partyId);
  change.balancePaise += unallocatedPaise - item.unallocatedPaise;
  change.remainingPaise += remainingPaise - item.remainingPaise;
}

/** Settles or reopens items until their remainders, which sum to `remainingPaise`, sum to `balancePaise`. */
function* moveBoundary(
  database: Database,
  partyId: string,
  remainingPaise: number,
  balancePaise: number,
): WriteSteps {
  let differencePaise = balancePaise - remainingPaise;
  while (differencePaise !== 0) {
    const side = Math.sign(differencePaise);
    const isSettling = Math.sign(balancePaise - differencePaise) === -side;
    const item = (isSettling ? selectOldestUnsettled : selectNewestMatched)(database).get({ partyId, side });
    if (!item) throw new Error(`open items of partyId ${partyId} do not sum to balancePaise ${balancePaise}`);

    const capacityPaise = Math.abs((isSettling ? 0 : item.unallocatedPaise) - item.remainingPaise);
    const stepPaise = side * Math.min(capacityPaise, Math.abs(differencePaise));
    updateRemainders(database).run({ ...item, remainingPaise: item.remainingPaise + stepPaise });
    differencePaise -= stepPaise;
    yield;
  }
}

export function* flushParties(batch: Batch): WriteSteps {
  const { database } = batch;
  for (const [partyId, change] of batch.parties) {
    const previousPaise = selectBalance(database).get({ partyId })?.balancePaise ?? 0;
    const balancePaise = previousPaise + change.balancePaise;
    yield* moveBoundary(database, partyId, previousPaise + change.remainingPaise, balancePaise);
    writeBalance(database, { partyId, balancePaise });
    addBusinessTotal(batch, 'receivablePaise', Math.max(balancePaise, 0) - Math.max(previousPaise, 0));
    addBusinessTotal(batch, 'payablePaise', Math.max(-balancePaise, 0) - Math.max(-previousPaise, 0));
  }
}
