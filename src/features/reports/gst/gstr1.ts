import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { Database } from '../../../database';
import {
  listDocumentRates,
  listIssuedSeries,
  sumGroups,
  sumSalesByHsn,
  sumSupplies,
  TAX_FIELDS,
  type DocumentRate,
  type DocumentSection,
  type GstPeriod,
  type IssuedSeries,
  type SupplyTotals,
  type Task,
} from '../../../database/reports';
import type { ZeroRateKind } from '../../../domain';
import { groupHsnRows, type HsnRow } from './hsn';

export type NilSupplyType = 'INTRB2B' | 'INTRB2C' | 'INTRAB2B' | 'INTRAB2C';

export interface NilRow {
  supplyType: NilSupplyType;
  amountsPaise: Record<ZeroRateKind, number>;
}

/** The content of GSTR-1, for both the report and the JSON file. */
export interface Gstr1 {
  supplies: SupplyTotals[];
  documents: Record<DocumentSection, DocumentRate[]>;
  b2cs: SupplyTotals[];
  nil: NilRow[];
  hsn: { b2b: HsnRow[]; b2c: HsnRow[] };
  series: IssuedSeries[];
}

/** Sums `supplies` by the fields in `keyFields`, in their order. Groups that net to zero are dropped. */
export function groupSupplies(supplies: SupplyTotals[], keyFields: (keyof SupplyTotals)[]): SupplyTotals[] {
  const groups = sumGroups(supplies, {
    getKey: (supply) => keyFields.map((field) => supply[field]).join(),
    summedFields: TAX_FIELDS,
  });
  return sortBy(groups, keyFields).filter((group) => TAX_FIELDS.some((field) => group[field] !== 0));
}

function getNilSupplyType({ isInterState, hasGstin }: SupplyTotals): NilSupplyType {
  return `${isInterState ? 'INTR' : 'INTRA'}${hasGstin ? 'B2B' : 'B2C'}`;
}

function groupNilSupplies(supplies: SupplyTotals[]): NilRow[] {
  const supplyGroups = Object.values(groupBy(sortBy(supplies, getNilSupplyType), getNilSupplyType));
  return supplyGroups.flatMap((rows) => {
    const sumByZeroRateKind = (kind: ZeroRateKind) =>
      sumBy(rows, (row) => (row.zeroRateKind === kind ? row.taxablePaise : 0));
    const amountsPaise = {
      nil: sumByZeroRateKind('nil'),
      exempt: sumByZeroRateKind('exempt'),
      nonGst: sumByZeroRateKind('nonGst'),
    };
    return rows[0] ? { supplyType: getNilSupplyType(rows[0]), amountsPaise } : [];
  });
}

export function* calculateGstr1(database: Database, period: GstPeriod): Task<Gstr1> {
  const supplies = yield* sumSupplies(database, period);
  return {
    supplies,
    documents: yield* listDocumentRates(database, period),
    b2cs: groupSupplies(
      supplies.filter(({ section }) => section === 'b2cs'),
      ['placeOfSupply', 'gstRateBps', 'isInterState'],
    ),
    nil: groupNilSupplies(supplies.filter(({ section }) => section === 'nil')),
    hsn: groupHsnRows(yield* sumSalesByHsn(database, period)),
    series: sortBy(yield* listIssuedSeries(database, period), [({ type }) => type !== 'sale', 'series']),
  };
}
