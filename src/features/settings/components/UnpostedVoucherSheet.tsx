import type { ReactNode } from 'react';

import { AmountText, Card, DetailRow, Sheet } from '../../../components';
import { getDisplayNumber, type Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useBooks } from '../../session';
import { VoucherLines } from '../../vouchers/components/VoucherLines';
import { VoucherPayments } from '../../vouchers/components/VoucherPayments';
import { describeVoucher } from '../services/changeDescriptions';
import { formatTimestamp } from '../services/timeText';

interface UnpostedVoucherSheetProps {
  voucher: Voucher;
  /** Actions, below the details. */
  children?: ReactNode;
  onClose: () => void;
}

/** The details of a refused or held voucher, which the database lacks and so has no screen. */
export function UnpostedVoucherSheet({ voucher, children, onClose }: UnpostedVoucherSheetProps) {
  const { t } = useTranslation();
  const today = useBooks().getToday();
  return (
    <Sheet title={describeVoucher(voucher).title} onClose={onClose}>
      <Card>
        <DetailRow label={t('common.amount')}>
          <AmountText variant="heading" paise={voucher.totals.totalPaise} />
        </DetailRow>
        <DetailRow label={t('settings.voucher.number')}>{getDisplayNumber(voucher)}</DetailRow>
        <DetailRow label={t('common.date')}>{formatLocalizedDate(voucher.date)}</DetailRow>
        <DetailRow label={t('settings.voucher.madeBy')}>{voucher.createdByName}</DetailRow>
        <DetailRow label={t('settings.voucher.madeAt')}>
          {formatTimestamp(voucher.createdAt, today)}
        </DetailRow>
        {voucher.note !== '' && <DetailRow label={t('common.note')}>{voucher.note}</DetailRow>}
      </Card>
      <VoucherLines voucher={voucher} />
      <VoucherPayments voucher={voucher} />
      {children}
    </Sheet>
  );
}
