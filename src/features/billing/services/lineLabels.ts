import { formatPercent, joinDetails, type LineInput } from '../../../domain';
import type { TFunction } from '../../../i18n';
import { formatItemRate } from '../../items/services/itemText';

/** "₹46 / kg", or "₹28" for an item that is counted in pieces. */
export function formatUnitRate(line: LineInput): string {
  return formatItemRate(line, line.ratePaise);
}

/** "₹110 · 5% off · GST 18%" */
export function formatLinePrice(t: TFunction, line: LineInput, isTaxed: boolean): string {
  const gstKey = line.isTaxInclusive ? 'billing.line.gstIncluded' : 'billing.line.gstAdded';
  return joinDetails(
    formatUnitRate(line),
    line.discountBps > 0 && t('billing.line.percentOff', { rate: formatPercent(line.discountBps) }),
    isTaxed && line.gstRateBps > 0 && t(gstKey, { rate: formatPercent(line.gstRateBps) }),
  );
}
