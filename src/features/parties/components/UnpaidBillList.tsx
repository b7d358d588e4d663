import type { ReactElement } from 'react';

import { AmountText, EmptyState, PagedList, Text } from '../../../components';
import { listOpenItems, type Database, type OpenItemRow, type Page } from '../../../database';
import { formatRupees } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatShortDate } from '../../../i18n/formatting';
import type { Side } from '../../accounts/services/balances';
import { useBooks, usePagedQuery } from '../../session';
import { VoucherListRow } from '../../vouchers/components/VoucherRow';
import { getVoucherTitle } from '../../vouchers/services/voucherAppearance';

function listUnpaidBills(database: Database, query: Page & { partyId: string; side: Side }): OpenItemRow[] {
  return listOpenItems(database, query.partyId, query);
}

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
  const { rows, loadMore } = usePagedQuery(listUnpaidBills, { partyId, side });
  return (
    <PagedList
      header={header}
      rows={rows}
      getKey={(row) => row.voucher.id}
      renderRow={(row) => <UnpaidBillRow {...row} />}
      onEndReached={loadMore}
      empty={<EmptyState icon="checkmark-done" tone="success" message={t('parties.detail.noUnpaidBills')} />}
    />
  );
}
