import { router, type Href } from 'expo-router';

import {
  Grid,
  Header,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Tile,
  type IconName,
} from '../../../components';
import { hasPermission, type Permission } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useWindowClass, type Tone } from '../../../theme';
import { routes } from '../../routes';
import { useBusiness, useMember } from '../../session';
import { SettingsBadge } from '../../settings/components/SettingsBadge';

interface Link {
  icon: IconName;
  tone: Tone;
  href: Href;
  permission: Permission | null;
}

const ENTRY_LINKS = [
  {
    name: 'purchase',
    icon: 'cart-outline',
    tone: 'accent',
    href: routes.newPurchase(),
    permission: 'manage',
  },
  { name: 'moneyIn', icon: 'arrow-down', tone: 'success', href: routes.newReceipt(), permission: 'sell' },
  { name: 'moneyOut', icon: 'arrow-up', tone: 'danger', href: routes.newPayment(), permission: 'manage' },
  {
    name: 'moveMoney',
    icon: 'swap-horizontal',
    tone: 'primary',
    href: routes.moveMoney,
    permission: 'manage',
  },
  {
    name: 'adjustStock',
    icon: 'cube-outline',
    tone: 'warning',
    href: routes.adjustStock(),
    permission: 'manage',
  },
  { name: 'journal', icon: 'book-outline', tone: 'neutral', href: routes.newJournal, permission: 'manage' },
] as const satisfies (Link & { name: string })[];

const PAGE_LINKS = [
  { name: 'vouchers', icon: 'receipt-outline', tone: 'primary', href: routes.vouchers(), permission: null },
  {
    name: 'estimates',
    icon: 'document-text-outline',
    tone: 'warning',
    href: routes.estimates,
    permission: null,
  },
  {
    name: 'accounts',
    icon: 'wallet-outline',
    tone: 'success',
    href: routes.accounts,
    permission: 'viewBooks',
  },
  {
    name: 'importFile',
    icon: 'cloud-upload-outline',
    tone: 'accent',
    href: routes.importFile(),
    permission: 'manage',
  },
  { name: 'settings', icon: 'settings-outline', tone: 'neutral', href: routes.settings, permission: null },
] as const satisfies (Link & { name: string })[];

export function MoreScreen() {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const { role } = useMember();
  const business = useBusiness();
  const isPermitted = ({ permission }: Link) => permission === null || hasPermission(role, permission);
  const entryLinks = ENTRY_LINKS.filter(isPermitted);
  const pageRows = PAGE_LINKS.filter(isPermitted).map(({ name, icon, tone, href }) => (
    <ListRow
      key={name}
      title={t(`dashboard.shortcuts.${name}`)}
      subtitle={t(`dashboard.hints.${name}`)}
      leading={<IconTile name={icon} tone={tone} />}
      trailing={name === 'settings' ? <SettingsBadge /> : undefined}
      onPress={() => router.push(href)}
    />
  ));

  return (
    <Screen
      header={
        <Header
          isRoot
          title={t('common.tabs.more')}
          subtitle={`${business.name} · ${t(`common.roles.${role}`)}`}
        />
      }
    >
      <ScrollBody isFullWidth>
        {isWide ? (
          <Grid columnCount={2}>
            {pageRows.map((row) => (
              <RowGroup key={row.key}>{row}</RowGroup>
            ))}
          </Grid>
        ) : (
          <RowGroup>{pageRows}</RowGroup>
        )}
        {entryLinks.length > 0 && (
          <Section title={t('dashboard.newEntry')}>
            <Grid columnCount={isWide ? 6 : 3}>
              {entryLinks.map(({ name, icon, tone, href }) => (
                <Tile
                  key={name}
                  label={t(`dashboard.shortcuts.${name}`)}
                  icon={icon}
                  tone={tone}
                  onPress={() => router.push(href)}
                />
              ))}
            </Grid>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
