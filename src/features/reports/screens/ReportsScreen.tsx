import { router } from 'expo-router';

import { Column, Grid, Header, Screen, ScrollBody, Text, Tile } from '../../../components';
import { formatFinancialYear, getFinancialYear } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { routes } from '../../routes';
import { useBusiness, useMember, useToday } from '../../session';
import { listReportGroups, REPORT_OPTIONS } from '../catalog';

export function ReportsScreen() {
  const { t } = useTranslation();
  const { fyStartMonth, registration } = useBusiness();
  const { isWide } = useWindowClass();
  const { role } = useMember();
  const year = formatFinancialYear(getFinancialYear(useToday(), fyStartMonth));

  return (
    <Screen
      header={
        <Header isRoot title={t('common.tabs.reports')} subtitle={t('reports.financialYear', { year })} />
      }
    >
      <ScrollBody isFullWidth>
        <Grid columnCount={isWide ? 2 : 1} gap="lg">
          {listReportGroups(role, registration).map(({ id, tone, names }) => (
            <Column key={id} gap="sm">
              <Text variant="bodyStrong" role="heading">
                {t(`reports.groups.${id}`)}
              </Text>
              <Grid columnCount={3}>
                {names.map((name) => (
                  <Tile
                    key={name}
                    label={t(`reports.names.${name}`)}
                    icon={REPORT_OPTIONS[name].icon}
                    tone={tone}
                    onPress={() => router.push(routes.report(name))}
                  />
                ))}
              </Grid>
            </Column>
          ))}
        </Grid>
      </ScrollBody>
    </Screen>
  );
}
