import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import {
  Button,
  Card,
  goBack,
  Header,
  Screen,
  ScrollBody,
  TextField,
  useLeaveGuard,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { requirePermission, useBusiness } from '../../session';
import { RoleField } from '../components/RoleField';
import { ServerNotice } from '../components/ServerNotice';
import { invitationSchema, type InvitationValues } from '../services/forms';
import { useServerCall } from '../hooks/useServerCall';

function Invite() {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const business = useBusiness();
  const { callServer, canCall, errorMessage } = useServerCall();
  const { control, handleSubmit, formState } = useForm<InvitationValues>({
    resolver: yupResolver(invitationSchema),
    defaultValues: { displayName: '', email: '', role: 'staff' },
  });
  const allowLeaving = useLeaveGuard(formState.isDirty);

  const sendInvitation = handleSubmit(async (invitation) => {
    if (!(await callServer('inviteStaff', { businessId: business.id, ...invitation }))) return;
    feedback.showToast(t('settings.invitations.sent', { email: invitation.email }));
    allowLeaving();
    goBack();
  });

  return (
    <Screen
      header={<Header title={t('settings.invitations.invite')} subtitle={business.name} />}
      footer={
        <>
          <ServerNotice errorMessage={errorMessage} />
          <Button
            icon="mail-outline"
            label={t('settings.invitations.send')}
            isDisabled={!canCall}
            onPress={sendInvitation}
          />
        </>
      }
    >
      <ScrollBody>
        <Card>
          <TextField
            control={control}
            name="displayName"
            kind="name"
            label={t('settings.name.label')}
            hint={t('settings.name.hint')}
          />
          <TextField
            control={control}
            name="email"
            isLast
            kind="email"
            label={t('settings.invitations.email')}
            hint={t('settings.invitations.emailHint')}
          />
        </Card>
        <RoleField control={control} />
      </ScrollBody>
    </Screen>
  );
}

export const InviteScreen = requirePermission('manage', Invite);
