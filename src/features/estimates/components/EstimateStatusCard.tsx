import { router } from 'expo-router';

import { AmountText, IconTile, ListRow, RowGroup, type IconName } from '../../../components';
import type { EstimateRow, EstimateStatus } from '../../../database';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { routes } from '../../routes';
import { STATUS_TONES } from '../services/statuses';

const STATUS_ICONS: Record<EstimateStatus, IconName> = {
  open: 'time-outline',
  converted: 'checkmark-circle-outline',
  expired: 'alert-circle-outline',
  cancelled: 'close-circle-outline',
};

/** A converted estimate's card opens its invoice. */
export function EstimateStatusCard({ row: { estimate, status, saleId, saleNumber } }: { row: EstimateRow }) {
  const { t } = useTranslation();
  const date = formatLocalizedDate(estimate.validUntil);
  const subtitles: Record<EstimateStatus, string> = {
    open: t('estimates.validUntilDate', { date }),
    converted: t('estimates.convertedTo', { number: saleNumber }),
    expired: t('estimates.expiredOn', { date }),
    cancelled: t('estimates.cancelledMessage'),
  };
  return (
    <RowGroup>
      <ListRow
        title={t(`estimates.statuses.${status}`)}
        subtitle={subtitles[status]}
        leading={<IconTile name={STATUS_ICONS[status]} tone={STATUS_TONES[status]} />}
        trailing={saleId ? undefined : <AmountText paise={estimate.totals.totalPaise} />}
        onPress={saleId ? () => router.push(routes.invoice(saleId)) : undefined}
      />
    </RowGroup>
  );
}
