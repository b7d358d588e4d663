import { findPurchaseBySupplierBill } from '../../../database';
import type { Database } from '../../../database/types';
import { useTranslation } from '../../../i18n';
import { formatLocalizedDate } from '../../../i18n/formatting';
import { useQuery } from '../../session';

function findEarlierPurchase(database: Database, partyId: string | undefined, billNumber: string) {
  return partyId && billNumber ? findPurchaseBySupplierBill(database, partyId, billNumber) : null;
}

/** Returns a translated warning when the supplier's bill number was entered before. */
export function useRepeatedBillWarning(
  partyId: string | undefined,
  supplierBillNumber: string,
): string | null {
  const { t } = useTranslation();
  const purchase = useQuery(findEarlierPurchase, partyId, supplierBillNumber.trim());
  return (
    purchase &&
    t('billing.warnings.repeatedBill', { number: purchase.number, date: formatLocalizedDate(purchase.date) })
  );
}
