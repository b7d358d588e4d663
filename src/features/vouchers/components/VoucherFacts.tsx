import { Card, DetailRow } from '../../../components';
import type { VoucherDetail } from '../../../database';
import { joinDetails } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate, formatTime, getLocalizedStateName } from '../../../i18n/formatting';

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
