import { Button, Notice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useSession, useSessionState } from '../../session';
import { describeJoining } from '../../settings/services/membershipText';

/** Offers to open each business that has invited the user since the setup form opened. */
export function InvitationNotices() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const session = useSession();
  const state = useSessionState();
  if (state.phase !== 'needsBusiness') return null;

  const openBusiness = (businessId: string) =>
    session.switchBusiness(businessId).catch(() => feedback.showToast(t('settings.switching.failed')));

  return state.memberships.map((membership) => (
    <Notice
      key={membership.businessId}
      icon="people-outline"
      message={describeJoining(membership)}
      trailing={
        <Button
          isCompact
          label={t('settings.switching.open')}
          onPress={() => openBusiness(membership.businessId)}
        />
      }
    />
  ));
}
