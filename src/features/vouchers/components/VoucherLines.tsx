import compact from 'lodash/compact';

import { AmountText, Card, DetailRow, Divider, ListRow, Section, Text } from '../../../components';
import {
  formatPercent,
  formatRupees,
  getStateTaxLabel,
  isBill,
  isNote,
  joinDetails,
  type Voucher,
  type VoucherLine,
} from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatItemQty } from '../../items/services/itemText';
import { LineGroup } from './LineGroup';

function LineRow({ line }: { line: VoucherLine }) {
  const { t } = useTranslation();
  const qty = formatItemQty(line, line.qtyMilli);
  const hasRate = line.ratePaise > 0;
  const pricing = joinDetails(
    hasRate && `${qty} × ${formatRupees(line.ratePaise)}`,
    line.discountBps > 0 && t('vouchers.detail.lineDiscount', { percent: formatPercent(line.discountBps) }),
    line.gstRateBps > 0 && t('vouchers.detail.lineGst', { percent: formatPercent(line.gstRateBps) }),
  );
  return (
    <ListRow
      title={line.description}
      subtitle={compact([pricing, line.note]).join('\n')}
      trailing={
        hasRate ? (
          <AmountText format="rupeesWithPaise" paise={line.amountPaise} />
        ) : (
          <Text variant="bodyStrong">{qty}</Text>
        )
      }
    />
  );
}

function BillTotals({ voucher }: { voucher: Voucher }) {
  const { t } = useTranslation();
  const { totals } = voucher;
  const rows: [label: string, paise: number][] = [
    [t('vouchers.detail.billDiscount'), voucher.billDiscountPaise],
    [t(voucher.isGst ? 'vouchers.detail.taxable' : 'vouchers.detail.subtotal'), totals.taxablePaise],
    ['CGST', totals.cgstPaise],
    [getStateTaxLabel(voucher.placeOfSupply), totals.sgstPaise],
    ['IGST', totals.igstPaise],
    [t('vouchers.detail.roundOff'), totals.roundOffPaise],
  ];
  if (totals.taxablePaise === totals.totalPaise && voucher.billDiscountPaise === 0) return null;
  return (
    <Card>
      {rows
        .filter(([, paise]) => paise !== 0)
        .map(([label, paise]) => (
          <DetailRow key={label} label={label}>
            <AmountText variant="label" format="rupeesWithPaise" paise={paise} />
          </DetailRow>
        ))}
      <Divider />
      <DetailRow label={t('common.total')}>
        <AmountText format="rupeesWithPaise" paise={totals.totalPaise} />
      </DetailRow>
    </Card>
  );
}

export function VoucherLines({ voucher }: { voucher: Voucher }) {
  const { t } = useTranslation();
  if (voucher.lines.length === 0) return null;
  return (
    <Section title={t('vouchers.detail.items')}>
      <LineGroup lines={voucher.lines} renderLine={(line, index) => <LineRow key={index} line={line} />} />
      {(isBill(voucher) || isNote(voucher)) && <BillTotals voucher={voucher} />}
    </Section>
  );
}
