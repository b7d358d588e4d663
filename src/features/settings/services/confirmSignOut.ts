import { confirmAction } from '../../../components';
import { i18n } from '../../../i18n';
import type { BooksState } from '../../../sync/types';

export function confirmSignOut({ status, rejectedChanges, member }: BooksState): Promise<boolean> {
  const unsentCount = status.pendingCount + rejectedChanges.length;
  const hasUnsentChanges = unsentCount > 0;
  return confirmAction({
    title: i18n.t('settings.signOut.title'),
    message: hasUnsentChanges
      ? i18n.t('settings.signOut.unsent', { count: unsentCount })
      : i18n.t('settings.signOut.message', { email: member.email }),
    confirmLabel: i18n.t(hasUnsentChanges ? 'settings.signOut.confirmUnsent' : 'settings.signOut.confirm'),
    cancelLabel: i18n.t('settings.signOut.cancel'),
    isDestructive: hasUnsentChanges,
  });
}
