import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Row, Text, type IconName } from '../../components';
import { DAY_MS, formatCount } from '../../domain';
import { useTranslation } from '../../i18n';
import { spacing, TONES, useTheme, type Tone } from '../../theme';
import { useBooks, useBooksState } from '../session';

interface BannerLine {
  message: string;
  icon: IconName;
  tone: Tone;
}

function useBannerLines(): BannerLine[] {
  const { t } = useTranslation();
  const books = useBooks();
  const { isOnline, pendingCount, oldestPendingAt, historyProgress } = useBooksState((state) => state.status);
  const lines: BannerLine[] = [];

  if (!isOnline) {
    lines.push({
      message: t('common.sync.offline', { count: pendingCount }),
      icon: 'cloud-offline-outline',
      tone: 'warning',
    });
  }
  if (oldestPendingAt !== null && books.getNow() - oldestPendingAt > DAY_MS) {
    lines.push({ message: t('common.sync.stale'), icon: 'warning-outline', tone: 'danger' });
  }
  if (historyProgress) {
    const { loadedCount, totalCount } = historyProgress;
    const counts = { done: formatCount(loadedCount), total: formatCount(totalCount) };
    lines.push({
      message: totalCount > 0 ? t('common.sync.history', counts) : t('common.sync.historyStarting'),
      icon: 'cloud-download-outline',
      tone: 'primary',
    });
  }
  return lines;
}

/** Shows the sync state above `children`. While visible, it takes over their top safe-area inset. */
export function SyncBanner({ children }: { children: ReactNode }) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const lines = useBannerLines();
  const isVisible = lines.length > 0;

  return (
    <Column fills>
      {isVisible && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {lines.map(({ message, icon, tone }, index) => (
        <Row
          key={icon}
          aria-live="polite"
          style={[
            styles.line,
            {
              backgroundColor: colors[TONES[tone].background],
              paddingTop: spacing.sm + (index === 0 ? insets.top : 0),
              paddingLeft: insets.left + spacing.lg,
              paddingRight: insets.right + spacing.lg,
            },
          ]}
        >
          <Icon name={icon} size={18} color={TONES[tone].foreground} />
          <Text variant="labelStrong" color={TONES[tone].foreground} style={styles.message}>
            {message}
          </Text>
        </Row>
      ))}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingBottom: spacing.sm },
  message: { flex: 1 },
});
