import { Notice } from '../../../components';
import type { VoucherDetail } from '../../../database';
import { formatRupees, isBounce } from '../../../domain';
import { useTranslation } from '../../../i18n';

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
