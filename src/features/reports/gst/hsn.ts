import sortBy from 'lodash/sortBy';

import { sumGroups, TAX_FIELDS, type HsnTotals } from '../../../database/reports';
import { isServiceCode, type Unit } from '../../../domain';

export interface HsnRow extends Omit<HsnTotals, 'unit' | 'unitLabel'> {
  /** The GST portal's unit quantity code. */
  uqc: string;
}

const STANDARD_UQCS: Record<Exclude<Unit, 'custom'>, string> = {
  pcs: 'PCS',
  kg: 'KGS',
  ltr: 'LTR',
  box: 'BOX',
};

/** Each code, and the other labels that shops type for it. */
const CUSTOM_UNIT_LABELS = {
  BAG: ['bags'],
  BDL: ['bundle', 'bundles'],
  BOX: ['boxes'],
  BTL: ['bottle', 'bottles'],
  CAN: ['cans'],
  CTN: ['carton', 'cartons'],
  DOZ: ['dozen', 'dz'],
  GMS: ['g', 'gm', 'gram', 'grams'],
  KGS: ['kg'],
  LTR: ['l', 'litre', 'litres'],
  MLT: ['ml'],
  MTR: ['m', 'metre', 'metres', 'meter', 'meters'],
  NOS: ['no', 'number'],
  PAC: ['pack', 'packs', 'packet', 'packets', 'pkt'],
  PCS: ['pc', 'piece', 'pieces'],
  PRS: ['pair', 'pairs'],
  QTL: ['quintal'],
  ROL: ['roll', 'rolls'],
  SET: ['sets'],
  SQF: ['sqft', 'sq ft'],
  SQM: ['sq m'],
  TON: ['tonne', 'tonnes'],
  TUB: ['tube', 'tubes'],
  UNT: ['unit', 'units'],
};

const CUSTOM_UQCS = new Map(
  Object.entries(CUSTOM_UNIT_LABELS).flatMap(([uqc, labels]) =>
    [uqc.toLowerCase(), ...labels].map((label) => [label, uqc] as const),
  ),
);

const SERVICE_UQC = 'NA';

function getUqc({ hsn, unit, unitLabel }: HsnTotals): string {
  if (isServiceCode(hsn)) return SERVICE_UQC;
  return unit === 'custom' ? (CUSTOM_UQCS.get(unitLabel.trim().toLowerCase()) ?? 'OTH') : STANDARD_UQCS[unit];
}

function toHsnRow(totals: HsnTotals): HsnRow {
  const uqc = getUqc(totals);
  return { ...totals, uqc, qtyMilli: uqc === SERVICE_UQC ? 0 : totals.qtyMilli };
}

/** Groups `totals` by code, UQC and rate, for buyers with and without a GSTIN. */
export function groupHsnRows(totals: HsnTotals[]): { b2b: HsnRow[]; b2c: HsnRow[] } {
  const groups = sumGroups(totals.map(toHsnRow), {
    getKey: (row) => [row.hasGstin, row.hsn, row.uqc, row.gstRateBps].join(),
    summedFields: ['qtyMilli', ...TAX_FIELDS],
  });
  const rows = sortBy(groups, ['hsn', 'gstRateBps', 'uqc']);
  return { b2b: rows.filter((row) => row.hasGstin), b2c: rows.filter((row) => !row.hasGstin) };
}
