import { confirmAction } from '../../../components';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import { callFunction } from '../../../sync/firebase/callFunction';
import type { Session } from '../../../sync/types';
import { useSession } from '../../session';
import { getServerErrorMessage } from '../services/serverErrors';

/** The confirmation for a user who owns no business, and so has no name to type. */
export function confirmAccountDeletion(email: string): Promise<boolean> {
  return confirmAction({
    title: i18n.t('settings.deletion.confirmTitle'),
    message: i18n.t('settings.deletion.confirmMessage', { email }),
    confirmLabel: i18n.t('settings.deletion.confirm'),
    isDestructive: true,
  });
}

/** Resolves with false while an outbox has pending changes to a business that outlives the account. */
async function pushPendingChanges(session: Session): Promise<boolean> {
  const hasPendingChanges = async () =>
    (await session.listOutboxes()).some(({ role, pendingCount }) => role !== 'owner' && pendingCount > 0);
  if (await hasPendingChanges()) await session.syncNow();
  return !(await hasPendingChanges());
}

/**
 * Returns a function that deletes the account with the businesses named in `businessNames`, then erases
 * the device's data. It outlives its screen, which closes as soon as the server removes the memberships.
 */
export function useAccountDeletion(onError: (message: string) => void) {
  const { firebase, feedback } = useServices();
  const session = useSession();

  return async function deleteAccount(businessNames: string[]): Promise<void> {
    try {
      if (!(await pushPendingChanges(session))) return onError(i18n.t('settings.deletion.unsent'));
      await callFunction(firebase, 'deleteAccount', { businessNames });
    } catch (error) {
      return onError(getServerErrorMessage(error));
    }
    try {
      await session.eraseLocalData();
      feedback.showToast(i18n.t('settings.deletion.done'));
    } catch {
      feedback.showToast(i18n.t('settings.deletion.eraseFailed'));
    }
  };
}
