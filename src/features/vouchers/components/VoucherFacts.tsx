import { router } from 'expo-router';

import { Avatar, Card, DetailRow, IconTile, ListRow, Notice, RowGroup } from '../../../components';
import type { VoucherDetail } from '../../../database';
import { formatRupees, isBounce, joinDetails } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate, formatTime, getLocalizedStateName } from '../../../i18n/formatting';
import { routes } from '../../routes';
import { useCounterpartyName } from './VoucherRow';

export function VoucherNotices({ detail: { voucher, summary, reversal } }: { detail: VoucherDetail }) {
  const { t } = useTranslation();
  const isUsualMoney = voucher.type === (voucher.party?.type === 'customer' ? 'receipt' : 'payment');
  const hasAdvance = isUsualMoney && !isBounce(voucher) && !summary.isCancelled && summary.remainingPaise > 0;
  // Staff receive a reversal without its author or reason.
  const cancellationText = reversal?.note
    ? t('vouchers.detail.cancelled', { name: reversal.createdByName, reason: reversal.note })
    : t('common.cancelled');
  return (
    <>
      {reversal && <Notice tone="danger" icon="close-circle" message={cancellationText} />}
      {reversal?.keepsPaymentsAsAdvance && <Notice message={t('vouchers.detail.keptAsAdvance')} />}
      {summary.isPending && (
        <Notice tone="neutral" icon="cloud-upload-outline" message={t('vouchers.detail.pending')} />
      )}
      {hasAdvance && (
        <Notice message={t('vouchers.detail.advance', { amount: formatRupees(summary.remainingPaise) })} />
      )}
    </>
  );
}

/** Links to the party or account, and to the printed copy when `hasPrintedCopy`. */
export function VoucherShortcuts({
  detail,
  hasPrintedCopy,
}: {
  detail: VoucherDetail;
  hasPrintedCopy: boolean;
}) {
  const { t } = useTranslation();
  const { id, type, party, accountId } = detail.voucher;
  const name = useCounterpartyName(detail.summary);
  const accountRoute = accountId === null ? null : routes.account(accountId);
  const ledgerRoute = party ? routes.party(party.id) : accountRoute;
  if (!name && !hasPrintedCopy) return null;
  return (
    <RowGroup>
      {name !== '' && (
        <ListRow
          title={name}
          subtitle={
            party ? joinDetails(t(`common.partyTypes.${party.type}`), party.gstin || party.phone) : ''
          }
          leading={accountId ? <IconTile name="book-outline" /> : <Avatar name={party ? name : ''} />}
          onPress={ledgerRoute ? () => router.push(ledgerRoute) : undefined}
        />
      )}
      {hasPrintedCopy && (
        <ListRow
          title={t(type === 'sale' ? 'vouchers.detail.viewInvoice' : 'vouchers.detail.viewNote')}
          leading={<IconTile name="document-text-outline" />}
          onPress={() => router.push(routes.invoice(id))}
        />
      )}
    </RowGroup>
  );
}

export function VoucherFacts({ detail: { voucher, summary } }: { detail: VoucherDetail }) {
  const { t } = useTranslation();
  const facts: [label: string, value: string | null][] = [
    [t('common.date'), formatLocalizedDate(voucher.date)],
    [t('vouchers.detail.dueDate'), voucher.dueDate && formatLocalizedDate(voucher.dueDate)],
    [
      t('vouchers.detail.supplierBill'),
      joinDetails(
        voucher.supplierBillNumber,
        voucher.supplierBillDate && formatLocalizedDate(voucher.supplierBillDate),
      ),
    ],
    [t('vouchers.detail.placeOfSupply'), voucher.isGst ? getLocalizedStateName(voucher.placeOfSupply) : null],
    [t('vouchers.detail.provisionalNumber'), summary.isPending ? null : voucher.provisionalNumber],
    [t('vouchers.detail.enteredBy'), joinDetails(voucher.createdByName, formatTime(voucher.createdAt))],
    [t('common.note'), voucher.note],
  ];
  return (
    <Card>
      {facts.map(
        ([label, value]) =>
          Boolean(value) && (
            <DetailRow key={label} label={label}>
              {value}
            </DetailRow>
          ),
      )}
    </Card>
  );
}
