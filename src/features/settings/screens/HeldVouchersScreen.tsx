import { useState } from 'react';

import {
  AmountText,
  Button,
  confirmAction,
  EmptyState,
  ErrorState,
  Header,
  IconTile,
  ListRow,
  Notice,
  PagedList,
  Screen,
  SkeletonRows,
} from '../../../components';
import { joinDetails, type Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { requirePermission, useBooks, useBusiness, useIsOnline } from '../../session';
import { HeldVoucherSheet } from '../components/HeldVoucherSheet';
import { ServerNotice } from '../components/ServerNotice';
import { describeVoucher } from '../services/changeDescriptions';
import { formatTimestamp } from '../services/timeText';
import { useHeldVouchers } from '../hooks/useHeldVouchers';
import { useServerCall } from '../hooks/useServerCall';

function HeldVoucherRow({ voucher, onPress }: { voucher: Voucher; onPress: () => void }) {
  const today = useBooks().getToday();
  const { isNarrow } = useWindowClass();
  const { title, icon } = describeVoucher(voucher);
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(voucher.createdByName, formatTimestamp(voucher.createdAt, today))}
      leading={!isNarrow && <IconTile {...icon} />}
      trailing={<AmountText paise={voucher.totals.totalPaise} />}
      onPress={onPress}
    />
  );
}

function HeldVouchers() {
  const { t } = useTranslation();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const { vouchers, heldCount, hasFailed, retry } = useHeldVouchers();
  const { callServer, canCall, errorMessage, setErrorMessage } = useServerCall();
  const [selected, setSelected] = useState<Voucher | null>(null);

  /** Posts one at a time, so that the final numbers follow the order of creation. */
  async function postAllVouchers() {
    const isConfirmed = await confirmAction({
      title: t('settings.held.postAllTitle', { count: heldCount }),
      message: t('settings.held.postAllMessage'),
      confirmLabel: t('settings.held.post'),
    });
    if (!isConfirmed) return;
    let refusedCount = 0;
    for (const { id: voucherId } of vouchers ?? []) {
      const response = await callServer('resolveRejectedVoucher', {
        businessId: business.id,
        voucherId,
        action: 'post',
      });
      if (!response) return;
      if (response.result?.status === 'refused') refusedCount += 1;
    }
    if (refusedCount > 0) setErrorMessage(t('settings.held.postAllRefused', { count: refusedCount }));
  }

  function renderPlaceholder() {
    if (!isOnline)
      return (
        <EmptyState icon="cloud-offline-outline" tone="warning" message={t('settings.errors.offline')} />
      );
    if (hasFailed) return <ErrorState message={t('settings.errors.server')} onRetry={retry} />;
    if (vouchers === null) return <SkeletonRows rowCount={3} />;
    return (
      <EmptyState
        icon="checkmark-done"
        tone="success"
        title={t('settings.held.emptyTitle')}
        message={t('settings.held.empty')}
      />
    );
  }

  const rows = hasFailed ? [] : (vouchers ?? []);
  return (
    <Screen
      header={<Header title={t('settings.held.title')} subtitle={business.name} />}
      footer={
        rows.length > 1 && (
          <Button
            label={t('settings.held.postAll', { count: heldCount })}
            isDisabled={!canCall}
            onPress={postAllVouchers}
          />
        )
      }
    >
      <PagedList
        rows={rows}
        getKey={(voucher) => voucher.id}
        renderRow={(voucher) => <HeldVoucherRow voucher={voucher} onPress={() => setSelected(voucher)} />}
        header={
          rows.length === 0 ? null : (
            <>
              <Notice message={t('settings.held.explanation')} />
              <ServerNotice errorMessage={errorMessage} />
            </>
          )
        }
        empty={renderPlaceholder()}
      />
      {selected && <HeldVoucherSheet voucher={selected} onClose={() => setSelected(null)} />}
    </Screen>
  );
}

export const HeldVouchersScreen = requirePermission('manage', HeldVouchers);
