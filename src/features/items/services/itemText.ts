import type { ItemRow } from '../../../database';
import { formatPercent, formatQty, formatRupees, joinDetails, type Item } from '../../../domain';
import { i18n } from '../../../i18n';
import { getUnitLabel } from '../../../i18n/formatting';
import type { Tone } from '../../../theme';

export function getStockAlert({ item, qtyMilli, isLowStock }: ItemRow): { label: string; tone: Tone } | null {
  if (item.deleted) return { label: i18n.t('items.archived'), tone: 'neutral' };
  if (!item.tracksStock) return null;
  if (qtyMilli < 0) return { label: i18n.t('items.belowZero'), tone: 'danger' };
  return isLowStock ? { label: i18n.t('items.lowStock'), tone: 'warning' } : null;
}

export function formatItemQty(item: Pick<Item, 'unit' | 'unitLabel'>, qtyMilli: number): string {
  return `${formatQty(qtyMilli)} ${getUnitLabel(item)}`.trim();
}

export function formatItemRate(item: Pick<Item, 'unit' | 'unitLabel'>, ratePaise: number): string {
  return item.unit === 'pcs' ? formatRupees(ratePaise) : `${formatRupees(ratePaise)} / ${getUnitLabel(item)}`;
}

/** "RICE-01 · GST 5%" */
export function describeItem(item: Item): string {
  return joinDetails(item.sku, `GST ${formatPercent(item.gstRateBps)}`);
}
