import { formatRupees } from '../../../../domain';
import { i18n } from '../../../../i18n';
import type { PrintableDocument } from '../model/types';

/** Many phones drop the attachment of an SMS, so the text alone carries the number and the amounts. */
export function createShareMessage(document: PrintableDocument): string {
  const { title, number, business, totalPaise, balancePaise, upi } = document;
  return [
    i18n.t('documents.share.message', {
      title: i18n.t(`documents.share.titles.${title}`),
      number,
      business: business.name,
      total: formatRupees(totalPaise),
    }),
    document.isCancelled && i18n.t('documents.share.cancelled'),
    document.isProvisional && i18n.t('documents.share.provisional'),
    balancePaise && i18n.t('documents.share.balance', { amount: formatRupees(balancePaise) }),
    upi && i18n.t('documents.share.upi', { upiId: upi.id }),
  ]
    .filter(Boolean)
    .join(' ');
}
