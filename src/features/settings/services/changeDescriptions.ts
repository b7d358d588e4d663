import type { IconName } from '../../../components';
import {
  getDisplayNumber,
  joinDetails,
  type CollectionRecord,
  type RecordCollection,
  type Voucher,
} from '../../../domain';
import { i18n } from '../../../i18n';
import type { Change, RejectedChange } from '../../../sync/types';
import type { Tone } from '../../../theme';
import { describeStockEntry } from '../../vouchers/services/stockEntryText';
import { getTypeLabel, VOUCHER_APPEARANCES } from '../../vouchers/services/voucherAppearance';

export interface ChangeDescription {
  title: string;
  detail: string;
  icon: { name: IconName; tone?: Tone };
}

const RECORD_ICONS: Record<RecordCollection, IconName> = {
  items: 'cube-outline',
  itemCosts: 'pricetag-outline',
  parties: 'person-outline',
  accounts: 'wallet-outline',
  estimates: 'document-text-outline',
};

/** An item and its cost are one record to the user, so a cost counts only in a change without other records. */
export function getMainRecords(records: CollectionRecord[]): CollectionRecord[] {
  const namedRecords = records.filter(({ collection }) => collection !== 'itemCosts');
  return namedRecords.length > 0 ? namedRecords : records;
}

function getRecordName({ collection, record }: CollectionRecord): string {
  if (collection === 'itemCosts') return '';
  return collection === 'estimates' ? record.number : record.name;
}

export function describeVoucher(voucher: Voucher): ChangeDescription {
  const isWalkInSale = voucher.type === 'sale' && voucher.party === null;
  return {
    title: joinDetails(getTypeLabel(voucher), isWalkInSale ? i18n.t('common.walkIn') : voucher.party?.name),
    detail: getDisplayNumber(voucher),
    icon: VOUCHER_APPEARANCES[voucher.type],
  };
}

function getOpeningSubject({ party, lines, note }: Voucher): string {
  const stockItems = { stockItemName: lines[0]?.description ?? '', stockItemCount: lines.length };
  return party?.name ?? describeStockEntry(i18n.t, { ...stockItems, note });
}

function describeRecords({ records, vouchers }: Extract<Change, { kind: 'records' }>): ChangeDescription {
  const [first, ...others] = getMainRecords(records);
  // The server accepted the records, and refused only their opening vouchers.
  if (!first) {
    const names = vouchers.map(getOpeningSubject);
    const isStock = vouchers.some(({ lines }) => lines.length > 0);
    const title = i18n.t(isStock ? 'items.openingStock' : 'common.voucherTypes.opening');
    return { title, detail: joinDetails(...names), icon: VOUCHER_APPEARANCES.opening };
  }

  const kind = i18n.t(`settings.changes.kinds.${first.collection}`);
  const name = joinDetails(kind, getRecordName(first));
  return {
    title: others.length > 0 ? i18n.t('settings.changes.andMore', { name, count: others.length }) : name,
    detail: '',
    icon: { name: RECORD_ICONS[first.collection] },
  };
}

export function describeChange(change: Change): ChangeDescription {
  switch (change.kind) {
    case 'voucher':
      return describeVoucher(change.voucher);
    case 'records':
      return describeRecords(change);
    case 'profile':
      return { title: i18n.t('settings.profile.title'), detail: '', icon: { name: 'storefront-outline' } };
    case 'attachment': {
      const kind = change.upload.voucherId === null ? 'logo' : 'proof';
      return { title: i18n.t(`settings.changes.kinds.${kind}`), detail: '', icon: { name: 'image-outline' } };
    }
    case 'attachmentRemoval':
      return {
        title: i18n.t('settings.changes.kinds.proofRemoval'),
        detail: '',
        icon: { name: 'trash-outline' },
      };
  }
}

type Refusal = Pick<RejectedChange, 'change' | 'reason'>;

/** True when an import's opening stock was refused whole, though only some of its items may conflict. */
export function isRefusedStockImport({ change, reason }: Refusal): boolean {
  return (
    reason === 'openingChanged' &&
    change.kind === 'records' &&
    change.vouchers.some((voucher) => voucher.lines.length > 1)
  );
}

export function describeRefusal(refusal: Refusal): string {
  return isRefusedStockImport(refusal)
    ? i18n.t('settings.changes.stockImportRefused')
    : i18n.t(`voucherErrors.${refusal.reason}`);
}
