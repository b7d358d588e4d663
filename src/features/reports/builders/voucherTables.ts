import type { ListedVoucher } from '../../../database/reports';
import { isBounce } from '../../../domain';
import type { ReportRow } from '../model';
import type { ReportContext } from './context';
import { defineColumn } from './tables';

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

/** The columns that the tables of vouchers share. */
export function defineVoucherColumns(context: ReportContext) {
  const { t } = context;
  const createColumn = defineColumn<ListedVoucher>;
  return {
    date: createColumn(t('common.date'), 'date', 'caption', (voucher) => voucher.date),
    type: createColumn(t('reports.columns.type'), 'text', 'caption', (voucher) =>
      t(isBounce(voucher) ? 'vouchers.bouncedCheque' : `common.voucherTypes.${voucher.type}`),
    ),
    number: createColumn(t('reports.columns.number'), 'text', 'caption', (voucher) => voucher.number),
    party: createColumn(t('reports.columns.party'), 'text', 'title', (voucher) =>
      getPartyLabel(context, voucher),
    ),
  };
}
