import sortBy from 'lodash/sortBy';

import { formatPercent, GST_RATES_BPS, STATES } from '../../domain';
import { i18n, LANGUAGES } from '../../i18n';
import { getLocalizedStateName } from '../../i18n/formatting';
import type { Option } from '../Chip';

/** The states in the app's language. A search finds a state by its name in any language. */
export function listStateOptions(): Option<string>[] {
  const options = STATES.map(({ code }) => ({
    value: code,
    label: `${getLocalizedStateName(code)} (${code})`,
    keywords: LANGUAGES.map((language) => getLocalizedStateName(code, i18n.getFixedT(language))).join(' '),
  }));
  return sortBy(options, 'label');
}

export const GST_RATE_OPTIONS: Option<number>[] = GST_RATES_BPS.map((rateBps) => ({
  value: rateBps,
  label: formatPercent(rateBps),
}));
