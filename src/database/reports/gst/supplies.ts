import { and, inArray, sql } from 'drizzle-orm';

import type { CalendarDate, TaxAmounts, ZeroRateKind } from '../../../domain';
import { voucherLines, vouchers } from '../../schema';
import { defineStatement } from '../../statements';
import type { Database } from '../../types';
import { isOriginal, originals, sumNetTaxes, TAX_FIELDS } from '../expressions';
import { sumWindowGroups } from '../groups';
import type { Task } from '../task';
import { scanWindows } from '../windows';
import { hasGstin, isGstSale, isVoucherLine, type GstPeriod } from './period';

/** The GSTR-1 sections that list each document. */
const DOCUMENT_SECTIONS = ['b2b', 'b2cl', 'cdnr', 'cdnur'] as const;
export type DocumentSection = (typeof DOCUMENT_SECTIONS)[number];
export type SupplySection = DocumentSection | 'b2cs' | 'nil';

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

// A note follows its bill. The B2CL threshold fell from ₹2,50,000 to ₹1,00,000 on 1 August 2024.
const billTotal = sql`coalesce(${originals.totalPaise}, ${vouchers.totalPaise})`;
const billDate = sql`coalesce(${originals.date}, ${vouchers.date})`;
const isLargeBill = sql`${billTotal} > iif(${billDate} < '2024-08-01', 25000000, 10000000)`;

const section = sql<SupplySection>`case
  when ${voucherLines.gstRateBps} = 0 then 'nil'
  when ${hasGstin} then iif(${vouchers.type} = 'sale', 'b2b', 'cdnr')
  when ${vouchers.isInterState} and ${isLargeBill} then iif(${vouchers.type} = 'sale', 'b2cl', 'cdnur')
  else 'b2cs' end`;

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
  return yield* sumWindowGroups(database, period, {
    readRows: (window) => selectSupplies(database).all({ ...window, gstin: period.gstin }),
    getKey: (row) =>
      [
        row.section,
        row.hasGstin,
        row.isInterState,
        row.placeOfSupply,
        row.gstRateBps,
        row.zeroRateKind,
      ].join(),
    summedFields: TAX_FIELDS,
  });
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
