import { router } from 'expo-router';
import { useState } from 'react';

import {
  Avatar,
  Header,
  Icon,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { routes } from '../../routes';
import { useBusiness, useMember } from '../../session';
import { AboutSheet } from '../components/AboutSheet';
import { BusinessSection } from '../components/BusinessSection';
import { PreferencesCard } from '../components/PreferencesCard';
import { RenameSheet } from '../components/RenameSheet';
import { SyncStatusRow } from '../components/SyncStatusRow';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const signOut = useSignOut();
  const business = useBusiness();
  const member = useMember();
  const [openSheet, setOpenSheet] = useState<'rename' | 'about' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      header={
        <Header
          title={t('settings.title')}
          subtitle={`${business.name} · ${t(`common.roles.${member.role}`)}`}
        />
      }
    >
      <ScrollBody>
        <RowGroup>
          <ListRow
            title={member.displayName}
            subtitle={member.email}
            leading={<Avatar name={member.displayName} />}
            trailing={<Icon name="create-outline" color="primaryText" />}
            onPress={() => setOpenSheet('rename')}
          />
        </RowGroup>
        <BusinessSection />
        <Section title={t('settings.sections.phone')}>
          <RowGroup>
            <SyncStatusRow />
            <ListRow
              title={t('settings.printers.title')}
              subtitle={t('settings.printers.hint')}
              leading={<IconTile name="print-outline" />}
              onPress={() => router.push(routes.printers)}
            />
          </RowGroup>
          <PreferencesCard />
        </Section>
        <Section title={t('settings.sections.account')}>
          <RowGroup>
            <ListRow
              title={t('settings.about.title')}
              subtitle={t('settings.about.version', { version: appVersion })}
              leading={<IconTile name="information-circle-outline" tone="neutral" />}
              onPress={() => setOpenSheet('about')}
            />
            <ListRow
              title={t('common.signOut')}
              leading={<IconTile name="log-out-outline" tone="neutral" />}
              onPress={() => void signOut()}
            />
            <ListRow
              title={t('settings.deletion.title')}
              titleColor="danger"
              leading={<IconTile name="trash-outline" tone="danger" />}
              onPress={() => router.push(routes.deleteAccount)}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
      {openSheet === 'rename' && <RenameSheet member={member} onClose={closeSheet} />}
      {openSheet === 'about' && <AboutSheet onClose={closeSheet} />}
    </Screen>
  );
}
