import { LIMITS } from '../limits';
import { PARTY_TYPES, REGISTRATIONS, UNITS, ZERO_RATE_KINDS } from '../records';
import {
  allowNull,
  createArrayGuard,
  createEnumGuard,
  createIntegerGuard,
  createObjectGuard,
  createPatternGuard,
  isAmount,
  isBoolean,
  isCodeText,
  isDate,
  isId,
  isNameText,
  isNoteText,
  isNull,
  isRequiredName,
  isTimestamp,
  type Shape,
} from '../shape';
import { FULL_PERCENT_BPS, GST_RATES_BPS, type TaxAmounts, type Totals } from '../tax';
import {
  DEDUCTION_ACCOUNT_IDS,
  PAYMENT_METHODS,
  VOUCHER_SCHEMA_VERSION,
  VOUCHER_TYPES,
  type Allocation,
  type Bill,
  type BusinessSnapshot,
  type Deduction,
  type PartySnapshot,
  type Payment,
  type Posting,
  type StockMove,
  type Voucher,
  type VoucherLine,
} from './types';

/** One for each line, two for each payment, and those of the party, the taxes and the round-off. */
const MAX_POSTINGS = LIMITS.maxVoucherLines + 2 * LIMITS.maxPayments + 5;

const isStateCodeText = createPatternGuard(/^\d{2}$/);
const isGstinText = createPatternGuard(/^(?:[0-9A-Z]{15})?$/);
const isSignedQty = createIntegerGuard(-LIMITS.maxQtyMilli, LIMITS.maxQtyMilli);

export const BUSINESS_SNAPSHOT_SHAPE: Shape<BusinessSnapshot> = {
  name: isRequiredName,
  registration: createEnumGuard(REGISTRATIONS),
  gstin: isGstinText,
  stateCode: isStateCodeText,
  address: isNoteText,
  phone: isCodeText,
};

export const PARTY_SNAPSHOT_SHAPE: Shape<PartySnapshot> = {
  id: isId,
  type: createEnumGuard(PARTY_TYPES),
  name: isRequiredName,
  phone: isCodeText,
  gstin: isGstinText,
  stateCode: createPatternGuard(/^(?:\d{2})?$/),
  address: isNoteText,
};

/** The fields that a line copies from its item. */
export const ITEM_SNAPSHOT_SHAPE = {
  hsn: isCodeText,
  unit: createEnumGuard(UNITS),
  unitLabel: isNameText,
  zeroRateKind: createEnumGuard(ZERO_RATE_KINDS),
  tracksStock: isBoolean,
  gstRateBps: createEnumGuard(GST_RATES_BPS),
};

const TAX_AMOUNTS_SHAPE: Shape<TaxAmounts> = {
  taxablePaise: isAmount,
  cgstPaise: isAmount,
  sgstPaise: isAmount,
  igstPaise: isAmount,
};

const isLine = createObjectGuard<VoucherLine>({
  ...ITEM_SNAPSHOT_SHAPE,
  ...TAX_AMOUNTS_SHAPE,
  itemId: allowNull(isId),
  description: isNameText,
  note: isNoteText,
  accountId: allowNull(isId),
  originalLineIndex: allowNull(createIntegerGuard(0, LIMITS.maxVoucherLines - 1)),
  qtyMilli: isSignedQty,
  ratePaise: isAmount,
  discountBps: createIntegerGuard(0, FULL_PERCENT_BPS),
  isTaxInclusive: isBoolean,
  isCharge: isBoolean,
  amountPaise: isAmount,
});

const isTotals = createObjectGuard<Totals>({
  ...TAX_AMOUNTS_SHAPE,
  roundOffPaise: createIntegerGuard(-LIMITS.maxAmountPaise, LIMITS.maxAmountPaise),
  totalPaise: isAmount,
});

const isPayment = createObjectGuard<Payment>({
  method: createEnumGuard(PAYMENT_METHODS),
  amountPaise: isAmount,
  chequeNo: isNameText,
  chequeDate: allowNull(isDate),
  reference: isNameText,
});

const isDeduction = createObjectGuard<Deduction>({
  accountId: createEnumGuard(DEDUCTION_ACCOUNT_IDS),
  amountPaise: isAmount,
});

const isAllocation = createObjectGuard<Allocation>({ voucherId: isId, amountPaise: isAmount });

const hasPostingFields = createObjectGuard<Posting>({
  accountId: isId,
  partyType: allowNull(PARTY_SNAPSHOT_SHAPE.type),
  debitPaise: isAmount,
  creditPaise: isAmount,
});

function isPosting(value: unknown): value is Posting {
  return hasPostingFields(value) && (value.debitPaise === 0) !== (value.creditPaise === 0);
}

const isStockMove = createObjectGuard<StockMove>({
  itemId: isId,
  qtyMilli: isSignedQty,
  costMicro: allowNull(createIntegerGuard(0, Number.MAX_SAFE_INTEGER)),
});

export const BILL_SHAPE: Shape<Bill> = {
  business: createObjectGuard(BUSINESS_SNAPSHOT_SHAPE),
  party: allowNull(createObjectGuard(PARTY_SNAPSHOT_SHAPE)),
  isGst: isBoolean,
  placeOfSupply: isStateCodeText,
  isInterState: isBoolean,
  lines: createArrayGuard(isLine, LIMITS.maxVoucherLines),
  billDiscountPaise: isAmount,
  totals: isTotals,
};

/**
 * Checks the fields, types and ranges of a voucher that the server has not numbered. Outboxes outlive
 * app updates, so a new `schemaVersion` must add a shape here and keep the earlier ones.
 */
export const isPendingVoucher = createObjectGuard<Voucher>({
  ...BILL_SHAPE,
  schemaVersion: createEnumGuard([VOUCHER_SCHEMA_VERSION]),
  id: isId,
  type: createEnumGuard(VOUCHER_TYPES),
  date: isDate,
  dueDate: allowNull(isDate),
  createdAt: isTimestamp,
  createdBy: isId,
  createdByName: isNameText,
  note: isNoteText,
  payments: createArrayGuard(isPayment, LIMITS.maxPayments),
  deductions: createArrayGuard(isDeduction, LIMITS.maxPayments),
  allocations: createArrayGuard(isAllocation, LIMITS.maxVoucherLines),
  accountId: allowNull(isId),
  originalVoucherId: allowNull(isId),
  originalNumber: isCodeText,
  originalDate: allowNull(isDate),
  keepsPaymentsAsAdvance: isBoolean,
  convertedFromEstimateId: allowNull(isId),
  deliveryAddress: isNoteText,
  supplierBillNumber: isNameText,
  supplierBillDate: allowNull(isDate),
  claimsInputCredit: isBoolean,
  postings: createArrayGuard(isPosting, MAX_POSTINGS),
  stockMoves: createArrayGuard(isStockMove, LIMITS.maxVoucherLines),
  provisionalNumber: isCodeText,
  number: isNull,
  sequence: isNull,
  postedAt: isNull,
});
