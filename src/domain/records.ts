import type { CalendarDate } from './dates';
import type { Bill } from './voucher/types';

// Optional text is '' when absent. Optional numbers, dates and references are null.

export const ROLES = ['owner', 'staff', 'accountant'] as const;
export type Role = (typeof ROLES)[number];

export const REGISTRATIONS = ['regular', 'composition', 'unregistered'] as const;
export type Registration = (typeof REGISTRATIONS)[number];

export const UNITS = ['pcs', 'kg', 'ltr', 'box', 'custom'] as const;
export type Unit = (typeof UNITS)[number];

export const ZERO_RATE_KINDS = ['nil', 'exempt', 'nonGst'] as const;
export type ZeroRateKind = (typeof ZERO_RATE_KINDS)[number];

export const PARTY_TYPES = ['customer', 'supplier'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

export const ACCOUNT_GROUPS = ['asset', 'liability', 'income', 'expense', 'equity'] as const;
export type AccountGroup = (typeof ACCOUNT_GROUPS)[number];

/** The fields of a business that its owner edits. */
export interface BusinessProfile {
  name: string;
  registration: Registration;
  gstin: string;
  stateCode: string;
  address: string;
  phone: string;
  upiId: string;
  bankDetails: string;
  terms: string;
  invoicePrefix: string;
  /** 1 for January. */
  fyStartMonth: number;
  /** The series, such as "INV/2627/", that starts at `firstNumber`. Other series start at 1. */
  firstNumberSeries: string;
  firstNumber: number;
  pricesIncludeGst: boolean;
  isServedAtPremises: boolean;
  claimsInputCredit: boolean;
  booksLockedThrough: CalendarDate | null;
  /** When the lock was last changed. A locked voucher posted after this time arrived late. */
  booksLockedAt: number | null;
  logoAttachmentId: string | null;
}

/** The fields of a profile that decide its tax. They are valid only in combination. */
export const REGISTRATION_FIELDS = ['registration', 'gstin', 'stateCode'] as const;

export interface Business extends BusinessProfile {
  id: string;
  ownerId: string;
  updatedAt: number;
}

export interface Member {
  userId: string;
  email: string;
  displayName: string;
  role: Role;
  removedAt: number | null;
}

/** Fields of every record that clients write. The latest `updatedAt` wins a conflict. */
export interface RecordMetadata {
  id: string;
  createdBy: string;
  updatedAt: number;
  /** An archived record keeps its history and is hidden from pickers. */
  deleted: boolean;
}

export interface Item extends RecordMetadata {
  name: string;
  sku: string;
  barcode: string;
  unit: Unit;
  /** The text shown beside a quantity. It equals `unit` unless that is 'custom'. */
  unitLabel: string;
  saleRatePaise: number;
  isSaleTaxInclusive: boolean;
  gstRateBps: number;
  /** Selects the GSTR-1 column when `gstRateBps` is 0. */
  zeroRateKind: ZeroRateKind;
  hsn: string;
  tracksStock: boolean;
  /** Null turns the low-stock alert off. */
  reorderLevelMilli: number | null;
}

/** Has the id of its item, and is stored separately so that staff cannot read it. */
export interface ItemCost extends RecordMetadata {
  purchaseRatePaise: number;
  isPurchaseTaxInclusive: boolean;
}

/** A party's id is also the id of its ledger account. */
export interface Party extends RecordMetadata {
  type: PartyType;
  name: string;
  phone: string;
  email: string;
  gstin: string;
  stateCode: string;
  address: string;
  creditDays: number | null;
}

export interface Account extends RecordMetadata {
  name: string;
  group: AccountGroup;
  isSystem: boolean;
}

/** Converted and expired are derived: from a sale that names the estimate, and from `validUntil`. */
export interface Estimate extends RecordMetadata, Bill {
  number: string;
  kind: 'quotation' | 'proforma';
  date: CalendarDate;
  validUntil: CalendarDate;
  /** Absent from the estimates that earlier versions of the app saved. */
  deliveryAddress?: string;
  note: string;
  isCancelled: boolean;
}

/** Metadata of a proof photo, or of the business's logo when `voucherId` is null. */
export interface Attachment {
  id: string;
  voucherId: string | null;
  mimeType: string;
  sizeBytes: number;
  createdBy: string;
  createdAt: number;
}

/** Replaces a removed proof on the server, so that every device learns of the removal. */
export interface AttachmentTombstone {
  id: string;
  removedBy: string;
  removedAt: number;
}

/** Client-written records by Firestore collection name. */
export interface RecordTypes {
  items: Item;
  itemCosts: ItemCost;
  parties: Party;
  accounts: Account;
  estimates: Estimate;
}

export type RecordCollection = keyof RecordTypes;

export type CollectionRecord = {
  [Collection in RecordCollection]: { collection: Collection; record: RecordTypes[Collection] };
}[RecordCollection];

export function createDefaultProfile(name: string, stateCode: string): BusinessProfile {
  return {
    name,
    registration: 'unregistered',
    gstin: '',
    stateCode,
    address: '',
    phone: '',
    upiId: '',
    bankDetails: '',
    terms: '',
    invoicePrefix: 'INV',
    fyStartMonth: 4,
    firstNumberSeries: '',
    firstNumber: 1,
    pricesIncludeGst: false,
    isServedAtPremises: false,
    claimsInputCredit: true,
    booksLockedThrough: null,
    booksLockedAt: null,
    logoAttachmentId: null,
  };
}
