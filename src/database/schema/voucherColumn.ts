import { customType } from 'drizzle-orm/sqlite-core';

import type {
  BusinessSnapshot,
  PartySnapshot,
  Payment,
  Posting,
  StockMove,
  Totals,
  Voucher,
  VoucherLine,
} from '../../domain';

// Field names are two thirds of a voucher's JSON, so objects are stored as arrays of their values.
// The order of the fields below is the stored format: add a new field at the end of its list.

interface Codec {
  encode(value: unknown): unknown;
  decode(storedValue: unknown): unknown;
}

/** A field whose codec is null is stored unchanged. A null object stays null. */
function createObjectCodec<Value>(fieldCodecs: Record<keyof Value, Codec | null>): Codec {
  const fields = Object.entries<Codec | null>(fieldCodecs).map(([name, codec]) => ({ name, codec }));
  return {
    encode: (object: Record<string, unknown> | null) =>
      object && fields.map(({ name, codec }) => (codec ? codec.encode(object[name]) : object[name])),
    decode(values: unknown[] | null) {
      if (values === null) return null;
      const object: Record<string, unknown> = {};
      fields.forEach(({ name, codec }, index) => {
        object[name] = codec ? codec.decode(values[index]) : values[index];
      });
      return object;
    },
  };
}

function createListCodec<Value>(fieldCodecs: Record<keyof Value, Codec | null>): Codec {
  const { encode, decode } = createObjectCodec(fieldCodecs);
  return {
    encode: (list: unknown[]) => list.map(encode),
    decode: (storedList: unknown[]) => storedList.map(decode),
  };
}

const CONTACT_FIELDS = { name: null, phone: null, gstin: null, stateCode: null, address: null };
const TAX_FIELDS = { taxablePaise: null, cgstPaise: null, sgstPaise: null, igstPaise: null };

const linesCodec = createListCodec<VoucherLine>({
  itemId: null,
  description: null,
  note: null,
  hsn: null,
  unit: null,
  unitLabel: null,
  zeroRateKind: null,
  tracksStock: null,
  accountId: null,
  originalLineIndex: null,
  qtyMilli: null,
  ratePaise: null,
  discountBps: null,
  gstRateBps: null,
  isTaxInclusive: null,
  isCharge: null,
  ...TAX_FIELDS,
  amountPaise: null,
});

const voucherCodec = createObjectCodec<Voucher>({
  schemaVersion: null,
  id: null,
  type: null,
  date: null,
  dueDate: null,
  provisionalNumber: null,
  number: null,
  sequence: null,
  postedAt: null,
  createdAt: null,
  createdBy: null,
  createdByName: null,
  business: createObjectCodec<BusinessSnapshot>({ ...CONTACT_FIELDS, registration: null }),
  party: createObjectCodec<PartySnapshot>({ ...CONTACT_FIELDS, id: null, type: null }),
  isGst: null,
  placeOfSupply: null,
  isInterState: null,
  lines: linesCodec,
  billDiscountPaise: null,
  totals: createObjectCodec<Totals>({ ...TAX_FIELDS, roundOffPaise: null, totalPaise: null }),
  note: null,
  payments: createListCodec<Payment>({
    method: null,
    amountPaise: null,
    chequeNo: null,
    chequeDate: null,
    reference: null,
  }),
  deductions: null,
  allocations: null,
  accountId: null,
  originalVoucherId: null,
  originalNumber: null,
  originalDate: null,
  keepsPaymentsAsAdvance: null,
  convertedFromEstimateId: null,
  supplierBillNumber: null,
  supplierBillDate: null,
  claimsInputCredit: null,
  postings: createListCodec<Posting>({
    accountId: null,
    partyType: null,
    debitPaise: null,
    creditPaise: null,
  }),
  stockMoves: createListCodec<StockMove>({ itemId: null, qtyMilli: null, costMicro: null }),
  deliveryAddress: null,
});

export const createVoucherColumn = customType<{ data: Voucher; driverData: string }>({
  dataType: () => 'text',
  toDriver: (voucher) => JSON.stringify(voucherCodec.encode(voucher)),
  fromDriver: (json) => voucherCodec.decode(JSON.parse(json)) as Voucher,
});
