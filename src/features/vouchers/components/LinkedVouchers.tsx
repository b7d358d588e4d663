import { AmountText, Section } from '../../../components';
import {
  getVoucherSummary,
  type Settlement,
  type VoucherDetail,
  type VoucherSummary,
} from '../../../database';
import type { Database } from '../../../database/types';
import { isBill, isBounce, isNote } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useQuery } from '../../session';
import { getVoucherTitle } from '../services/voucherAppearance';
import { LineGroup } from './LineGroup';
import { VoucherListRow } from './VoucherRow';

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
