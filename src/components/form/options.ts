import sortBy from 'lodash/sortBy';

import { formatPercent, GST_RATES_BPS, STATES } from '../../domain';
import type { Option } from '../Chip';

export const STATE_OPTIONS: Option<string>[] = sortBy(STATES, 'name').map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
}));

export const GST_RATE_OPTIONS: Option<number>[] = GST_RATES_BPS.map((rateBps) => ({
  value: rateBps,
  label: formatPercent(rateBps),
}));
