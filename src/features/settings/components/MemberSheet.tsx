import { confirmAction } from '../../../components';
import type { InvitedRole, Member, MemberUpdate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBusiness } from '../../session';
import { useServerCall } from '../hooks/useServerCall';
import { PersonSheet } from './PersonSheet';

interface MemberSheetProps {
  member: Member;
  role: InvitedRole;
  onRename: () => void;
  onClose: () => void;
}

/** The owner's actions on another member. */
export function MemberSheet({ member, role, onRename, onClose }: MemberSheetProps) {
  const { t } = useTranslation();
  const { feedback } = useServices();
  const businessId = useBusiness().id;
  const { callServer, ...serverCall } = useServerCall();
  const { userId, displayName: name } = member;
  const otherRole = role === 'staff' ? 'accountant' : 'staff';

  async function updateMember(update: MemberUpdate, successMessage: string) {
    if (!(await callServer('updateMember', { businessId, ...update }))) return;
    feedback.showToast(successMessage);
    onClose();
  }

  async function changeRole() {
    const isConfirmed = await confirmAction({
      title: t('settings.staff.changeTitle', { name }),
      message: t(`settings.staff.changeMessage.${otherRole}`),
      confirmLabel: t('settings.staff.changeConfirm'),
    });
    if (!isConfirmed) return;
    await updateMember({ action: 'changeRole', userId, role: otherRole }, t('settings.staff.roleChanged'));
  }

  async function removeMember() {
    const isConfirmed = await confirmAction({
      title: t('settings.staff.removeTitle', { name }),
      message: t(`settings.staff.removeMessage.${role}`),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await updateMember({ action: 'remove', userId }, t('settings.staff.removed', { name }));
  }

  return (
    <PersonSheet
      person={{ ...member, role }}
      serverCall={serverCall}
      onClose={onClose}
      actions={[
        { icon: 'create-outline', label: t('settings.name.rename'), onPress: onRename },
        { icon: 'swap-horizontal', label: t(`settings.staff.changeTo.${otherRole}`), onPress: changeRole },
        {
          variant: 'danger',
          icon: 'person-remove-outline',
          label: t('settings.staff.remove'),
          onPress: removeMember,
        },
      ]}
    />
  );
}
