import { sql } from 'drizzle-orm';

import { parseNumber, type CalendarDate, type Voucher } from '../../domain';
import { PARTY_GROUP_IDS } from '../rows';
import {
  accountTotals,
  businessTotals,
  seriesCounters,
  voucherTotals,
  type BusinessTotalName,
} from '../schema';
import { addValues, defineUpsert } from '../statements';
import type { Database, WriteSteps } from '../types';
import { getOrInsert, type Batch, type Direction } from './batch';

const addAccountTotalsRow = defineUpsert(
  accountTotals,
  [accountTotals.scope, accountTotals.grain, accountTotals.period, accountTotals.accountId],
  addValues,
);
const addVoucherTotalsRow = defineUpsert(
  voucherTotals,
  [voucherTotals.grain, voucherTotals.type, voucherTotals.period, voucherTotals.createdBy],
  addValues,
);
const addBusinessTotalRow = defineUpsert(businessTotals, [businessTotals.name], addValues);
const raiseCountersRow = defineUpsert(
  seriesCounters,
  [seriesCounters.series],
  (storedValue, newValue) => sql`max(${storedValue}, ${newValue})`,
);

function getPeriods(date: CalendarDate) {
  return [
    { grain: 'day', period: date },
    { grain: 'month', period: date.slice(0, 7) },
  ] as const;
}

export function addAccountTotals(batch: Batch, voucher: Voucher, direction: Direction): void {
  for (const { accountId, partyType, debitPaise, creditPaise } of voucher.postings) {
    const addToAccount = (scope: 'ledger' | 'party', id: string) => {
      for (const { grain, period } of getPeriods(voucher.date)) {
        const emptyRow = { scope, grain, period, accountId: id, debitPaise: 0, creditPaise: 0 };
        const row = getOrInsert(batch.accountTotals, `${period} ${scope} ${id}`, emptyRow);
        row.debitPaise += direction * debitPaise;
        row.creditPaise += direction * creditPaise;
      }
    };
    addToAccount('ledger', partyType ? PARTY_GROUP_IDS[partyType] : accountId);
    if (partyType) addToAccount('party', accountId);
  }
}

export function addVoucherTotals(batch: Batch, voucher: Voucher, direction: Direction): void {
  const { type, createdBy, totals } = voucher;
  for (const { grain, period } of getPeriods(voucher.date)) {
    const emptyRow = { grain, period, type, createdBy, voucherCount: 0, taxablePaise: 0, totalPaise: 0 };
    const row = getOrInsert(batch.voucherTotals, `${period} ${type} ${createdBy}`, emptyRow);
    row.voucherCount += direction;
    row.taxablePaise += direction * totals.taxablePaise;
    row.totalPaise += direction * totals.totalPaise;
  }
}

export function addBusinessTotal(batch: Batch, name: BusinessTotalName, delta: number): void {
  batch.businessTotals.set(name, (batch.businessTotals.get(name) ?? 0) + delta);
}

export function* flushTotals(batch: Batch): WriteSteps {
  const { database } = batch;
  for (const row of batch.accountTotals.values()) {
    if (row.debitPaise || row.creditPaise) addAccountTotalsRow(database, row);
    yield;
  }
  for (const row of batch.voucherTotals.values()) {
    if (row.voucherCount || row.taxablePaise || row.totalPaise) addVoucherTotalsRow(database, row);
  }
  for (const [name, value] of batch.businessTotals) {
    if (value) addBusinessTotalRow(database, { name, value });
  }
}

/** Records that `number` is used. Does nothing when it is not a document number. */
export function raiseSeriesCounter(database: Database, number: string, isFinal: boolean): void {
  const parsedNumber = parseNumber(number);
  if (!parsedNumber) return;
  const { series, counter } = parsedNumber;
  raiseCountersRow(database, {
    series,
    finalCounter: isFinal ? counter : 0,
    provisionalCounter: isFinal ? 0 : counter,
  });
}
