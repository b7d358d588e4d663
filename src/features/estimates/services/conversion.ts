import { getItems, type EstimateRow } from '../../../database';
import type { Database } from '../../../database/types';
import { formatRupees, type Bill, type Business, type Estimate } from '../../../domain';
import { i18n } from '../../../i18n';
import { createCart, sumStockQtys, type Cart } from '../../billing/services/cart';
import { copyBill } from '../../billing/services/copying';
import { priceCart } from '../../billing/services/pricing';
import { listSaleWarnings } from '../../billing/services/warnings';
import { formatItemQty } from '../../items/services/itemText';

const MAX_LISTED_SHORTAGES = 5;

/** Returns the sale that `estimate` becomes, with its party's current details. */
export function createConversionCart(
  database: Database,
  business: Business,
  estimate: Estimate,
  voucherId: string,
): Cart {
  return {
    ...copyBill(database, business, createCart(voucherId, 'sale'), estimate),
    convertedFromEstimateId: estimate.id,
  };
}

function listShortageMessages(database: Database, bill: Bill): string[] {
  const neededQtys = sumStockQtys(bill.lines);
  const messages = getItems(database, [...neededQtys.keys()]).flatMap(({ item, qtyMilli }) => {
    const neededMilli = neededQtys.get(item.id) ?? 0;
    if (neededMilli <= qtyMilli) return [];
    const qtys = { needed: formatItemQty(item, neededMilli), stock: formatItemQty(item, qtyMilli) };
    return [i18n.t('estimates.convert.shortage', { name: item.name, ...qtys })];
  });
  const hiddenCount = messages.length - MAX_LISTED_SHORTAGES;
  if (hiddenCount <= 0) return messages;
  return [
    ...messages.slice(0, MAX_LISTED_SHORTAGES),
    i18n.t('estimates.convert.moreShortages', { count: hiddenCount }),
  ];
}

/** Returns what the user should know before `cart` is saved as the invoice of the estimate in `row`. */
export function listConversionWarnings(
  database: Database,
  row: EstimateRow,
  cart: Cart,
  business: Business,
  { isStockKnown }: { isStockKnown: boolean },
): string[] {
  const { bill } = priceCart(cart, business);
  const { totalPaise } = bill.totals;
  const warnings = isStockKnown ? listShortageMessages(database, bill) : [];
  if (row.status === 'expired') warnings.push(i18n.t('estimates.convert.expired'));
  if (totalPaise !== row.estimate.totals.totalPaise) {
    warnings.push(i18n.t('estimates.convert.totalChanged', { amount: formatRupees(totalPaise) }));
  }
  return [...warnings, ...listSaleWarnings(bill).map((warning) => i18n.t(`billing.warnings.${warning}`))];
}
