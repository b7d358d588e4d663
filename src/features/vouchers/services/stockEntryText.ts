import type { TFunction } from 'i18next';

import type { StockItems } from '../../../database/rows';
import { joinDetails } from '../../../domain';

/** Returns the items and reason of opening stock or an adjustment, and '' for any other voucher. */
export function describeStockEntry(t: TFunction, voucher: StockItems & { note: string }): string {
  const { stockItemName: name, stockItemCount, note } = voucher;
  if (stockItemCount === 0) return '';
  return joinDetails(
    stockItemCount > 1 ? t('settings.changes.andMore', { name, count: stockItemCount - 1 }) : name,
    note,
  );
}
