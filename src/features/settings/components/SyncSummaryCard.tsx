import {
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  IconTile,
  ProgressBar,
  Row,
  Text,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBooks, useBooksState, useNow, useToday } from '../../session';
import { selectSyncState, SYNC_STATE_ICONS } from '../services/syncState';
import { formatDuration, formatTimestamp } from '../services/timeText';

function PendingAgeRow({ oldestPendingAt }: { oldestPendingAt: number }) {
  const { t } = useTranslation();
  const now = useNow();
  return <DetailRow label={t('settings.sync.oldest')}>{formatDuration(now - oldestPendingAt)}</DetailRow>;
}

export function SyncSummaryCard() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const books = useBooks();
  const today = useToday();
  const syncState = useBooksState(selectSyncState);
  const { lastSyncedAt, pendingCount, oldestPendingAt, historyProgress } = useBooksState(
    (state) => state.status,
  );

  async function syncNow() {
    await books.syncNow();
    const { status } = books.store.getState();
    if (!status.isOnline) return feedback.showToast(t('common.serverUnreachable'));
    const isComplete = status.pendingCount === 0 && status.lastSyncedAt !== lastSyncedAt;
    feedback.showToast(t(isComplete ? 'settings.sync.done' : 'settings.sync.unfinished'));
  }

  return (
    <Card>
      <Row gap="md" aria-live="polite">
        <IconTile size={56} {...SYNC_STATE_ICONS[syncState]} />
        <Column fills>
          <Text variant="heading">{t(`settings.sync.states.${syncState}`)}</Text>
          <Text variant="label" color="textSecondary">
            {t(`settings.sync.hints.${syncState}`)}
          </Text>
        </Column>
      </Row>
      {historyProgress && historyProgress.totalCount > 0 && (
        <ProgressBar doneCount={historyProgress.loadedCount} totalCount={historyProgress.totalCount} />
      )}
      <Divider />
      <DetailRow label={t('settings.sync.lastSync')}>
        {lastSyncedAt === null ? t('settings.sync.never') : formatTimestamp(lastSyncedAt, today)}
      </DetailRow>
      <Column accessible aria-label={`${t('settings.sync.pending')} ${pendingCount}`}>
        <DetailRow label={t('settings.sync.pending')}>{String(pendingCount)}</DetailRow>
      </Column>
      {oldestPendingAt !== null && <PendingAgeRow oldestPendingAt={oldestPendingAt} />}
      <Button variant="secondary" icon="sync-outline" label={t('settings.sync.syncNow')} onPress={syncNow} />
    </Card>
  );
}
