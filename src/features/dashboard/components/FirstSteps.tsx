import { router } from 'expo-router';

import { EmptyState, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { countParties } from '../../../database';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useBusiness, usePermission, useQuery } from '../../session';

/** Replaces the charts until the shop has a sale or a purchase. */
export function FirstSteps({ hasItems }: { hasItems: boolean }) {
  const { t } = useTranslation();
  const { upiId } = useBusiness();
  const hasCustomers = useQuery(countParties, { type: 'customer' }) > 0;
  if (!usePermission('manage'))
    return <EmptyState icon="bar-chart-outline" message={t('dashboard.noSalesYet')} />;

  const steps = [
    { name: 'item', icon: 'cube-outline', isDone: hasItems, href: routes.editItem() },
    {
      name: 'customer',
      icon: 'person-add-outline',
      isDone: hasCustomers,
      href: routes.editParty({ type: 'customer' }),
    },
    { name: 'upi', icon: 'qr-code-outline', isDone: upiId !== '', href: routes.businessProfile },
    { name: 'bill', icon: 'receipt-outline', isDone: false, href: routes.newBill() },
  ] as const;

  return (
    <Section title={t('dashboard.firstSteps')}>
      <RowGroup>
        {steps.map(({ name, icon, isDone, href }) => (
          <ListRow
            key={name}
            title={t(`dashboard.steps.${name}.title`)}
            subtitle={isDone ? t('common.done') : t(`dashboard.steps.${name}.hint`)}
            leading={<IconTile name={isDone ? 'checkmark' : icon} tone={isDone ? 'success' : 'primary'} />}
            onPress={() => router.push(href)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
