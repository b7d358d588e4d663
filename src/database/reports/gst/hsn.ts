import { and, count, eq, sql } from 'drizzle-orm';

import type { TaxAmounts, Unit } from '../../../domain';
import { items, voucherLines, vouchers } from '../../schema';
import { defineStatement, sumIntegers } from '../../statements';
import type { Database } from '../../types';
import { applyNoteSign, sumNetTaxes, TAX_FIELDS } from '../expressions';
import { sumWindowGroups } from '../groups';
import type { Task } from '../task';
import { hasGstin, isGstSale, isVoucherLine, type GstPeriod } from './period';

export interface HsnTotals extends TaxAmounts {
  hasGstin: boolean;
  hsn: string;
  description: string;
  unit: Unit;
  unitLabel: string;
  gstRateBps: number;
  qtyMilli: number;
}

export interface MissingHsn {
  itemId: string | null;
  /** One of the vouchers that have the line. */
  voucherId: string;
  description: string;
  lineCount: number;
  taxablePaise: number;
}

// A posted bill never changes, so a line without an HSN takes the one that its item has now.
const itemHsn = sql`(select ${items.record} ->> '$.hsn' from ${items} where ${eq(items.id, voucherLines.itemId)})`;
const hsn = sql<string>`coalesce(nullif(${voucherLines.hsn}, ''), ${itemHsn}, '')`;

const HSN_KEY = {
  hasGstin,
  hsn,
  unit: voucherLines.unit,
  unitLabel: voucherLines.unitLabel,
  gstRateBps: voucherLines.gstRateBps,
};

// A charge such as delivery adds to the value of its HSN, and not to the quantity.
const suppliedQtyMilli = sql<number>`(case when ${voucherLines.isCharge} then 0 else ${voucherLines.qtyMilli} end)`;

const selectHsnTotals = defineStatement((database) =>
  database
    .select({
      ...HSN_KEY,
      description: sql<string>`min(${voucherLines.description})`,
      qtyMilli: sumIntegers(applyNoteSign(suppliedQtyMilli)),
      ...sumNetTaxes(voucherLines),
    })
    .from(vouchers)
    .innerJoin(voucherLines, isVoucherLine)
    .where(isGstSale)
    .groupBy(...Object.values(HSN_KEY)),
);

export function* sumSalesByHsn(database: Database, period: GstPeriod): Task<HsnTotals[]> {
  return yield* sumWindowGroups(database, period, {
    readRows: (window) => selectHsnTotals(database).all({ ...window, gstin: period.gstin }),
    getKey: (row) => [row.hasGstin, row.hsn, row.unit, row.gstRateBps, row.unitLabel].join(),
    summedFields: ['qtyMilli', ...TAX_FIELDS],
  });
}

const selectMissingHsn = defineStatement((database) =>
  database
    .select({
      itemId: voucherLines.itemId,
      voucherId: vouchers.id,
      description: voucherLines.description,
      lineCount: count(),
      taxablePaise: sumIntegers(applyNoteSign(voucherLines.taxablePaise)),
    })
    .from(vouchers)
    .innerJoin(voucherLines, isVoucherLine)
    .where(and(isGstSale, sql`${hsn} = ''`))
    .groupBy(sql`coalesce(${voucherLines.itemId}, ${voucherLines.description})`),
);

/** Lists the items, and the descriptions of lines without an item, that were sold without an HSN. */
export function* listMissingHsn(database: Database, period: GstPeriod): Task<MissingHsn[]> {
  return yield* sumWindowGroups(database, period, {
    readRows: (window) => selectMissingHsn(database).all({ ...window, gstin: period.gstin }),
    getKey: (row) => row.itemId ?? row.description,
    summedFields: ['lineCount', 'taxablePaise'],
  });
}
