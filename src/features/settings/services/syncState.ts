import type { IconName } from '../../../components';
import type { BooksState } from '../../../sync/types';
import type { Tone } from '../../../theme';

export const SYNC_STATE_ICONS = {
  offline: { name: 'cloud-offline-outline', tone: 'warning' },
  restoring: { name: 'cloud-download-outline', tone: 'primary' },
  syncing: { name: 'sync-outline', tone: 'primary' },
  refused: { name: 'alert-circle-outline', tone: 'danger' },
  pending: { name: 'cloud-upload-outline', tone: 'warning' },
  synced: { name: 'cloud-done-outline', tone: 'success' },
} as const satisfies Record<string, { name: IconName; tone: Tone }>;

export type SyncState = keyof typeof SYNC_STATE_ICONS;

export function selectSyncState({
  status,
  rejectedChanges,
}: Pick<BooksState, 'status' | 'rejectedChanges'>): SyncState {
  if (!status.isOnline) return 'offline';
  if (status.historyProgress) return 'restoring';
  if (status.pendingCount > 0 && status.isSyncing) return 'syncing';
  if (rejectedChanges.length > 0) return 'refused';
  return status.pendingCount > 0 ? 'pending' : 'synced';
}
