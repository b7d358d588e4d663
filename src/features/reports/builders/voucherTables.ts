import type { ListedVoucher } from '../../../database/reports';
import type { ReportRow } from '../model';
import type { ReportContext } from './context';

export function getPartyLabel(
  { t }: ReportContext,
  voucher: Pick<ListedVoucher, 'type' | 'partyName' | 'note'>,
): string {
  if (voucher.partyName) return voucher.partyName;
  if (voucher.note && (voucher.type === 'journal' || voucher.type === 'adjustment')) return voucher.note;
  return t(
    voucher.type === 'sale' || voucher.type === 'creditNote'
      ? 'common.walkIn'
      : `common.voucherTypes.${voucher.type}`,
  );
}

/** Links a row to its voucher, and flags a cancelled or provisional one. */
export function decorateVoucherRow(
  { t }: ReportContext,
  voucher: Pick<ListedVoucher, 'id' | 'type' | 'originalVoucherId' | 'isCancelled' | 'isPending'>,
): Omit<ReportRow, 'cells'> {
  const id = voucher.type === 'reversal' ? (voucher.originalVoucherId ?? voucher.id) : voucher.id;
  const target = { kind: 'voucher', id } as const;
  if (voucher.isCancelled) return { target, flag: { label: t('common.cancelled'), tone: 'danger' } };
  if (voucher.isPending) return { target, flag: { label: t('common.provisional'), tone: 'warning' } };
  return { target };
}
