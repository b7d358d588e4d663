import { and, desc, eq, sql } from 'drizzle-orm';

import type { CalendarDate } from '../../domain';
import type { EstimateRow, EstimateStatus, Page } from '../rows';
import { estimates, vouchers } from '../schema';
import { matchSearchTerms } from '../searchTerms';
import { isFalse } from '../statements';
import type { Database } from '../types';

export interface EstimateQuery extends Page {
  today: CalendarDate;
  status?: EstimateStatus;
  search?: string;
}

function deriveStatus(today: CalendarDate) {
  return sql<EstimateStatus>`case
    when ${vouchers.id} is not null then 'converted'
    when ${estimates.isCancelled} then 'cancelled'
    when ${estimates.validUntil} < ${today} then 'expired'
    else 'open' end`;
}

function selectEstimates(database: Database, today: CalendarDate) {
  // Until the server refuses it, a pending conversion can be stored beside another device's posted one.
  const firstSaleKey = database
    .select({ key: vouchers.key })
    .from(vouchers)
    .where(eq(vouchers.convertedFromEstimateId, estimates.id))
    .orderBy(vouchers.position)
    .limit(1);
  return database
    .select({
      estimate: estimates.record,
      status: deriveStatus(today),
      saleId: vouchers.id,
      saleNumber: vouchers.number,
    })
    .from(estimates)
    .leftJoin(vouchers, eq(vouchers.key, firstSaleKey));
}

export function getEstimate(database: Database, id: string, today: CalendarDate): EstimateRow | null {
  return selectEstimates(database, today).where(eq(estimates.id, id)).get() ?? null;
}

/** Lists the estimates that are not archived, newest first. */
export function listEstimates(database: Database, query: EstimateQuery): EstimateRow[] {
  const { today, status, search = '', limit, offset = 0 } = query;
  return selectEstimates(database, today)
    .where(
      and(
        isFalse(estimates.isArchived),
        status && eq(deriveStatus(today), status),
        matchSearchTerms(estimates.searchTerms, search),
      ),
    )
    .orderBy(desc(estimates.date), desc(estimates.number))
    .limit(limit)
    .offset(offset)
    .all();
}
