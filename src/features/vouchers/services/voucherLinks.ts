import type { Href } from 'expo-router';

import type { VoucherDraft } from '../../../domain';
import { routes } from '../../routes';

/** The editor that starts from the lines and payments of the cancelled `bill`. */
export function getCopyRoute(bill: VoucherDraft): Href {
  const parameters = { copyFromId: bill.id };
  return bill.type === 'sale' ? routes.newBill(parameters) : routes.newPurchase(parameters);
}

/** The form that records money against `bill`. */
export function getSettlementRoute(bill: VoucherDraft): Href {
  const parameters = { partyId: bill.party?.id, billId: bill.id };
  return bill.type === 'sale' ? routes.newReceipt(parameters) : routes.newPayment(parameters);
}
