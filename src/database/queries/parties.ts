import { and, desc, eq, isNotNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';

import type { CalendarDate, PartyType } from '../../domain';
import type { Page, PartyRow } from '../rows';
import { openItems, parties, partyBalances, vouchers } from '../schema';
import { matchSearchTerms, normalizePhone, normalizeText } from '../searchTerms';
import { countRows, defineStatement, matchColumns, ONE_ROW } from '../statements';
import type { Database } from '../types';
import { isBillItem, isUnsettled } from './dues';
import { isActiveBill } from './voucherList';

export type PartySort = 'name' | 'highestDue' | 'recent';

export interface PartyFilter {
  type?: PartyType;
  search?: string;
  /** Keeps the parties with a bill that is overdue on this date. */
  overdueOn?: CalendarDate;
  /** Defaults to false. */
  isArchived?: boolean;
}

export interface PartyQuery extends PartyFilter, Page {
  sort?: PartySort;
}

const balance = sql<number>`coalesce(${partyBalances.balancePaise}, 0)`;

function selectEarliestDueDate(database: Database): SQL<CalendarDate | null> {
  return sql`${database
    .select({ dueDate: openItems.dueDate })
    .from(openItems)
    .where(and(eq(openItems.partyId, parties.id), isUnsettled, isNotNull(openItems.dueDate), isBillItem))
    .orderBy(openItems.dueDate)
    .limit(1)}`;
}

function selectLastBillDate(database: Database): SQL<CalendarDate | null> {
  return sql`${database
    .select({ date: vouchers.date })
    .from(vouchers)
    .where(and(eq(vouchers.partyId, parties.id), isActiveBill))
    .orderBy(desc(vouchers.sortKey))
    .limit(1)}`;
}

function selectParties(database: Database) {
  return database
    .select({
      party: parties.record,
      balancePaise: balance,
      earliestDueDate: selectEarliestDueDate(database),
      lastBillDate: selectLastBillDate(database),
    })
    .from(parties)
    .leftJoin(partyBalances, eq(partyBalances.partyId, parties.id));
}

const PHONE_PATTERN = /^[+(]*\d[\d ()-]*$/;

/** Matches word prefixes of the name, any part of the phone number, or the start of the GSTIN. */
function matchSearch(search: string): SQL | undefined {
  const text = normalizeText(search);
  if (text === '') return undefined;
  return or(
    matchSearchTerms(parties.searchTerms, text),
    PHONE_PATTERN.test(text) ? sql`instr(${parties.phoneKey}, ${normalizePhone(text)}) > 0` : undefined,
    sql`instr(${parties.gstinKey}, ${text}) = 1`,
  );
}

function matchFilter(database: Database, filter: PartyFilter): SQL | undefined {
  const { type, search = '', overdueOn, isArchived = false } = filter;
  return and(
    eq(parties.isArchived, isArchived),
    type && eq(parties.type, type),
    matchSearch(search),
    overdueOn ? lt(selectEarliestDueDate(database), overdueOn) : undefined,
  );
}

function getSortTerms(database: Database, sort: PartySort): SQL[] {
  switch (sort) {
    case 'name':
      return [];
    case 'recent':
      return [desc(selectLastBillDate(database))];
    case 'highestDue':
      // Dues come first, then advances, then settled parties.
      return [
        eq(balance, 0),
        desc(sql`${balance} * case ${parties.type} when 'customer' then 1 else -1 end`),
      ];
  }
}

export function listParties(database: Database, query: PartyQuery): PartyRow[] {
  const { sort = 'name', limit, offset = 0 } = query;
  return selectParties(database)
    .where(matchFilter(database, query))
    .orderBy(...getSortTerms(database, sort), parties.nameKey, parties.id)
    .limit(limit)
    .offset(offset)
    .all();
}

export function countParties(database: Database, filter: PartyFilter = {}): number {
  return countRows(database, parties, matchFilter(database, filter));
}

const selectById = defineStatement((database) => selectParties(database).where(matchColumns(parties.id)));

export function getParty(database: Database, id: string): PartyRow | null {
  return selectById(database).get({ id }) ?? null;
}

const defineKeyLookup = (
  column: typeof parties.nameKey | typeof parties.phoneKey | typeof parties.gstinKey,
) =>
  defineStatement((database) =>
    selectParties(database)
      .where(
        and(
          eq(column, sql.placeholder('key')),
          matchColumns(parties.type),
          ne(parties.id, sql.placeholder('exceptId')),
        ),
      )
      .orderBy(parties.isArchived, parties.id)
      .limit(ONE_ROW),
  );

const KEY_LOOKUPS = {
  name: { normalize: normalizeText, select: defineKeyLookup(parties.nameKey) },
  phone: { normalize: normalizePhone, select: defineKeyLookup(parties.phoneKey) },
  gstin: { normalize: normalizeText, select: defineKeyLookup(parties.gstinKey) },
};

/** Finds a party of `type`, other than `exceptId`, with this `value`. Archived parties come last. */
export function findPartyBy(
  database: Database,
  type: PartyType,
  field: keyof typeof KEY_LOOKUPS,
  value: string,
  exceptId = '',
): PartyRow | null {
  const { normalize, select } = KEY_LOOKUPS[field];
  const key = normalize(value);
  return key === '' ? null : (select(database).get({ type, key, exceptId }) ?? null);
}
