import { router } from 'expo-router';
import compact from 'lodash/compact';
import { useState } from 'react';

import { ActionSheet, HeaderButton, type SheetAction } from '../../../components';
import { getVoucher, getVoucherDetail, type VoucherDetail } from '../../../database';
import type { Database } from '../../../database/types';
import { isBill, isDue, listUnbouncedCheques } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useDocumentDelivery } from '../../documents/hooks/useDocumentDelivery';
import { isTaxInvoice } from '../../documents/services/model/voucherDocument';
import { routes } from '../../routes';
import { usePermission, useQuery } from '../../session';
import { canReturnItems } from '../services/cancellation';
import { getCopyRoute, getSettlementRoute } from '../services/voucherLinks';
import { BounceSheet } from './BounceSheet';
import { CancelSheet } from './CancelSheet';

type OpenSheet = 'menu' | 'cancel' | 'correct' | 'bounce' | null;

function getVouchers(database: Database, ids: string[]) {
  return compact(ids.map((id) => getVoucher(database, id)));
}

function VoucherMenu({ detail, isOnDetailScreen }: { detail: VoucherDetail; isOnDetailScreen: boolean }) {
  const { t } = useTranslation();
  const { voucher, summary } = detail;
  const isSale = voucher.type === 'sale';
  const canManage = usePermission('manage');
  const canSettle = usePermission(isSale ? 'sell' : 'manage');
  const canChange = canManage && !summary.isCancelled && voucher.type !== 'reversal';
  const bounceIds = detail.bounces.map((bounce) => bounce.id);
  const cheques = listUnbouncedCheques(voucher, useQuery(getVouchers, bounceIds));
  const { openAllCopies } = useDocumentDelivery({ voucherId: voucher.id });
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  const closeSheet = () => setOpenSheet(null);

  const actions = compact<SheetAction>([
    !isOnDetailScreen && {
      label: t('vouchers.detail.title'),
      icon: 'list-outline',
      onPress: () => router.push(routes.voucher(voucher.id)),
    },
    !isOnDetailScreen &&
      canSettle &&
      isDue(summary) && {
        label: t(isSale ? 'vouchers.recordReceipt' : 'vouchers.recordPayment'),
        icon: 'cash-outline',
        tone: 'success',
        onPress: () => router.push(getSettlementRoute(voucher)),
      },
    !isOnDetailScreen &&
      isTaxInvoice(voucher) && {
        label: t('documents.allCopies'),
        description: t('documents.allCopiesHint'),
        icon: 'documents-outline',
        onPress: openAllCopies,
      },
    canChange &&
      canReturnItems(detail) && {
        label: t('vouchers.return.action'),
        description: t(`vouchers.return.actionHint.${isSale ? 'sale' : 'purchase'}`),
        icon: 'return-down-back',
        tone: 'warning',
        onPress: () => router.push(routes.newReturn(voucher.id)),
      },
    (canChange || (canManage && detail.reversal?.keepsPaymentsAsAdvance)) &&
      cheques.length > 0 && {
        label: t('vouchers.bounce.action'),
        icon: 'alert-circle-outline',
        tone: 'warning',
        onPress: () => setOpenSheet('bounce'),
      },
    canChange &&
      isBill(voucher) && {
        label: t('vouchers.cancel.correct'),
        description: t('vouchers.cancel.correctHint'),
        icon: 'create-outline',
        tone: 'accent',
        onPress: () => setOpenSheet('correct'),
      },
    canChange && {
      label: t('vouchers.cancel.action'),
      description: t('vouchers.cancel.actionHint'),
      icon: 'close-circle-outline',
      tone: 'danger',
      onPress: () => setOpenSheet('cancel'),
    },
    // Payments that were kept as an advance would be counted twice in a copy.
    canManage &&
      isBill(voucher) &&
      detail.reversal?.keepsPaymentsAsAdvance === false && {
        label: t('vouchers.cancel.copy'),
        icon: 'copy-outline',
        onPress: () => router.push(getCopyRoute(voucher)),
      },
  ]);

  return (
    <>
      {actions.length > 0 && (
        <HeaderButton
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          onPress={() => setOpenSheet('menu')}
        />
      )}
      {openSheet === 'menu' && <ActionSheet title={summary.number} actions={actions} onClose={closeSheet} />}
      {(openSheet === 'cancel' || openSheet === 'correct') && (
        <CancelSheet detail={detail} isCorrection={openSheet === 'correct'} onClose={closeSheet} />
      )}
      {openSheet === 'bounce' && <BounceSheet original={voucher} cheques={cheques} onClose={closeSheet} />}
    </>
  );
}

/** The header's menu of what this role can do with a voucher. It is hidden when there is nothing. */
export function VoucherActionsButton({
  voucherId,
  isOnDetailScreen = false,
}: {
  voucherId: string;
  isOnDetailScreen?: boolean;
}) {
  const detail = useQuery(getVoucherDetail, voucherId);
  return detail && <VoucherMenu detail={detail} isOnDetailScreen={isOnDetailScreen} />;
}
