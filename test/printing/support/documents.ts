import { createLine, sumAmounts } from '../../../src/domain';
import { createVoucherDocument } from '../../../src/features/documents/services/model/voucherDocument';
import {
  buildBusiness,
  buildContext,
  buildPendingVoucher,
  buildPostedVoucher,
  buildSale,
} from '../../support/builders';

/** By default 2 pieces at ₹100 plus 18%. */
export function buildLine(fields = {}) {
  return createLine({
    description: 'LED bulb',
    qtyMilli: 2000,
    unitLabel: 'pcs',
    ratePaise: 10_000,
    gstRateBps: 1800,
    ...fields,
  });
}

/** The document of a sale. `saleFields` are those of `buildSale`. */
export function buildSaleDocument({
  business: businessFields = {},
  isCancelled = false,
  isProvisional = false,
  ...saleFields
} = {}) {
  const business = buildBusiness(businessFields);
  const draft = buildSale({ lines: [buildLine()], ...saleFields }, buildContext({ business }));
  const voucher = isProvisional ? buildPendingVoucher(draft) : buildPostedVoucher(draft, 1);
  const remainingPaise = draft.totals.totalPaise - sumAmounts(draft.payments);
  return createVoucherDocument({ voucher, summary: { isCancelled, remainingPaise } }, business);
}
