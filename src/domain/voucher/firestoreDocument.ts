import type { Payment, Posting, StockMove, Voucher, VoucherLine } from './types';

// Writing and pulling a Firestore document cost time for each field, and three in ten fields of a bill
// are unused. A document omits a field that has its default. The defaults below are the stored format:
// never change one.

const VOUCHER_DEFAULTS = {
  isInterState: false,
  billDiscountPaise: 0,
  dueDate: null,
  note: '',
  accountId: null,
  originalVoucherId: null,
  originalNumber: '',
  originalDate: null,
  keepsPaymentsAsAdvance: false,
  convertedFromEstimateId: null,
  deliveryAddress: '',
  supplierBillNumber: '',
  supplierBillDate: null,
  claimsInputCredit: false,
} satisfies Partial<Voucher>;

const LINE_DEFAULTS = {
  note: '',
  unitLabel: '',
  zeroRateKind: 'nil',
  accountId: null,
  originalLineIndex: null,
  discountBps: 0,
  isTaxInclusive: false,
  isCharge: false,
  igstPaise: 0,
} satisfies Partial<VoucherLine>;

const PAYMENT_DEFAULTS = { chequeNo: '', chequeDate: null, reference: '' } satisfies Partial<Payment>;
const POSTING_DEFAULTS = { partyType: null } satisfies Partial<Posting>;
const STOCK_MOVE_DEFAULTS = { costMicro: null } satisfies Partial<StockMove>;

type Fields = Record<string, unknown>;

function omitDefaults(value: object, defaults: Fields): Fields {
  const fields: Fields = {};
  for (const [name, fieldValue] of Object.entries(value)) {
    if (fieldValue !== defaults[name]) fields[name] = fieldValue;
  }
  return fields;
}

export function toFirestoreDocument(voucher: Voucher): Fields {
  return {
    ...omitDefaults(voucher, VOUCHER_DEFAULTS),
    lines: voucher.lines.map((line) => omitDefaults(line, LINE_DEFAULTS)),
    payments: voucher.payments.map((payment) => omitDefaults(payment, PAYMENT_DEFAULTS)),
    postings: voucher.postings.map((posting) => omitDefaults(posting, POSTING_DEFAULTS)),
    stockMoves: voucher.stockMoves.map((move) => omitDefaults(move, STOCK_MOVE_DEFAULTS)),
  };
}

/** A staff copy is only ever pulled whole and by `sequence`, so the rest of it is one field. */
export function toStaffDocument(staffCopy: Voucher): Fields {
  return { sequence: staffCopy.sequence, json: JSON.stringify(toFirestoreDocument(staffCopy)) };
}

/** `document` is from `vouchers` or `staffVouchers`, with or without its default fields. */
export function fromFirestoreDocument<Stored extends Voucher>(document: Fields): Stored {
  const stored: Stored = typeof document.json === 'string' ? JSON.parse(document.json) : document;
  return {
    ...VOUCHER_DEFAULTS,
    ...stored,
    lines: stored.lines.map((line) => ({ ...LINE_DEFAULTS, ...line })),
    payments: stored.payments.map((payment) => ({ ...PAYMENT_DEFAULTS, ...payment })),
    postings: stored.postings.map((posting) => ({ ...POSTING_DEFAULTS, ...posting })),
    stockMoves: stored.stockMoves.map((move) => ({ ...STOCK_MOVE_DEFAULTS, ...move })),
  };
}
