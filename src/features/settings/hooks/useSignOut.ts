import sumBy from 'lodash/sumBy';

import { confirmAction } from '../../../components';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import type { Session } from '../../../sync/types';
import { getSaveErrorMessage, useSession } from '../../session';

async function confirmSignOut(session: Session, email: string): Promise<boolean> {
  // Signing out deletes nothing, so it stays possible when the device's storage cannot be read.
  const outboxes = await session.listOutboxes().catch(() => []);
  const unsentCount = sumBy(outboxes, ({ pendingCount, rejectedCount }) => pendingCount + rejectedCount);
  const hasUnsentChanges = unsentCount > 0;
  return confirmAction({
    title: i18n.t('settings.signOut.title'),
    message: hasUnsentChanges
      ? i18n.t('settings.signOut.unsent', { count: unsentCount })
      : i18n.t('settings.signOut.message', { email }),
    confirmLabel: i18n.t(hasUnsentChanges ? 'settings.signOut.confirmUnsent' : 'settings.signOut.confirm'),
    cancelLabel: i18n.t('settings.signOut.cancel'),
    isDestructive: hasUnsentChanges,
  });
}

/** Returns a function that signs out after a confirmation, which counts the unsent changes of every business. */
export function useSignOut(): () => Promise<void> {
  const session = useSession();
  const { feedback } = useServices();

  return async function signOut() {
    const state = session.store.getState();
    const user = 'user' in state ? state.user : null;
    if (user && !(await confirmSignOut(session, user.email))) return;
    await session.signOut().catch((error: unknown) => feedback.showToast(getSaveErrorMessage(error)));
  };
}
