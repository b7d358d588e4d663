import {
  createItemLine,
  createLine,
  createMoneyVoucher,
  createOpeningStock,
  createPayment,
  createPurchase,
  createReturnNote,
  createReversal,
} from '../../src/domain';
import { buildContext, buildSale } from './builders';

// Drafts from whole rupees and units, by default without tax. `date` defaults to that of `buildContext`.

const buildDatedContext = (date) => buildContext(date ? { date } : {});
const buildLine = (item, qty, rupees) =>
  createItemLine(item, { qtyMilli: qty * 1000, ratePaise: rupees * 100, gstRateBps: 0 });

export function buildBill(party, rupees, { date, ...fields } = {}) {
  const lines = [createLine({ description: 'Goods', ratePaise: rupees * 100 })];
  return buildSale({ party, lines, ...fields }, buildDatedContext(date));
}

export function buildItemSale(item, qty, { date, rupees = 100, ...fields } = {}) {
  return buildSale({ lines: [buildLine(item, qty, rupees)], ...fields }, buildDatedContext(date));
}

export function buildItemPurchase(item, qty, rupees, { date, party = null, ...fields } = {}) {
  return createPurchase(buildDatedContext(date), {
    party,
    isGst: false,
    lines: [buildLine(item, qty, rupees)],
    billDiscountPaise: 0,
    claimsInputCredit: false,
    payments: party ? [] : [createPayment('cash', qty * rupees * 100)],
    ...fields,
  });
}

export function buildOpeningStock(item, qty, rupees, { date } = {}) {
  return createOpeningStock(buildDatedContext(date), [
    { item, qtyMilli: qty * 1000, ratePaise: rupees * 100 },
  ]);
}

export function buildReceipt(party, rupees, { date, ...fields } = {}) {
  const payments = [createPayment('cash', rupees * 100)];
  return createMoneyVoucher(buildDatedContext(date), 'receipt', { party, payments, ...fields });
}

export function buildBounce(original) {
  const { party, payments, id: originalVoucherId } = original;
  return createMoneyVoucher(buildContext(), 'payment', { party, payments, originalVoucherId });
}

/** Returns `qty` of the first line of `original`, without a refund. */
export function buildReturn(original, qty, earlierNotes = []) {
  const input = { original, earlierNotes, returnedQtysMilli: [qty * 1000], payments: [], note: '' };
  return createReturnNote(buildContext(), input);
}

export function buildReversal(original, { keepsPaymentsAsAdvance = false } = {}) {
  return createReversal(buildContext(), original, { reason: 'Entered twice', keepsPaymentsAsAdvance });
}

/** A line of one unit at `ratePaise` plus 18%, with an HSN. */
export function buildTaxedLine(ratePaise, fields = {}) {
  return createLine({ description: 'Goods', hsn: '8539', gstRateBps: 1800, ratePaise, ...fields });
}
