import type { CalendarDate } from '../dates';
import type { BusinessProfile, Party, PartyType, Unit, ZeroRateKind } from '../records';
import type { StockChange } from '../stock';
import type { LineAmounts, LinePrice, Totals } from '../tax';

export const VOUCHER_SCHEMA_VERSION = 1;

export const VOUCHER_TYPES = [
  'sale',
  'purchase',
  'receipt',
  'payment',
  'journal',
  'creditNote',
  'debitNote',
  'adjustment',
  'opening',
  'reversal',
] as const;
export type VoucherType = (typeof VOUCHER_TYPES)[number];

export const PAYMENT_METHODS = ['cash', 'upi', 'card', 'netbanking', 'cheque'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const DEDUCTION_ACCOUNT_IDS = ['discountAllowed', 'tdsReceivable', 'discountReceived'] as const;

export const BUSINESS_SNAPSHOT_FIELDS = [
  'name',
  'registration',
  'gstin',
  'stateCode',
  'address',
  'phone',
] as const;
export type BusinessSnapshot = Pick<BusinessProfile, (typeof BUSINESS_SNAPSHOT_FIELDS)[number]>;

export const PARTY_SNAPSHOT_FIELDS = [
  'id',
  'type',
  'name',
  'phone',
  'gstin',
  'stateCode',
  'address',
] as const;
export type PartySnapshot = Pick<Party, (typeof PARTY_SNAPSHOT_FIELDS)[number]>;

/** A line as entered. `qtyMilli` is positive, except on an adjustment that takes stock out. */
export interface LineInput extends LinePrice {
  /** Null for an amount-only line or a charge. */
  itemId: string | null;
  description: string;
  /** Free text, such as a serial number. */
  note: string;
  hsn: string;
  unit: Unit;
  unitLabel: string;
  zeroRateKind: ZeroRateKind;
  tracksStock: boolean;
  /** On a purchase, the expense or asset account that is debited instead of Purchases. */
  accountId: string | null;
  /** On a credit or debit note, the index of the returned line in the original bill. */
  originalLineIndex: number | null;
}

export interface VoucherLine extends LineInput, LineAmounts {}

export interface Payment {
  method: PaymentMethod;
  /** The amount applied, never the cash tendered. */
  amountPaise: number;
  chequeNo: string;
  chequeDate: CalendarDate | null;
  reference: string;
}

/** An amount settled without money: a discount, or tax deducted at source. */
export interface Deduction {
  accountId: (typeof DEDUCTION_ACCOUNT_IDS)[number];
  amountPaise: number;
}

/** The user's choice of which bill a receipt or payment settles. */
export interface Allocation {
  voucherId: string;
  amountPaise: number;
}

/** Exactly one of `debitPaise` and `creditPaise` is positive. */
export interface Posting {
  accountId: string;
  /** Set when `accountId` is a party's id. */
  partyType: PartyType | null;
  debitPaise: number;
  creditPaise: number;
}

export interface StockMove extends StockChange {
  itemId: string;
}

/** The priced content that bills and estimates share. */
export interface Bill {
  business: BusinessSnapshot;
  /** Null for a walk-in customer or an unnamed supplier. */
  party: PartySnapshot | null;
  isGst: boolean;
  placeOfSupply: string;
  isInterState: boolean;
  lines: VoucherLine[];
  billDiscountPaise: number;
  totals: Totals;
}

/** A complete voucher that has no number yet. Fields that its type does not use are empty. */
export interface VoucherDraft extends Bill {
  schemaVersion: typeof VOUCHER_SCHEMA_VERSION;
  id: string;
  type: VoucherType;
  date: CalendarDate;
  dueDate: CalendarDate | null;
  createdAt: number;
  createdBy: string;
  createdByName: string;
  /** The narration, or the reason for an adjustment, return or cancellation. */
  note: string;
  payments: Payment[];
  deductions: Deduction[];
  allocations: Allocation[];
  /** The other account of a receipt, payment or opening balance that has no party. */
  accountId: string | null;
  /**
   * The bill that a note returns, the voucher that a reversal cancels, or the one whose cheque bounced.
   * For an opening voucher, see `linkOpening`.
   */
  originalVoucherId: string | null;
  /** On a note, the number and date that the original bill had when the note was made. */
  originalNumber: string;
  originalDate: CalendarDate | null;
  /** On the reversal of a bill: its payments stay with the party instead of being returned. */
  keepsPaymentsAsAdvance: boolean;
  convertedFromEstimateId: string | null;
  /** On a sale, where the goods go when that is not the party's address. */
  deliveryAddress: string;
  supplierBillNumber: string;
  supplierBillDate: CalendarDate | null;
  claimsInputCredit: boolean;
  postings: Posting[];
  stockMoves: StockMove[];
}

/** `number`, `sequence` and `postedAt` are null until the server posts the voucher. */
export interface Voucher extends VoucherDraft {
  provisionalNumber: string;
  number: string | null;
  /** Position in the business-wide posting order, from 1. */
  sequence: number | null;
  postedAt: number | null;
}

export interface PostedVoucher extends Voucher {
  number: string;
  sequence: number;
  postedAt: number;
}

/** Who creates a voucher, when, and for which business. */
export interface VoucherContext {
  id: string;
  date: CalendarDate;
  createdAt: number;
  createdBy: string;
  createdByName: string;
  business: BusinessSnapshot;
}
