import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AmountText, Badge, IconTile, ListRow, Row, Text } from '../../../components';
import type { VoucherSummary } from '../../../database';
import { formatRupees, isBill, joinDetails } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate, formatShortDate } from '../../../i18n/formatting';
import { useWindowClass } from '../../../theme';
import { routes } from '../../routes';
import { useBooks } from '../../session';
import { useCounterpartyName } from '../hooks/useCounterpartyName';
import { describeStockEntry } from '../services/stockEntryText';
import { getStatusBadge, getTypeLabel, VOUCHER_APPEARANCES } from '../services/voucherAppearance';

interface VoucherListRowProps {
  voucher: VoucherSummary;
  title: string;
  /** Stands under the title. */
  detail?: string;
  trailing: ReactNode;
}

/** The icon, date, status and link that every row about a voucher has. */
export function VoucherListRow({ voucher, title, detail, trailing }: VoucherListRowProps) {
  const today = useBooks().getToday();
  const { isNarrow, isWide } = useWindowClass();
  const status = getStatusBadge(voucher, today);
  const badge = status && <Badge {...status} />;
  return (
    <ListRow
      title={title}
      titleColor={voucher.isCancelled ? 'textSecondary' : undefined}
      leading={!isNarrow && <IconTile {...VOUCHER_APPEARANCES[voucher.type]} />}
      subtitle={
        isWide ? (
          detail
        ) : (
          <Row wraps gap="xs">
            <Text variant="caption" color="textSecondary" style={styles.detail}>
              {joinDetails(formatShortDate(voucher.date, today), detail)}
            </Text>
            {badge}
          </Row>
        )
      }
      columns={isWide ? [formatLocalizedDate(voucher.date), badge] : undefined}
      trailing={trailing}
      onPress={voucher.isRedacted ? undefined : () => router.push(routes.voucher(voucher.id))}
    />
  );
}

/** A voucher in a list. Pressing it opens the voucher. */
export function VoucherRow({ voucher }: { voucher: VoucherSummary }) {
  const { t } = useTranslation();
  const name = useCounterpartyName(voucher);
  const isPartlyPaid = isBill(voucher) && voucher.payStatus === 'partial';
  return (
    <VoucherListRow
      voucher={voucher}
      title={name || describeStockEntry(t, voucher) || voucher.note || getTypeLabel(voucher)}
      detail={voucher.number}
      trailing={
        <>
          {voucher.type !== 'adjustment' && (
            <AmountText
              paise={voucher.totalPaise}
              color={voucher.isCancelled ? 'textSecondary' : 'text'}
              style={voucher.isCancelled && styles.cancelled}
            />
          )}
          <Text variant="caption" color="textSecondary" align="right">
            {isPartlyPaid
              ? t('vouchers.dueAmount', { amount: formatRupees(voucher.remainingPaise) })
              : getTypeLabel(voucher)}
          </Text>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  detail: { flexShrink: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
