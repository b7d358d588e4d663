import type { ReactElement } from 'react';

import { AmountText, EmptyState, PagedList, Text } from '../../../components';
import { listOpenItems, type OpenItemRow } from '../../../database';
import { formatRupees, formatShortDate } from '../../../domain';
import { useTranslation } from '../../../i18n';
import type { Side } from '../../accounts/services/balances';
import { useBooks, usePageLimit, useQuery } from '../../session';
import { VoucherListRow } from '../../vouchers/components/VoucherRow';
import { getVoucherTitle } from '../../vouchers/services/voucherAppearance';

function UnpaidBillRow({ voucher, remainingPaise }: OpenItemRow) {
  const { t } = useTranslation();
  const today = useBooks().getToday();
  return (
    <VoucherListRow
      voucher={voucher}
      title={getVoucherTitle(voucher)}
      detail={
        voucher.dueDate ? t('parties.status.dueOn', { date: formatShortDate(voucher.dueDate, today) }) : ''
      }
      trailing={
        <>
          <AmountText paise={remainingPaise} />
          {remainingPaise < voucher.totalPaise && (
            <Text variant="caption" color="textSecondary">
              {t('vouchers.ofTotal', { amount: formatRupees(voucher.totalPaise) })}
            </Text>
          )}
        </>
      }
    />
  );
}

/** The party's unsettled bills and opening balance, oldest first. */
export function UnpaidBillList({
  partyId,
  side,
  header,
}: {
  partyId: string;
  side: Side;
  header: ReactElement;
}) {
  const { t } = useTranslation();
  const { limit, loadMore } = usePageLimit(partyId);
  const rows = useQuery(listOpenItems, partyId, { side, limit });
  return (
    <PagedList
      header={header}
      rows={rows}
      getKey={(row) => row.voucher.id}
      renderRow={(row) => <UnpaidBillRow {...row} />}
      onEndReached={rows.length < limit ? undefined : loadMore}
      empty={<EmptyState icon="checkmark-done" tone="success" message={t('parties.detail.noUnpaidBills')} />}
    />
  );
}
