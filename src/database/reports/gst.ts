import { and, count, eq, inArray, max, min, sql } from 'drizzle-orm';

import type { CalendarDate, DateRange, TaxAmounts, Unit, VoucherType, ZeroRateKind } from '../../domain';
import { items, voucherLines, vouchers } from '../schema';
import { defineStatement, isFalse, isTrue, sumIntegers } from '../statements';
import type { Database } from '../types';
import {
  applyNoteSign,
  isActivePurchase,
  isActiveSale,
  isOriginal,
  isRegularGst,
  matchesGstin,
  matchTypes,
  originals,
  sumNetTaxes,
  TAX_FIELDS,
} from './expressions';
import type { Task } from './task';
import { addToGroup, isInWindow, scanWindows } from './windows';

// Every amount here is net of notes: those of a credit or debit note are negative.

/** The GSTR-1 sections that list each document. */
const DOCUMENT_SECTIONS = ['b2b', 'b2cl', 'cdnr', 'cdnur'] as const;
export type DocumentSection = (typeof DOCUMENT_SECTIONS)[number];
export type SupplySection = DocumentSection | 'b2cs' | 'nil';

/** A return covers one GSTIN, so it leaves out the vouchers that were made under another. */
export interface GstPeriod extends DateRange {
  gstin: string;
}

export interface SupplyTotals extends TaxAmounts {
  section: SupplySection;
  hasGstin: boolean;
  isInterState: boolean;
  placeOfSupply: string;
  gstRateBps: number;
  zeroRateKind: ZeroRateKind;
}

/** The lines of one document that have one rate. */
export interface DocumentRate extends TaxAmounts {
  voucherId: string;
  number: string;
  date: CalendarDate;
  partyName: string;
  partyGstin: string;
  placeOfSupply: string;
  /** The whole document's total, unsigned. */
  totalPaise: number;
  gstRateBps: number;
}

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

export interface IssuedSeries {
  type: VoucherType;
  series: string;
  firstCounter: number;
  lastCounter: number;
  issuedCount: number;
  cancelledCount: number;
}

export interface PurchaseTotals extends TaxAmounts {
  claimsInputCredit: boolean;
  isZeroRated: boolean;
}

const isInGstReturn = and(isRegularGst, matchesGstin);
const isGstSale = and(isInWindow, isActiveSale, isInGstReturn);
const isVoucherLine = eq(voucherLines.voucherKey, vouchers.key);
const hasGstin = sql`${vouchers.partyGstin} <> ''`.mapWith(Boolean);

// A note follows its bill. The B2CL threshold fell from ₹2,50,000 to ₹1,00,000 on 1 August 2024.
const billTotal = sql`coalesce(${originals.totalPaise}, ${vouchers.totalPaise})`;
const billDate = sql`coalesce(${originals.date}, ${vouchers.date})`;
const isLargeBill = sql`${billTotal} > iif(${billDate} < '2024-08-01', 25000000, 10000000)`;

const section = sql<SupplySection>`case
  when ${voucherLines.gstRateBps} = 0 then 'nil'
  when ${hasGstin} then iif(${vouchers.type} = 'sale', 'b2b', 'cdnr')
  when ${vouchers.isInterState} and ${isLargeBill} then iif(${vouchers.type} = 'sale', 'b2cl', 'cdnur')
  else 'b2cs' end`;

// A posted bill never changes, so a line without an HSN takes the one that its item has now.
const itemHsn = sql`(select ${items.record} ->> '$.hsn' from ${items} where ${eq(items.id, voucherLines.itemId)})`;
const hsn = sql<string>`coalesce(nullif(${voucherLines.hsn}, ''), ${itemHsn}, '')`;

const SUPPLY_KEY = {
  section,
  hasGstin,
  isInterState: vouchers.isInterState,
  placeOfSupply: vouchers.placeOfSupply,
  gstRateBps: voucherLines.gstRateBps,
  zeroRateKind: voucherLines.zeroRateKind,
};

const selectSupplies = defineStatement((database) =>
  database
    .select({ ...SUPPLY_KEY, ...sumNetTaxes(voucherLines) })
    .from(vouchers)
    .innerJoin(voucherLines, isVoucherLine)
    .leftJoin(originals, isOriginal)
    .where(isGstSale)
    .groupBy(...Object.values(SUPPLY_KEY)),
);

export function* sumSupplies(database: Database, period: GstPeriod): Task<SupplyTotals[]> {
  const groups = new Map<string, SupplyTotals>();
  yield* scanWindows(database, period, (window) => {
    for (const row of selectSupplies(database).all({ ...window, gstin: period.gstin })) {
      const key = [
        row.section,
        row.hasGstin,
        row.isInterState,
        row.placeOfSupply,
        row.gstRateBps,
        row.zeroRateKind,
      ];
      addToGroup(groups, key.join(), row, TAX_FIELDS);
    }
  });
  return [...groups.values()];
}

