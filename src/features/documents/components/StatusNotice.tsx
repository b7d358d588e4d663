import { AmountText, Notice } from '../../../components';
import type { VoucherSummary } from '../../../database/rows';
import { isOverdue, type CalendarDate } from '../../../domain';
import { useTranslation, type TranslationKey } from '../../../i18n';
import { TONES, type Tone } from '../../../theme';
import { useBooks } from '../../session';

interface Status {
  messageKey: TranslationKey;
  tone: Tone;
  amountPaise: number;
}

function getStatus(voucher: VoucherSummary, isJustSaved: boolean, today: CalendarDate): Status {
  const { totalPaise, remainingPaise, payStatus } = voucher;
  if (voucher.isCancelled) return { messageKey: 'common.cancelled', tone: 'danger', amountPaise: totalPaise };
  if (voucher.type !== 'sale' || payStatus === null) {
    return { messageKey: 'common.saved', tone: 'success', amountPaise: totalPaise };
  }
  if (payStatus === 'paid') {
    const messageKey = isJustSaved ? 'documents.status.savedAndPaid' : 'documents.status.paid';
    return { messageKey, tone: 'success', amountPaise: totalPaise };
  }
  if (isOverdue(voucher, today)) {
    return { messageKey: 'documents.status.overdue', tone: 'danger', amountPaise: remainingPaise };
  }
  const messageKey = isJustSaved
    ? 'documents.status.savedWithDue'
    : (`documents.status.${payStatus}` as const);
  return { messageKey, tone: 'warning', amountPaise: remainingPaise };
}

export function StatusNotice({ voucher, isJustSaved }: { voucher: VoucherSummary; isJustSaved: boolean }) {
  const { t } = useTranslation();
  const { messageKey, tone, amountPaise } = getStatus(voucher, isJustSaved, useBooks().getToday());
  return (
    <Notice
      tone={tone}
      icon={tone === 'warning' ? 'time' : undefined}
      message={t(messageKey)}
      trailing={<AmountText paise={amountPaise} color={TONES[tone].foreground} />}
    />
  );
}
