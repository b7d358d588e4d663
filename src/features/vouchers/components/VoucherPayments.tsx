import { AmountText, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { isBill, isNote, joinDetails, type Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { METHOD_APPEARANCES } from '../services/voucherAppearance';

/** The money and deductions that are part of the voucher itself. */
export function VoucherPayments({ voucher }: { voucher: Voucher }) {
  const { t } = useTranslation();
  const { payments, deductions } = voucher;
  if (payments.length + deductions.length === 0) return null;
  const moneyTitle = isBill(voucher) ? 'paidOnBill' : 'payments';
  return (
    <Section title={t(`vouchers.detail.${isNote(voucher) ? 'refund' : moneyTitle}`)}>
      <RowGroup>
        {payments.map((payment, index) => (
          <ListRow
            key={index}
            title={t(`common.methods.${payment.method}`)}
            subtitle={joinDetails(
              payment.chequeNo,
              payment.chequeDate && formatLocalizedDate(payment.chequeDate),
              payment.reference,
            )}
            leading={<IconTile name={METHOD_APPEARANCES[payment.method].name} tone="success" />}
            trailing={<AmountText paise={payment.amountPaise} />}
          />
        ))}
        {deductions.map((deduction) => (
          <ListRow
            key={deduction.accountId}
            title={t(`vouchers.accounts.names.${deduction.accountId}`)}
            leading={<IconTile name="pricetag-outline" tone="warning" />}
            trailing={<AmountText paise={deduction.amountPaise} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
