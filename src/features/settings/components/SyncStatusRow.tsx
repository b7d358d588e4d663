import { router } from 'expo-router';

import { Badge, IconTile, ListRow } from '../../../components';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useBooksState } from '../../session';
import { selectSyncState, SYNC_STATE_ICONS } from '../services/syncState';

export function SyncStatusRow() {
  const { t } = useTranslation();
  const syncState = useBooksState(selectSyncState);
  const rejectedCount = useBooksState((state) => state.rejectedChanges.length);
  const pendingCount = useBooksState((state) => state.status.pendingCount);

  function renderBadge() {
    if (rejectedCount > 0)
      return <Badge tone="danger" label={t('settings.sync.badge', { count: rejectedCount })} />;
    if (pendingCount === 0) return undefined;
    return <Badge tone="warning" label={t('settings.sync.pendingBadge', { count: pendingCount })} />;
  }

  return (
    <ListRow
      title={t('settings.sync.title')}
      subtitle={t(`settings.sync.states.${syncState}`)}
      leading={<IconTile {...SYNC_STATE_ICONS[syncState]} />}
      trailing={renderBadge()}
      onPress={() => router.push(routes.syncStatus)}
    />
  );
}
