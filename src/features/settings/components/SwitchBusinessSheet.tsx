import { router } from 'expo-router';

import { Avatar, confirmAction, Icon, ListRow, RowGroup, Sheet } from '../../../components';
import type { Membership } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useBooks, useBusiness, useSession } from '../../session';
import { useMemberships } from '../services/useMemberships';

export function SwitchBusinessSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const session = useSession();
  const books = useBooks();
  const business = useBusiness();
  const memberships = useMemberships();

  /** Only the open business syncs. */
  async function confirmPendingChanges(): Promise<boolean> {
    const { pendingCount } = books.store.getState().status;
    if (pendingCount === 0) return true;
    return confirmAction({
      title: t('settings.switching.pendingTitle'),
      message: t('settings.switching.pending', { count: pendingCount, name: business.name }),
      confirmLabel: t('settings.switching.confirm'),
    });
  }

  async function switchBusiness(businessId: string): Promise<void> {
    onClose();
    if (businessId === business.id || !(await confirmPendingChanges())) return;
    router.dismissTo(routes.home);
    await session.switchBusiness(businessId);
  }

  const renderRow = ({ businessId, businessName, role }: Membership) => (
    <ListRow
      key={businessId}
      title={businessName}
      subtitle={t(`common.roles.${role}`)}
      leading={<Avatar name={businessName} />}
      trailing={businessId === business.id && <Icon name="checkmark-circle" color="primary" />}
      onPress={() => void switchBusiness(businessId)}
    />
  );

  return (
    <Sheet title={t('settings.switching.title')} onClose={onClose}>
      <RowGroup>{memberships.map(renderRow)}</RowGroup>
    </Sheet>
  );
}
