import { router, useLocalSearchParams } from 'expo-router';

import { Badge, Button, Column, Header, Row, Screen, ScrollBody, Text } from '../../../components';
import { getVoucherDetail, type VoucherDetail } from '../../../database';
import { formatRupees, isDue, isNote } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { BalanceHeadline } from '../../accounts/components/BalanceHeadline';
import { DocumentActions } from '../../documents/components/DocumentActions';
import { ProofsCard } from '../../documents/components/ProofsCard';
import { isPrintableVoucher } from '../../documents/services/model/voucherDocument';
import { NotAllowedScreen, NotFoundScreen, useBooks, usePermission, useQuery } from '../../session';
import { LinkedVouchers } from '../components/LinkedVouchers';
import { VoucherActionsButton } from '../components/VoucherActions';
import { VoucherFacts } from '../components/VoucherFacts';
import { VoucherLines } from '../components/VoucherLines';
import { VoucherNotices } from '../components/VoucherNotices';
import { VoucherPayments } from '../components/VoucherPayments';
import { VoucherPostings } from '../components/VoucherPostings';
import { VoucherShortcuts } from '../components/VoucherShortcuts';
import { getStatusBadge, getTypeLabel } from '../services/voucherAppearance';
import { getSettlementRoute } from '../services/voucherLinks';

function VoucherView({ detail }: { detail: VoucherDetail }) {
  const { t } = useTranslation();
  const { voucher, summary } = detail;
  const isSale = voucher.type === 'sale';
  const canViewPostings = usePermission('viewBooks');
  const canSettle = usePermission(isSale ? 'sell' : 'manage');
  const badge = getStatusBadge(summary, useBooks().getToday());

  return (
    <Screen
      header={
        <Header
          title={getTypeLabel(voucher)}
          subtitle={summary.number}
          actions={<VoucherActionsButton voucherId={voucher.id} isOnDetailScreen />}
        >
          {voucher.type !== 'adjustment' && (
            <Row wraps justify="space-between">
              <BalanceHeadline label={t('common.total')} paise={summary.totalPaise} />
              <Column gap="xs" align="flex-end">
                {badge && <Badge {...badge} />}
                {isDue(summary) && (
                  <Text variant="labelStrong" color="onHeader">
                    {t('vouchers.dueAmount', { amount: formatRupees(summary.remainingPaise) })}
                  </Text>
                )}
              </Column>
            </Row>
          )}
        </Header>
      }
      footer={isPrintableVoucher(voucher) && <DocumentActions source={{ voucherId: voucher.id }} />}
    >
      <ScrollBody>
        <VoucherNotices detail={detail} />
        {isDue(summary) && canSettle && (
          <Button
            icon="cash-outline"
            label={t(isSale ? 'vouchers.recordReceipt' : 'vouchers.recordPayment')}
            onPress={() => router.push(getSettlementRoute(voucher))}
          />
        )}
        <VoucherShortcuts detail={detail} hasPrintedCopy={isSale || isNote(voucher)} />
        <VoucherLines voucher={voucher} />
        <VoucherPayments voucher={voucher} />
        <LinkedVouchers detail={detail} />
        <VoucherFacts detail={detail} />
        {canViewPostings && <VoucherPostings postings={voucher.postings} />}
        <ProofsCard voucherId={voucher.id} />
      </ScrollBody>
    </Screen>
  );
}

export function VoucherDetailScreen() {
  const detail = useQuery(getVoucherDetail, String(useLocalSearchParams().id));
  if (!detail) return <NotFoundScreen />;
  return detail.summary.isRedacted ? <NotAllowedScreen /> : <VoucherView detail={detail} />;
}
