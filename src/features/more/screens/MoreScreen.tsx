import { router } from 'expo-router';

import { Grid, Header, IconTile, ListRow, RowGroup, Screen, ScrollBody, Section } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { ShortcutTile } from '../../dashboard/components/ShortcutTile';
import { canOpenShortcut, SHORTCUTS } from '../../dashboard/services/shortcuts';
import { useBusiness, useMember } from '../../session';
import { SettingsBadge } from '../../settings/components/SettingsBadge';

const PAGE_NAMES = ['vouchers', 'estimates', 'accounts', 'importFile', 'settings'] as const;
const ENTRY_NAMES = ['purchase', 'moneyIn', 'moneyOut', 'moveMoney', 'adjustStock', 'journal'] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const { role } = useMember();
  const business = useBusiness();
  const pageNames = PAGE_NAMES.filter((name) => canOpenShortcut(role, name));
  const entryNames = ENTRY_NAMES.filter((name) => canOpenShortcut(role, name));
  const pageRows = pageNames.map((name) => (
    <ListRow
      key={name}
      title={t(`dashboard.shortcuts.${name}`)}
      subtitle={t(`dashboard.hints.${name}`)}
      leading={<IconTile name={SHORTCUTS[name].icon} tone={SHORTCUTS[name].tone} />}
      trailing={name === 'settings' ? <SettingsBadge /> : undefined}
      onPress={() => router.push(SHORTCUTS[name].href)}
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
        {entryNames.length > 0 && (
          <Section title={t('dashboard.newEntry')}>
            <Grid columnCount={isWide ? 6 : 3}>
              {entryNames.map((name) => (
                <ShortcutTile key={name} name={name} />
              ))}
            </Grid>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
