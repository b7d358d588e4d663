import { Badge, Icon } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useBooksState } from '../../session';
import { useHeldVouchers } from '../hooks/useHeldVouchers';

/** The trailing element of a row that opens Settings: what needs attention there, or a chevron. */
export function SettingsBadge() {
  const { t } = useTranslation();
  const rejectedCount = useBooksState((state) => state.rejectedChanges.length);
  const { heldCount } = useHeldVouchers();
  if (rejectedCount > 0)
    return <Badge tone="danger" label={t('settings.sync.badge', { count: rejectedCount })} />;
  if (heldCount > 0) return <Badge tone="warning" label={t('settings.held.badge', { count: heldCount })} />;
  return <Icon name="chevron-forward" size={18} color="textSecondary" />;
}
