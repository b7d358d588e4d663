import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';

import { EmptyState, IconTile, ListRow, PagedList, Text } from '../../../components';
import {
  getAccountTotals,
  getLedger,
  type Database,
  type LedgerEntry,
  type Page,
  type VoucherSummary,
} from '../../../database';
import { formatRupees, isBill, isBounce, joinDetails, type DateRange } from '../../../domain';
import { i18n, useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useWindowClass } from '../../../theme';
import { usePagedQuery, useQuery } from '../../session';
import { VoucherListRow } from '../../vouchers/components/VoucherRow';
import { useCounterpartyName } from '../../vouchers/hooks/useCounterpartyName';
import { getVoucherTitle } from '../../vouchers/services/voucherAppearance';
import { formatBalance, type Side } from '../services/balances';

const MAX_NOTE_PREVIEW_LENGTH = 40;

interface LedgerProps {
  accountId: string;
  /** The side on which the balance grows. Its entries show a plus sign. */
  normalSide: Side;
}

function listEntries(
  database: Database,
  query: Page & { accountId: string; range: DateRange },
): LedgerEntry[] {
  return getLedger(database, query.accountId, query).entries;
}

function describeVoucher(voucher: VoucherSummary): string {
  const [method] = voucher.paymentMethods;
  if (!method || isBounce(voucher) || (voucher.type !== 'receipt' && voucher.type !== 'payment')) {
    return getVoucherTitle(voucher);
  }
  const key = voucher.type === 'receipt' ? 'receivedBy' : 'paidBy';
  return i18n.t(`vouchers.ledger.${key}`, { method: i18n.t(`vouchers.ledger.methods.${method}`) });
}

function LedgerRow({ entry, accountId, normalSide }: LedgerProps & { entry: LedgerEntry }) {
  const { t } = useTranslation();
  const { voucher, debitPaise, creditPaise } = entry;
  const name = useCounterpartyName(voucher);
  const isCounterparty = voucher.partyId === accountId || voucher.accountId === accountId;
  // A bill with its own payment has both sides. The row shows the bill, and the payment beside its date.
  const paidPaise = isBill(voucher) && isCounterparty ? Math.min(debitPaise, creditPaise) : 0;
  const netPaise = normalSide === 'debit' ? debitPaise - creditPaise : creditPaise - debitPaise;
  const changePaise = netPaise + paidPaise;
  return (
    <VoucherListRow
      voucher={voucher}
      title={describeVoucher(voucher)}
      detail={joinDetails(
        !isCounterparty && name,
        paidPaise > 0 && t('vouchers.ledger.partPaid', { paid: formatRupees(paidPaise) }),
        !isBill(voucher) && truncate(voucher.note, { length: MAX_NOTE_PREVIEW_LENGTH }),
      )}
      trailing={
        <>
          <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
            {`${changePaise > 0 ? '+' : ''}${formatRupees(changePaise)}`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatBalance(entry.balancePaise)}
          </Text>
        </>
      }
    />
  );
}

/** The entries of an account or party in `range`, newest first, each with the balance after it. */
export function LedgerList({
  range,
  header,
  ...ledgerProps
}: LedgerProps & { range: DateRange; header: ReactElement }) {
  const { t } = useTranslation();
  const { accountId } = ledgerProps;
  const { rows: entries, loadMore } = usePagedQuery(listEntries, { accountId, range });
  const { openingPaise } = useQuery(getAccountTotals, accountId, range);
  const { isNarrow } = useWindowClass();

  const openingRow = (
    <ListRow
      title={t('vouchers.ledger.broughtForward')}
      subtitle={formatLocalizedDate(range.from)}
      leading={!isNarrow && <IconTile name="time-outline" tone="neutral" />}
      trailing={<Text variant="bodyStrong">{formatBalance(openingPaise)}</Text>}
    />
  );
  return (
    <PagedList<LedgerEntry | 'opening'>
      header={header}
      rows={!loadMore && openingPaise !== 0 ? [...entries, 'opening'] : entries}
      getKey={(row) => (row === 'opening' ? row : row.voucher.id)}
      renderRow={(row) => (row === 'opening' ? openingRow : <LedgerRow entry={row} {...ledgerProps} />)}
      onEndReached={loadMore}
      empty={<EmptyState icon="book-outline" message={t('vouchers.ledger.empty')} />}
    />
  );
}