const selectDocumentRates = defineStatement((database) =>
  database
    .select({
      section: sql<DocumentSection>`${section}`,
      voucherId: vouchers.id,
      number: vouchers.number,
      date: vouchers.date,
      partyName: vouchers.partyName,
      partyGstin: vouchers.partyGstin,
      placeOfSupply: vouchers.placeOfSupply,
      totalPaise: vouchers.totalPaise,
      gstRateBps: voucherLines.gstRateBps,
      ...sumNetTaxes(voucherLines),
    })
    .from(vouchers)
    .innerJoin(voucherLines, isVoucherLine)
    .leftJoin(originals, isOriginal)
    .where(and(isGstSale, inArray(section, [...DOCUMENT_SECTIONS])))
    .groupBy(vouchers.sortKey, voucherLines.gstRateBps)
    .orderBy(vouchers.sortKey, voucherLines.gstRateBps),
);

/** Lists each section's documents oldest first, with one row for each rate. */
export function* listDocumentRates(
  database: Database,
  period: GstPeriod,
): Task<Record<DocumentSection, DocumentRate[]>> {
  const sections: Record<DocumentSection, DocumentRate[]> = { b2b: [], b2cl: [], cdnr: [], cdnur: [] };
  yield* scanWindows(database, period, (window) => {
    for (const row of selectDocumentRates(database).all({ ...window, gstin: period.gstin }))
      sections[row.section].push(row);
  });
  return sections;
}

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
  const groups = new Map<string, HsnTotals>();
  yield* scanWindows(database, period, (window) => {
    for (const row of selectHsnTotals(database).all({ ...window, gstin: period.gstin })) {
      const key = [row.hasGstin, row.hsn, row.unit, row.gstRateBps, row.unitLabel];
      addToGroup(groups, key.join(), row, ['qtyMilli', ...TAX_FIELDS]);
    }
  });
  return [...groups.values()];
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
  const groups = new Map<string, MissingHsn>();
  yield* scanWindows(database, period, (window) => {
    for (const row of selectMissingHsn(database).all({ ...window, gstin: period.gstin })) {
      addToGroup(groups, row.itemId ?? row.description, row, ['lineCount', 'taxablePaise']);
    }
  });
  return [...groups.values()];
}

const selectIssuedSeries = defineStatement((database) =>
  database
    .select({
      type: vouchers.type,
      series: sql<string>`${vouchers.series}`,
      firstCounter: sql<number>`${min(vouchers.counter)}`,
      lastCounter: sql<number>`${max(vouchers.counter)}`,
      issuedCount: count(),
      cancelledCount: sumIntegers(vouchers.isCancelled),
    })
    .from(vouchers)
    .where(and(isInWindow, matchTypes('sale', 'creditNote'), isInGstReturn, isFalse(vouchers.isPending)))
    .groupBy(vouchers.series),
);

/** Summarises the final numbers of GST bills and their credit notes, cancelled ones included. */
export function* listIssuedSeries(database: Database, period: GstPeriod): Task<IssuedSeries[]> {
  const groups = new Map<string, IssuedSeries>();
  yield* scanWindows(database, period, (window) => {
    for (const row of selectIssuedSeries(database).all({ ...window, gstin: period.gstin })) {
      addToGroup(groups, row.series, row, ['issuedCount', 'cancelledCount']);
      const group = groups.get(row.series) ?? row;
      group.firstCounter = Math.min(group.firstCounter, row.firstCounter);
      group.lastCounter = Math.max(group.lastCounter, row.lastCounter);
    }
  });
  return [...groups.values()];
}

const PURCHASE_KEY = {
  claimsInputCredit: vouchers.claimsInputCredit,
  isZeroRated: sql`${voucherLines.gstRateBps} = 0`.mapWith(Boolean),
};

const selectPurchaseTotals = defineStatement((database) =>
  database
    .select({ ...PURCHASE_KEY, ...sumNetTaxes(voucherLines) })
    .from(vouchers)
    .innerJoin(voucherLines, isVoucherLine)
    .where(and(isInWindow, isActivePurchase, isTrue(vouchers.isGst), matchesGstin))
    .groupBy(...Object.values(PURCHASE_KEY)),
);

export function* sumGstPurchases(database: Database, period: GstPeriod): Task<PurchaseTotals[]> {
  const groups = new Map<string, PurchaseTotals>();
  yield* scanWindows(database, period, (window) => {
    for (const row of selectPurchaseTotals(database).all({ ...window, gstin: period.gstin })) {
      addToGroup(groups, [row.claimsInputCredit, row.isZeroRated].join(), row, TAX_FIELDS);
    }
  });
  return [...groups.values()];
}
