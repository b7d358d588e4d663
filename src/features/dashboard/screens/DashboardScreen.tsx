import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { EmptyState, FloatingButton, Grid, Screen, ScrollBody } from '../../../components';
import { useTranslation } from '../../../i18n';
import { spacing, useWindowClass } from '../../../theme';
import { routes } from '../../routes';
import { useBooksState, useMember, usePermission, useQuery, useToday } from '../../session';
import { HeldVouchersNotice } from '../../settings/components/HeldVouchersNotice';
import { DashboardHeader } from '../components/DashboardHeader';
import { FirstSteps } from '../components/FirstSteps';
import { RejectedChangesNotice } from '../components/RejectedChangesNotice';
import { RevenueChart } from '../components/RevenueChart';
import { Shortcuts } from '../components/Shortcuts';
import { SummaryCard } from '../components/SummaryCard';
import { TradeChart } from '../components/TradeChart';
import { getDashboardFigures } from '../services/dashboardFigures';

export function DashboardScreen() {
  const { t } = useTranslation();
  const { isLandscape, isWide } = useWindowClass();
  const { userId } = useMember();
  const canSell = usePermission('sell');
  const canViewBooks = usePermission('viewBooks');
  const isRestoring = useBooksState((state) => state.status.historyProgress !== null);
  const today = useToday();
  const figures = useQuery(getDashboardFigures, today, canViewBooks ? undefined : userId);

  function renderOverview() {
    // Part of the history would draw wrong charts, or greet an old shop as a new one.
    if (isRestoring) return <EmptyState icon="cloud-download-outline" message={t('dashboard.restoring')} />;
    if (!figures.hasTrade) return <FirstSteps hasItems={figures.itemCount > 0} />;
    return (
      <Grid columnCount={isWide && isLandscape ? 2 : 1}>
        <TradeChart months={figures.months} showsPurchases={canViewBooks} />
        <RevenueChart
          title={t(canViewBooks ? 'dashboard.revenueTrend' : 'dashboard.yourWeeklySales')}
          weeks={figures.weeks}
        />
      </Grid>
    );
  }

  return (
    <Screen
      header={
        <>
          <DashboardHeader daySales={figures.daySales} today={today} />
          <SummaryCard figures={figures} />
        </>
      }
      floatingButton={
        canSell && (
          <FloatingButton label={t('dashboard.newBill')} onPress={() => router.push(routes.newBill())} />
        )
      }
    >
      <ScrollBody isFullWidth contentStyle={styles.body}>
        <RejectedChangesNotice />
        <HeldVouchersNotice />
        <Shortcuts />
        {renderOverview()}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: spacing.xs, gap: spacing.md } });
