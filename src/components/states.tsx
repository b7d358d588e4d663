import times from 'lodash/times';
import { View } from 'react-native';

import { formatCount } from '../domain';
import { useTranslation } from '../i18n';
import { createStylesHook, radius, spacing, type Tone } from '../theme';
import { Button } from './Button';
import { RowGroup } from './Card';
import { IconTile, type IconName } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title?: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column align="center" gap="lg" style={styles.emptyState}>
      <IconTile name={icon} tone={tone} size={72} />
      <Column gap="xs" style={styles.emptyText}>
        {title && (
          <Text variant="heading" align="center">
            {title}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} style={styles.emptyButton} />}
    </Column>
  );
}

export function ErrorState({ message, onRetry }: { message: string; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.errorTitle')}
      message={message}
      action={action}
    />
  );
}

export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {times(rowCount, (index) => (
          <Row key={index} gap="md" style={styles.skeletonRow}>
            <View style={[styles.placeholder, styles.placeholderIcon]} />
            <Column gap="sm" fills>
              <View style={[styles.placeholder, { width: '60%' }]} />
              <View style={[styles.placeholder, { width: '35%' }]} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

export function ProgressBar({ doneCount, totalCount }: { doneCount: number; totalCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = totalCount === 0 ? 0 : Math.min(100, (100 * doneCount) / totalCount);
  return (
    <Column gap="sm" accessible role="progressbar" aria-valuenow={doneCount} aria-valuemax={totalCount}>
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, { width: `${percent}%` }]} />
      </View>
      <Text variant="label" color="textSecondary" align="center">
        {t('common.progress', { done: formatCount(doneCount), total: formatCount(totalCount) })}
      </Text>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  emptyState: { paddingHorizontal: spacing.xl, paddingVertical: spacing.xxl + spacing.lg },
  emptyText: { maxWidth: 320 },
  emptyButton: { paddingHorizontal: spacing.xl },
  skeletonRow: { padding: spacing.md },
  placeholder: { height: 12, borderRadius: radius.badge, backgroundColor: colors.surfaceMuted },
  placeholderIcon: { width: 40, height: 40, borderRadius: radius.control },
  progressTrack: { height: 8, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.border },
  progressFill: { height: 8, backgroundColor: colors.primary },
}));
