import { router, type Href } from 'expo-router';

import { Card, Figure, Touchable } from '../../../components';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { createStylesHook, spacing, useWindowClass, type ColorName } from '../../../theme';
import { routes } from '../../routes';
import { useIsHistoryComplete, usePermission } from '../../session';
import type { DashboardFigures } from '../services/dashboardFigures';
import { SUMMARY_OVERLAP } from './DashboardHeader';

interface SummaryCell {
  label: string;
  value: string;
  color: ColorName;
  href: Href;
}

export function SummaryCard({ figures }: { figures: DashboardFigures }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useWindowClass();
  const canViewBooks = usePermission('viewBooks');
  const isStockKnown = useIsHistoryComplete();

  const toCollect: SummaryCell = {
    label: t('dashboard.toCollect'),
    value: formatRupees(figures.receivablePaise),
    color: 'success',
    href: routes.parties({ type: 'customer' }),
  };
  const toPay: SummaryCell = {
    label: t('dashboard.toPay'),
    value: formatRupees(figures.payablePaise),
    color: figures.payablePaise > 0 ? 'danger' : 'text',
    href: routes.parties({ type: 'supplier' }),
  };
  const lowStock: SummaryCell = {
    label: t('items.lowStock'),
    value: isStockKnown ? t('items.count', { count: figures.lowStockCount }) : '—',
    color: isStockKnown && figures.lowStockCount > 0 ? 'warning' : 'text',
    href: routes.items({ filter: 'low' }),
  };

  return (
    <Card style={styles.card}>
      {(canViewBooks ? [toCollect, toPay, lowStock] : [toCollect, lowStock]).map(
        ({ href, ...figure }, index) => (
          <Touchable
            key={figure.label}
            aria-label={`${figure.label} ${figure.value}`}
            hitSlop={{ top: spacing.md, bottom: spacing.md }}
            onPress={() => router.navigate(href)}
            style={[styles.cell, isNarrow && styles.narrowCell, index > 0 && styles.dividedCell]}
          >
            <Figure variant={isNarrow ? 'labelStrong' : 'bodyStrong'} {...figure} />
          </Touchable>
        ),
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: 0,
    marginTop: -SUMMARY_OVERLAP,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    zIndex: 1,
  },
  // A long amount takes width from its neighbours.
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  narrowCell: { paddingLeft: spacing.sm, paddingRight: 0 },
  dividedCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
