import { getAccount, getRecord, getVoucherDetail } from '../../../../database';
import type { Database } from '../../../../database/types';
import type { BusinessProfile } from '../../../../domain';
import { createEstimateDocument } from './estimateDocument';
import type { DocumentSource, PrintableDocument } from './types';
import { createVoucherDocument, isPrintableVoucher } from './voucherDocument';

/** Returns null when `source` is missing, is hidden from this role, or has no printable form. */
export function getDocument(
  database: Database,
  source: DocumentSource,
  business: BusinessProfile,
): PrintableDocument | null {
  if ('estimateId' in source) {
    const estimate = getRecord(database, 'estimates', source.estimateId);
    return estimate && createEstimateDocument(estimate, business);
  }

  const detail = getVoucherDetail(database, source.voucherId);
  if (!detail || detail.summary.isRedacted || !isPrintableVoucher(detail.voucher)) return null;
  const { accountId } = detail.voucher;
  const accountName = accountId === null ? undefined : getAccount(database, accountId)?.account.name;
  return createVoucherDocument({ ...detail, accountName }, business);
}
