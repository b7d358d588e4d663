import fc from 'fast-check';

import {
  addDays,
  createAdjustment,
  createBounce,
  createItemLine,
  createJournal,
  createLine,
  createMoneyVoucher,
  createOpeningBalance,
  createOpeningStock,
  createPayment,
  createPostings,
  createPurchase,
  createReturnNote,
  createReversal,
  createSale,
  createTransfer,
  getDefaultPlaceOfSupply,
  getReturnableQtys,
  isBill,
  isBounce,
  isNote,
  listUnbouncedCheques,
  PAYMENT_METHODS,
  priceReturn,
  type PostedVoucher,
  type VoucherContext,
  type VoucherDraft,
} from '../../src/domain';
import { buildItem, buildParty } from './builders';
/** The last day of `HISTORY_RANGE`, counted from its first. */
const LAST_DAY_INDEX = 89;

export const ITEMS = [
  buildItem({ id: 'bulb', name: 'LED bulb', reorderLevelMilli: 5000 }),
  buildItem({ id: 'rice', name: 'Rice', unit: 'kg', unitLabel: 'kg', hsn: '1006', gstRateBps: 500 }),
  buildItem({ id: 'milk', name: 'Milk', hsn: '0401', gstRateBps: 0, reorderLevelMilli: 0 }),
  buildItem({ id: 'repair', name: 'Repair', hsn: '9987', tracksStock: false, isSaleTaxInclusive: true }),
];
const CUSTOMERS = [
  buildParty({ id: 'bakery', name: 'Corner Bakery' }),
  buildParty({ id: 'hotel', name: 'Station Hotel', gstin: '29AAGCB7383J1Z4', stateCode: '29' }),
];
const SUPPLIERS = [
  buildParty({ id: 'wholesaler', name: 'City Wholesale', type: 'supplier', gstin: '27AAACR5055K1Z7' }),
  buildParty({ id: 'farm', name: 'Hill Farm', type: 'supplier', stateCode: '24' }),
];
export const PARTIES = [...CUSTOMERS, ...SUPPLIERS];

const indexArbitrary = fc.nat({ max: 999 });

/** The random choices for one voucher. Each factory reads those that it needs. */
export const stepArbitrary = fc.record({
  kind: fc.constantFrom(
    ...['sale', 'sale', 'sale', 'purchase', 'purchase', 'receipt', 'receipt', 'payment', 'note', 'note'],
    ...[
      'bounce',
      'reversal',
      'reversal',
      'journal',
      'transfer',
      'adjustment',
      'openingStock',
      'openingBalance',
    ],
  ),
  dayIndex: fc.nat({ max: LAST_DAY_INDEX }),
  partyIndex: indexArbitrary,
  targetIndex: indexArbitrary,
  method: fc.constantFrom(...PAYMENT_METHODS, 'cheque', 'cheque'),
  amountPaise: fc.integer({ min: 100, max: 300_000 }),
  paidPercent: fc.constantFrom(0, 0, 40, 100),
  isGst: fc.constantFrom(true, true, true, false),
  usesVariant: fc.boolean(),
  lines: fc.array(
    fc.record({
      index: indexArbitrary,
      qtyMilli: fc.oneof(fc.constantFrom(1000, 2000, 10_000), fc.integer({ min: 1, max: 12_000 })),
      ratePaise: fc.integer({ min: 0, max: 40_000 }),
      discountBps: fc.constantFrom(0, 0, 750),
    }),
    { minLength: 1, maxLength: 3 },
  ),
});

const getAtWrappedIndex = (values, index) => values[index % values.length];
const getDependents = (earlier, original) =>
  earlier.filter((other) => other.originalVoucherId === original.id);
const isCancelled = (earlier, voucher) =>
  getDependents(earlier, voucher).some(({ type }) => type === 'reversal');
const getActive = (earlier, candidates) => candidates.filter((voucher) => !isCancelled(earlier, voucher));
const getActiveNotes = (earlier, bill) => getActive(earlier, getDependents(earlier, bill).filter(isNote));
const getActiveBounces = (earlier, voucher) =>
  getActive(earlier, getDependents(earlier, voucher).filter(isBounce));

function createPayments(step, party, totalPaise) {
  const paidPaise = party ? Math.floor((totalPaise * step.paidPercent) / 100) : totalPaise;
  return paidPaise > 0 ? [createPayment(step.method, paidPaise)] : [];
}

function createBill(context, step, createVoucher, candidates) {
  const party = getAtWrappedIndex(candidates, step.partyIndex);
  const lines = step.lines.map(({ index, ...price }) =>
    createItemLine(getAtWrappedIndex(ITEMS, index), price),
  );
  const freight = createLine({
    description: 'Freight',
    hsn: '9965',
    ratePaise: 5000,
    gstRateBps: 1800,
    isCharge: true,
  });
  const input = {
    party,
    isGst: step.isGst,
    lines: step.targetIndex % 5 === 4 ? [...lines, freight] : lines,
    billDiscountPaise: 0,
    placeOfSupply: getDefaultPlaceOfSupply(context.business, party),
    claimsInputCredit: step.usesVariant,
    dueDate: party && step.usesVariant ? addDays(context.date, 15) : null,
    payments: [],
  };
  const { totalPaise } = createVoucher(context, input).totals;
  return createVoucher(context, { ...input, payments: createPayments(step, party, totalPaise) });
}

