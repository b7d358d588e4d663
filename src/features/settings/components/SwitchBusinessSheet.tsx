import { Avatar, Icon, ListRow, RowGroup, Sheet } from '../../../components';
import { joinDetails, type Membership } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBusiness, useSession } from '../../session';
import { useMemberships } from '../hooks/useMemberships';
import { useOutboxes } from '../hooks/useOutboxes';

export function SwitchBusinessSheet({
  onClose,
  onBeforeSwitch,
}: {
  onClose: () => void;
  onBeforeSwitch?: () => void;
}) {
  const { t } = useTranslation();
  const session = useSession();
  const { feedback } = useServices();
  const business = useBusiness();
  const memberships = useMemberships();
  const outboxes = useOutboxes();

  async function switchBusiness(businessId: string): Promise<void> {
    onClose();
    if (businessId === business.id) return;
    onBeforeSwitch?.();
    await session.switchBusiness(businessId).catch(() => feedback.showToast(t('settings.switching.failed')));
  }

  function describeUnsentChanges(businessId: string): string {
    const outbox = outboxes.find((candidate) => candidate.businessId === businessId);
    const count = outbox ? outbox.pendingCount + outbox.rejectedCount : 0;
    return count > 0 ? t('settings.switching.unsent', { count }) : '';
  }

  const renderRow = ({ businessId, businessName, role }: Membership) => (
    <ListRow
      key={businessId}
      title={businessName}
      subtitle={joinDetails(t(`common.roles.${role}`), describeUnsentChanges(businessId))}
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
