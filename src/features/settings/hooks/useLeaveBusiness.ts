import { confirmAction } from '../../../components';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import { callFunction } from '../../../sync/firebase/callFunction';
import { useBooks } from '../../session';
import { getServerErrorMessage } from '../services/serverErrors';

/** Returns a function that removes the user from the open business, after a confirmation. */
export function useLeaveBusiness(): () => Promise<void> {
  const books = useBooks();
  const { feedback, firebase } = useServices();

  return async function leaveBusiness() {
    const { business, member, status, rejectedChanges } = books.store.getState();
    const { id: businessId, name } = business;
    if (status.pendingCount + rejectedChanges.length > 0)
      return feedback.showToast(i18n.t('settings.leaving.unsent'));

    const isConfirmed = await confirmAction({
      title: i18n.t('settings.leaving.confirmTitle', { name }),
      message: i18n.t('settings.leaving.message'),
      confirmLabel: i18n.t('settings.leaving.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await callFunction(firebase, 'updateMember', { businessId, action: 'remove', userId: member.userId });
      feedback.showToast(i18n.t('settings.leaving.done', { name }));
    } catch (error) {
      feedback.showToast(getServerErrorMessage(error));
    }
  };
}
