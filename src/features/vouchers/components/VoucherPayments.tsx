import { AmountText, IconTile, ListRow, RowGroup, Section } from '../../../components';
import {
  getVoucherSummary,
  type Settlement,
  type VoucherDetail,
  type VoucherSummary,
} from '../../../database';
import type { Database } from '../../../database/types';
import { isBill, isBounce, isNote, joinDetails, type Voucher } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useQuery } from '../../session';
import { getVoucherTitle, METHOD_APPEARANCES } from '../services/voucherAppearance';
import { LineGroup } from './LineGroup';
import { VoucherListRow } from './VoucherRow';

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

function LinkSection({ title, links }: { title: string; links: Settlement[] }) {
  if (links.length === 0) return null;
  return (
    <Section title={title}>
      <LineGroup
        lines={links}
        renderLine={({ voucher, amountPaise }) => (
          <VoucherListRow
            key={voucher.id}
            voucher={voucher}
            title={getVoucherTitle(voucher)}
            detail={isBill(voucher) ? '' : voucher.number}
            trailing={amountPaise > 0 && <AmountText paise={amountPaise} />}
          />
        )}
      />
    </Section>
  );
}

function getSummaries(database: Database, ids: string[]): VoucherSummary[] {
  return ids.flatMap((id) => getVoucherSummary(database, id) ?? []);
}

const toLink = (voucher: VoucherSummary): Settlement => ({ voucher, amountPaise: voucher.totalPaise });

/** The other vouchers that settle, return or reverse this one, and the one that it names. */
export function LinkedVouchers({ detail }: { detail: VoucherDetail }) {
  const { t } = useTranslation();
  const notes = useQuery(
    getSummaries,
    detail.notes.map((note) => note.id),
  );
  const { type } = detail.voucher;
  const isSettlingVoucher =
    isNote({ type }) || ((type === 'receipt' || type === 'payment') && !isBounce(detail.voucher));
  return (
    <>
      <LinkSection
        title={t('vouchers.detail.original')}
        links={detail.original ? [toLink(detail.original)] : []}
      />
      <LinkSection
        title={t(isSettlingVoucher ? 'vouchers.detail.settles' : 'vouchers.detail.settledBy')}
        links={detail.settlements}
      />
      <LinkSection title={t('vouchers.detail.returns')} links={notes.map(toLink)} />
      <LinkSection title={t('vouchers.detail.bounces')} links={detail.bounces.map(toLink)} />
    </>
  );
}
