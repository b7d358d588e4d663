import { boolean, mixed, object, type InferType } from 'yup';

import { findItemBy, type ItemRow } from '../../../database';
import type { Database } from '../../../database/types';
import {
  amountRule,
  codeRule,
  formatDecimal,
  formatUnlessZero,
  FULL_PERCENT_BPS,
  gstRateRule,
  hsnRule,
  multiplyByRatio,
  nameRule,
  parsePaise,
  parseQtyMilli,
  qtyRule,
  REQUIRED_MESSAGE,
  SCALE,
  type BusinessProfile,
  type Item,
  type ItemCost,
  type RecordMetadata,
  type StockEntry,
  type Unit,
  type ZeroRateKind,
} from '../../../domain';

export const itemSchema = object({
  name: nameRule.required(REQUIRED_MESSAGE),
  sku: codeRule,
  barcode: codeRule,
  unit: mixed<Unit>().required(),
  unitLabel: codeRule.when('unit', { is: 'custom', then: (rule) => rule.required(REQUIRED_MESSAGE) }),
  saleRate: amountRule.required(REQUIRED_MESSAGE),
  isSaleTaxInclusive: boolean().required(),
  purchaseRate: amountRule,
  isPurchaseTaxInclusive: boolean().required(),
  gstRateBps: gstRateRule,
  zeroRateKind: mixed<ZeroRateKind>().required(),
  hsn: hsnRule,
  tracksStock: boolean().required(),
  openingQty: qtyRule,
  openingCost: amountRule.test('needsCost', 'items.errors.openingCost', (openingCost, { parent }) => {
    const hasOpeningStock = parent.tracksStock && /[1-9]/.test(parent.openingQty);
    return !hasOpeningStock || Boolean(openingCost || parent.purchaseRate);
  }),
  reorderLevel: qtyRule,
});

export type ItemValues = InferType<typeof itemSchema>;

export function createBlankItemValues(
  business: Pick<BusinessProfile, 'registration' | 'pricesIncludeGst'>,
): ItemValues {
  return {
    name: '',
    sku: '',
    barcode: '',
    unit: 'pcs',
    unitLabel: '',
    saleRate: '',
    isSaleTaxInclusive: business.pricesIncludeGst,
    purchaseRate: '',
    isPurchaseTaxInclusive: business.pricesIncludeGst,
    // A preset rate would put wrong tax on bills unnoticed, so a business that charges GST must choose.
    gstRateBps: business.registration === 'regular' ? null : 0,
    zeroRateKind: 'nil',
    hsn: '',
    tracksStock: true,
    openingQty: '',
    openingCost: '',
    reorderLevel: '',
  };
}

export function toItemValues({ item, cost }: Pick<ItemRow, 'item' | 'cost'>): ItemValues {
  return {
    name: item.name,
    sku: item.sku,
    barcode: item.barcode,
    unit: item.unit,
    unitLabel: item.unit === 'custom' ? item.unitLabel : '',
    saleRate: formatDecimal(item.saleRatePaise, SCALE.paise),
    isSaleTaxInclusive: item.isSaleTaxInclusive,
    purchaseRate: formatUnlessZero(cost?.purchaseRatePaise ?? 0, SCALE.paise),
    isPurchaseTaxInclusive: cost?.isPurchaseTaxInclusive ?? item.isSaleTaxInclusive,
    gstRateBps: item.gstRateBps,
    zeroRateKind: item.zeroRateKind,
    hsn: item.hsn,
    tracksStock: item.tracksStock,
    openingQty: '',
    openingCost: '',
    reorderLevel: item.reorderLevelMilli === null ? '' : formatDecimal(item.reorderLevelMilli, SCALE.milli),
  };
}

type CreditSettings = Pick<BusinessProfile, 'registration' | 'claimsInputCredit'>;

/** Stock is valued without the tax that the business claims back, as it is on a purchase. */
function getDefaultOpeningCost(item: Item, cost: ItemCost, business: CreditSettings): number {
  const includesClaimedTax =
    cost.isPurchaseTaxInclusive && business.registration === 'regular' && business.claimsInputCredit;
  if (!includesClaimedTax) return cost.purchaseRatePaise;
  return multiplyByRatio(cost.purchaseRatePaise, FULL_PERCENT_BPS, FULL_PERCENT_BPS + item.gstRateBps);
}

/** Converts validated `values` to the records to save, and the opening stock when there is any. */
export function toItemRecords(
  values: ItemValues,
  { id, createdBy, updatedAt, deleted }: RecordMetadata,
  business: CreditSettings,
): { item: Item; cost: ItemCost; openingStock: StockEntry | null } {
  const metadata = { id, createdBy, updatedAt, deleted };
  const item: Item = {
    name: values.name,
    sku: values.sku,
    barcode: values.barcode,
    unit: values.unit,
    unitLabel: values.unit === 'custom' ? values.unitLabel : values.unit,
    saleRatePaise: parsePaise(values.saleRate),
    isSaleTaxInclusive: values.isSaleTaxInclusive,
    gstRateBps: values.gstRateBps ?? 0,
    zeroRateKind: values.zeroRateKind,
    hsn: values.hsn,
    tracksStock: values.tracksStock,
    reorderLevelMilli: values.tracksStock && values.reorderLevel ? parseQtyMilli(values.reorderLevel) : null,
    ...metadata,
  };
  const cost = {
    purchaseRatePaise: parsePaise(values.purchaseRate),
    isPurchaseTaxInclusive: values.isPurchaseTaxInclusive,
    ...metadata,
  };
  const qtyMilli = values.tracksStock ? parseQtyMilli(values.openingQty) : 0;
  const ratePaise = values.openingCost
    ? parsePaise(values.openingCost)
    : getDefaultOpeningCost(item, cost, business);
  return { item, cost, openingStock: qtyMilli > 0 ? { item, qtyMilli, ratePaise } : null };
}

/** Returns the first of the SKU and the barcode that another item, not archived, already has. */
export function findCodeConflict(
  database: Database,
  item: Pick<Item, 'id' | 'sku' | 'barcode'>,
): { field: 'sku' | 'barcode'; otherItem: Item } | null {
  for (const field of ['barcode', 'sku'] as const) {
    const otherItem = item[field] ? findItemBy(database, field, item[field], item.id)?.item : undefined;
    if (otherItem && !otherItem.deleted) return { field, otherItem };
  }
  return null;
}
