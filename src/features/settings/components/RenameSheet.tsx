import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { Button, FormSheet, TextField } from '../../../components';
import type { Member } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBusiness, useMember } from '../../session';
import { displayNameSchema } from '../services/forms';
import { useServerCall } from '../hooks/useServerCall';
import { ServerNotice } from './ServerNotice';

export function RenameSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const businessId = useBusiness().id;
  const isOwnName = useMember().userId === member.userId;
  const { callServer, canCall, errorMessage } = useServerCall();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(displayNameSchema),
    defaultValues: { displayName: member.displayName },
  });

  const saveName = handleSubmit(async ({ displayName }) => {
    if (!canCall) return;
    const { userId } = member;
    if (!(await callServer('updateMember', { businessId, action: 'rename', userId, displayName }))) return;
    feedback.showToast(t('common.saved'));
    onClose();
  });

  return (
    <FormSheet
      title={t(isOwnName ? 'settings.name.own' : 'settings.name.rename')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ServerNotice errorMessage={errorMessage} />
          <Button
            label={t('common.save')}
            isBusy={formState.isSubmitting}
            isDisabled={!canCall}
            onPress={saveName}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="displayName"
        kind="name"
        label={t('settings.name.label')}
        hint={t('settings.name.hint')}
        selectTextOnFocus
        onSubmitEditing={() => void saveName()}
      />
    </FormSheet>
  );
}
