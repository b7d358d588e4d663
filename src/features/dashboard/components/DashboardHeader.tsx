import { router } from 'expo-router';
import { View } from 'react-native';

import { AmountText, Column, Header, HeaderButton, Row, Text, Touchable } from '../../../components';
import type { CalendarDate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, radius, spacing, useTheme } from '../../../theme';
import { usePreferences } from '../../preferences/store';
import { routes } from '../../routes';
import { useBooksState, useBusiness, usePermission } from '../../session';
import type { DashboardFigures } from '../services/dashboardFigures';

/** How far the summary card reaches into the header. */
export const SUMMARY_OVERLAP = 32;

function useSyncSummary(): string {
  const { t } = useTranslation();
  const rejectedCount = useBooksState((state) => state.rejectedChanges.length);
  const pendingCount = useBooksState((state) => state.status.pendingCount);
  if (rejectedCount > 0) return t('dashboard.notSynced', { count: rejectedCount });
  return pendingCount > 0 ? t('dashboard.pending', { count: pendingCount }) : t('dashboard.allSaved');
}

export function DashboardHeader({
  daySales,
  today,
}: {
  daySales: DashboardFigures['daySales'];
  today: CalendarDate;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isDark } = useTheme();
  const { setTheme } = usePreferences();
  const canViewBooks = usePermission('viewBooks');
  return (
    <Header
      isRoot
      title={useBusiness().name}
      subtitle={useSyncSummary()}
      style={styles.header}
      actions={
        <HeaderButton
          icon={isDark ? 'sunny-outline' : 'moon-outline'}
          label={t(isDark ? 'dashboard.useLightTheme' : 'dashboard.useDarkTheme')}
          onPress={() => setTheme(isDark ? 'light' : 'dark')}
        />
      }
    >
      <Touchable onPress={() => router.push(routes.vouchers({ type: 'sale', from: today, to: today }))}>
        <Text variant="label" color="onHeader">
          {t(canViewBooks ? 'dashboard.todaysSales' : 'dashboard.yourSalesToday')}
        </Text>
        <Row>
          <Column fills>
            <AmountText variant="display" color="onHeader" paise={daySales.totalPaise} />
          </Column>
          <View style={styles.billCount}>
            <Text variant="captionStrong" color="onHeader">
              {t('dashboard.billCount', { count: daySales.billCount })}
            </Text>
          </View>
        </Row>
      </Touchable>
    </Header>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingBottom: SUMMARY_OVERLAP + spacing.md, gap: spacing.sm },
  billCount: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.headerInset,
  },
}));
