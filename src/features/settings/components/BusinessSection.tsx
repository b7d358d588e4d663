import { router } from 'expo-router';
import { useState } from 'react';

import { Badge, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useExportAllData } from '../../reports/hooks/useExportAllData';
import { routes } from '../../routes';
import { usePermission } from '../../session';
import { useHeldVouchers } from '../hooks/useHeldVouchers';
import { useLeaveBusiness } from '../hooks/useLeaveBusiness';
import { useMemberships } from '../hooks/useMemberships';
import { SwitchBusinessSheet } from './SwitchBusinessSheet';

/** The owner's pages, leaving for other members, and switching for a user with several businesses. */
export function BusinessSection() {
  const { t } = useTranslation();
  const isOwner = usePermission('manage');
  const businessCount = useMemberships().length;
  const { heldCount } = useHeldVouchers();
  const { exportAllData, progressSheet } = useExportAllData();
  const [isSwitching, setIsSwitching] = useState(false);
  const leaveBusiness = useLeaveBusiness();

  return (
    <>
      <Section title={t('settings.sections.business')}>
        <RowGroup>
          {businessCount > 1 && (
            <ListRow
              title={t('settings.switching.title')}
              subtitle={t('settings.switching.hint', { count: businessCount })}
              leading={<IconTile name="swap-horizontal" tone="warning" />}
              onPress={() => setIsSwitching(true)}
            />
          )}
          {isOwner && (
            <ListRow
              title={t('settings.profile.title')}
              subtitle={t('settings.profile.hint')}
              leading={<IconTile name="storefront-outline" />}
              onPress={() => router.push(routes.businessProfile)}
            />
          )}
          {isOwner && (
            <ListRow
              title={t('settings.staff.title')}
              subtitle={t('settings.staff.hint')}
              leading={<IconTile name="people-outline" tone="accent" />}
              trailing={
                heldCount > 0 ? (
                  <Badge tone="warning" label={t('settings.held.badge', { count: heldCount })} />
                ) : undefined
              }
              onPress={() => router.push(routes.staff)}
            />
          )}
          {isOwner && (
            <ListRow
              title={t('settings.export.title')}
              subtitle={t('settings.export.hint')}
              leading={<IconTile name="download-outline" tone="success" />}
              onPress={() => void exportAllData()}
            />
          )}
          {!isOwner && (
            <ListRow
              title={t('settings.leaving.title')}
              leading={<IconTile name="exit-outline" tone="neutral" />}
              onPress={() => void leaveBusiness()}
            />
          )}
        </RowGroup>
      </Section>
      {isSwitching && (
        <SwitchBusinessSheet
          onBeforeSwitch={() => router.dismissTo(routes.home)}
          onClose={() => setIsSwitching(false)}
        />
      )}
      {progressSheet}
    </>
  );
}
