import { confirmAction, DetailRow } from '../../../components';
import type { Invitation } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBooks, useBusiness } from '../../session';
import { formatTimestamp } from '../services/timeText';
import { useServerCall } from '../hooks/useServerCall';
import { PersonSheet } from './PersonSheet';

interface InvitationSheetProps {
  invitation: Invitation;
  onChanged: () => void;
  onClose: () => void;
}

export function InvitationSheet({ invitation, onChanged, onClose }: InvitationSheetProps) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const today = useBooks().getToday();
  const businessId = useBusiness().id;
  const { callServer, ...serverCall } = useServerCall();
  const { email, displayName, role, invitedAt } = invitation;

  function reportSuccess(message: string) {
    feedback.showToast(message);
    onChanged();
    onClose();
  }

  async function resendInvitation() {
    if (await callServer('inviteStaff', { businessId, email, displayName, role })) {
      reportSuccess(t('settings.invitations.sent', { email }));
    }
  }

  async function withdrawInvitation() {
    const isConfirmed = await confirmAction({
      title: t('settings.invitations.withdrawTitle'),
      message: t('settings.invitations.withdrawMessage', { email }),
      confirmLabel: t('settings.invitations.withdrawConfirm'),
      isDestructive: true,
    });
    if (
      isConfirmed &&
      (await callServer('updateMember', { businessId, action: 'withdrawInvitation', email }))
    ) {
      reportSuccess(t('settings.invitations.withdrawn'));
    }
  }

  return (
    <PersonSheet
      person={invitation}
      serverCall={serverCall}
      onClose={onClose}
      actions={[
        { icon: 'mail-outline', label: t('settings.invitations.resend'), onPress: resendInvitation },
        {
          variant: 'danger',
          icon: 'close-circle-outline',
          label: t('settings.invitations.withdraw'),
          onPress: withdrawInvitation,
        },
      ]}
    >
      <DetailRow label={t('settings.invitations.invitedOn')}>{formatTimestamp(invitedAt, today)}</DetailRow>
    </PersonSheet>
  );
}