function createSettlement(context, step, earlier, type) {
  const isReceipt = type === 'receipt';
  const payments = [createPayment(step.method, step.amountPaise)];
  // The last two choices are a refund to the other type of party, and no party.
  const candidates = isReceipt
    ? [...CUSTOMERS, ...CUSTOMERS, SUPPLIERS[0]]
    : [...SUPPLIERS, ...SUPPLIERS, CUSTOMERS[0]];
  const party = getAtWrappedIndex([...candidates, null], step.partyIndex);
  if (!party)
    return createMoneyVoucher(context, type, { accountId: isReceipt ? 'otherIncome' : 'rent', payments });

  const bills = earlier.filter((voucher) => isBill(voucher) && voucher.party?.id === party.id);
  const amountPaise = Math.floor(step.amountPaise / step.lines.length);
  const allocatedLines = bills.length > 0 && step.paidPercent < 100 ? step.lines : [];
  const deduction = { accountId: isReceipt ? 'discountAllowed' : 'discountReceived', amountPaise: 50 };
  return createMoneyVoucher(context, type, {
    party,
    payments,
    deductions: step.usesVariant ? [deduction] : [],
    allocations: allocatedLines.map(({ index }) => ({
      voucherId: getAtWrappedIndex(bills, index).id,
      amountPaise,
    })),
  });
}

function createNote(context, step, earlier) {
  const original = getAtWrappedIndex(getActive(earlier, earlier.filter(isBill)), step.targetIndex);
  if (!original) return null;
  const earlierNotes = getActiveNotes(earlier, original);
  const returnedQtysMilli = getReturnableQtys(original, earlierNotes).map((qtyMilli, index) =>
    step.usesVariant ? qtyMilli : Math.min(qtyMilli, step.lines[index]?.qtyMilli ?? 0),
  );
  if (returnedQtysMilli.every((qtyMilli) => qtyMilli === 0)) return null;

  const input = { original, earlierNotes, returnedQtysMilli, note: '' };
  const date = context.date < original.date ? original.date : context.date;
  const payments = createPayments(step, original.party, priceReturn(input, date).totals.totalPaise);
  return createReturnNote({ ...context, date }, { ...input, payments });
}

function createChequeBounce(context, step, earlier) {
  const listCheques = (voucher) => listUnbouncedCheques(voucher, getActiveBounces(earlier, voucher));
  const canBounce = (voucher) => voucher.party && listCheques(voucher).length > 0;
  const original = getAtWrappedIndex(getActive(earlier, earlier.filter(canBounce)), step.targetIndex);
  if (!original) return null;
  const date = context.date < original.date ? original.date : context.date;
  return createBounce({ ...context, date }, original, {
    cheque: listCheques(original)[0],
    party: null,
    note: '',
  });
}

function createCancellation(context, step, earlier) {
  const canCancel = (voucher) =>
    voucher.type !== 'reversal' && getActive(earlier, getDependents(earlier, voucher)).length === 0;
  const original = getAtWrappedIndex(getActive(earlier, earlier.filter(canCancel)), step.targetIndex);
  const options = { reason: 'Entered twice', keepsPaymentsAsAdvance: step.usesVariant };
  return original ? createReversal(context, original, options) : null;
}

function createStockEntries(step, sign) {
  const stockedItems = ITEMS.filter((item) => item.tracksStock);
  return step.lines.map(({ index, qtyMilli, ratePaise }) => ({
    item: getAtWrappedIndex(stockedItems, index),
    qtyMilli: sign * qtyMilli,
    ratePaise: sign > 0 ? ratePaise : 0,
  }));
}

const DRAFT_FACTORIES = {
  sale: (context, step) => createBill(context, step, createSale, [...CUSTOMERS, CUSTOMERS[0], null]),
  purchase: (context, step) => createBill(context, step, createPurchase, [...SUPPLIERS, SUPPLIERS[0], null]),
  receipt: (context, step, earlier) => createSettlement(context, step, earlier, 'receipt'),
  payment: (context, step, earlier) => createSettlement(context, step, earlier, 'payment'),
  note: createNote,
  bounce: createChequeBounce,
  reversal: createCancellation,
  journal: (context, { partyIndex, targetIndex, amountPaise }) => {
    const targets = [...PARTIES, { id: 'otherExpenses' }];
    const postings = [
      ...createPostings(getAtWrappedIndex(targets, partyIndex), amountPaise),
      ...createPostings(getAtWrappedIndex(targets, targetIndex), -amountPaise),
    ];
    return createJournal(context, { postings, note: 'Correction' });
  },
  transfer: (context, { amountPaise }) =>
    createTransfer(context, {
      fromAccountId: 'cash',
      toAccountId: 'bank',
      amountPaise,
      feePaise: 50,
      note: '',
    }),
  adjustment: (context, step) =>
    createAdjustment(context, createStockEntries(step, step.usesVariant ? 1 : -1), 'Count'),
  openingStock: (context, step) => createOpeningStock(context, createStockEntries(step, 1)),
  openingBalance: (context, { partyIndex, amountPaise, usesVariant }) =>
    createOpeningBalance(
      context,
      { party: getAtWrappedIndex(PARTIES, partyIndex) },
      usesVariant ? -amountPaise : amountPaise,
    ),
};

/** Returns the voucher that `step` describes, or null when `earlier` has no voucher that it could name. */
export function createStepDraft(
  context: VoucherContext,
  step,
  earlier: PostedVoucher[],
): VoucherDraft | null {
  return DRAFT_FACTORIES[step.kind](context, step, earlier);
}
