import type { Href } from 'expo-router';

import { getRecord } from '../../../database';
import type { Database } from '../../../database/types';
import {
  canCreateVoucher,
  hasPermission,
  isBill,
  type CollectionRecord,
  type Role,
  type Voucher,
} from '../../../domain';
import type { Change, RefusalReason, RejectedChange } from '../../../sync/types';
import { routes } from '../../routes';
import { getCopyRoute } from '../../vouchers/services/voucherLinks';
import { getMainRecords, isRefusedStockImport } from './changeDescriptions';

export interface Correction {
  /** 'enterAgain' and 'importAgain' save a separate change and leave the refused one. The other kinds replace it. */
  kind: 'correctBill' | 'saveAsNew' | 'enterAgain' | 'importAgain';
  href: Href;
}

/** The same change is refused for these reasons however often it is sent. */
const PERMANENT_REASONS: RefusalReason[] = [
  'alreadyConverted',
  'originalCancelled',
  'alreadyBounced',
  'openingChanged',
  'discardedByOwner',
  'notImage',
  'fileTooLarge',
];

export const canRetry = (reason: RefusalReason) => !PERMANENT_REASONS.includes(reason);

/** True when the decision on the voucher is the owner's, so its creator must not enter it again. */
export const isOwnerDecision = (reason: RefusalReason) =>
  reason === 'awaitingOwner' || reason === 'discardedByOwner';

function getVoucherEditor(voucher: Voucher): Href | null {
  const { originalVoucherId } = voucher;
  const partyId = voucher.party?.id;
  // A return, a cancellation and a bounced cheque all start from the voucher that they name.
  if (originalVoucherId !== null && voucher.type !== 'opening') return routes.voucher(originalVoucherId);
  switch (voucher.type) {
    case 'receipt':
      return routes.newReceipt({ partyId });
    case 'payment':
      return routes.newPayment({ partyId });
    case 'journal':
      return routes.newJournal;
    case 'adjustment':
      return routes.adjustStock({ itemId: voucher.stockMoves[0]?.itemId });
    default:
      return null;
  }
}

/** A refused new record is not in the database, so its editor opens blank, or with its name. */
function getRecordEditor(database: Database, role: Role, entry: CollectionRecord): Href | null {
  const { collection, record } = entry;
  const isCounterRecord =
    collection === 'estimates' || (collection === 'parties' && record.type === 'customer');
  if (!hasPermission(role, isCounterRecord ? 'sell' : 'manage')) return null;

  const { id } = record;
  const isStored = getRecord(database, collection, id) !== null;
  switch (collection) {
    case 'items':
      return routes.editItem(isStored ? { id } : { name: record.name, barcode: record.barcode });
    case 'itemCosts':
      return routes.editItem({ id });
    case 'parties':
      return routes.editParty(isStored ? { id } : { type: record.type, name: record.name });
    case 'estimates':
      return routes.editEstimate(isStored ? { id } : { partyId: record.party?.id });
    case 'accounts':
      return routes.accounts;
  }
}

function getEditor(database: Database, role: Role, change: Change): Href | null {
  switch (change.kind) {
    case 'voucher':
      return getVoucherEditor(change.voucher);
    case 'records': {
      const [record, ...others] = getMainRecords(change.records);
      return record && others.length === 0 ? getRecordEditor(database, role, record) : null;
    }
    case 'profile':
      return hasPermission(role, 'manage') ? routes.businessProfile : null;
    case 'attachment': {
      const { voucherId } = change.upload;
      if (!hasPermission(role, voucherId === null ? 'manage' : 'sell')) return null;
      return voucherId === null ? routes.businessProfile : routes.voucher(voucherId);
    }
    case 'attachmentRemoval':
      return null;
  }
}

/** Returns the screen on which `role` can correct a refused change, or null when there is none. */
export function getCorrection(
  database: Database,
  role: Role,
  { change, reason }: Pick<RejectedChange, 'change' | 'reason'>,
): Correction | null {
  if (isOwnerDecision(reason) || reason === 'voucherMissing' || reason === 'tooManyAttachments') return null;
  if (change.kind === 'voucher' && !canCreateVoucher(role, change.voucher)) return null;
  if (change.kind === 'voucher' && isBill(change.voucher)) {
    return {
      kind: reason === 'alreadyConverted' ? 'saveAsNew' : 'correctBill',
      href: getCopyRoute(change.voucher),
    };
  }
  if (isRefusedStockImport({ change, reason }) && hasPermission(role, 'manage')) {
    return { kind: 'importAgain', href: routes.importFile({ kind: 'items' }) };
  }
  const isSettled = reason === 'originalCancelled' || reason === 'alreadyBounced';
  const href = isSettled ? null : getEditor(database, role, change);
  return href === null ? null : { kind: 'enterAgain', href };
}
