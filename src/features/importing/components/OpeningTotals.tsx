import { DetailRow } from '../../../components';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import type { ImportPlan } from '../services/types';

/** One line for each total that is not zero, to compare with the books that the file came from. */
export function OpeningTotals({ totals }: { totals: ImportPlan['openingTotals'] }) {
  const { t } = useTranslation();
  const lines = [
    { label: t('importing.preview.openingStock'), paise: totals.stockPaise },
    { label: t('importing.preview.openingDebit'), paise: totals.debitPaise },
    { label: t('importing.preview.openingCredit'), paise: totals.creditPaise },
  ];
  return lines
    .filter(({ paise }) => paise > 0)
    .map(({ label, paise }) => (
      <DetailRow key={label} label={label}>
        {formatRupees(paise)}
      </DetailRow>
    ));
}
