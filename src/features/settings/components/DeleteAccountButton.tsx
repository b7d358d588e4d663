import { Button } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useSessionState } from '../../session';
import { confirmAccountDeletion, useAccountDeletion } from '../hooks/useAccountDeletion';

/** Deletes the account of a user who has no business, and so cannot reach Settings. */
export function DeleteAccountButton() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const state = useSessionState();
  const deleteAccount = useAccountDeletion(feedback.showToast);
  if (state.phase !== 'needsBusiness') return null;

  const confirmAndDelete = async () => {
    if (await confirmAccountDeletion(state.user.email)) await deleteAccount([]);
  };
  return <Button isCompact variant="text" label={t('settings.deletion.submit')} onPress={confirmAndDelete} />;
}
