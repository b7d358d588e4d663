import type { IconName } from '../../../components';
import type { VoucherSummary } from '../../../database';
import {
  isBill,
  isBounce,
  isOverdue,
  type CalendarDate,
  type PaymentMethod,
  type VoucherType,
} from '../../../domain';
import { i18n } from '../../../i18n';
import type { Tone } from '../../../theme';

export const VOUCHER_APPEARANCES: Record<VoucherType, { name: IconName; tone: Tone }> = {
  sale: { name: 'receipt-outline', tone: 'primary' },
  purchase: { name: 'cart-outline', tone: 'accent' },
  receipt: { name: 'arrow-down', tone: 'success' },
  payment: { name: 'arrow-up', tone: 'danger' },
  journal: { name: 'swap-horizontal', tone: 'neutral' },
  creditNote: { name: 'return-down-back', tone: 'warning' },
  debitNote: { name: 'return-up-forward', tone: 'warning' },
  adjustment: { name: 'cube-outline', tone: 'neutral' },
  opening: { name: 'flag-outline', tone: 'neutral' },
  reversal: { name: 'close-circle-outline', tone: 'neutral' },
};

export const METHOD_APPEARANCES: Record<PaymentMethod, { name: IconName; tone: Tone }> = {
  cash: { name: 'cash-outline', tone: 'success' },
  upi: { name: 'qr-code-outline', tone: 'accent' },
  card: { name: 'card-outline', tone: 'primary' },
  netbanking: { name: 'business-outline', tone: 'primary' },
  cheque: { name: 'create-outline', tone: 'warning' },
};

const PAY_STATUS_TONES = {
  unpaid: 'warning',
  partial: 'primary',
  paid: 'success',
  overdue: 'danger',
} as const;

export function getStatusBadge(
  voucher: VoucherSummary,
  today: CalendarDate,
): { label: string; tone: Tone } | null {
  if (voucher.isCancelled) return { label: i18n.t('common.cancelled'), tone: 'neutral' };
  const status = isOverdue(voucher, today) ? 'overdue' : voucher.payStatus;
  return status && { label: i18n.t(`common.payStatuses.${status}`), tone: PAY_STATUS_TONES[status] };
}

export function getTypeLabel(voucher: Pick<VoucherSummary, 'type' | 'originalVoucherId'>): string {
  return isBounce(voucher) ? i18n.t('vouchers.bouncedCheque') : i18n.t(`common.voucherTypes.${voucher.type}`);
}

/** Returns the number of a bill, and the type label of any other voucher. */
export function getVoucherTitle(voucher: VoucherSummary): string {
  return (isBill(voucher) && voucher.number) || getTypeLabel(voucher);
}
