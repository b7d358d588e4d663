import pick from 'lodash/pick';

import { ONE_UNIT_MILLI } from '../decimal';
import { REGISTRATION_FIELDS, type Item } from '../records';
import { calculateTotals, type Totals } from '../tax';
import { derivePostings } from './posting';
import { deriveStockMoves } from './stockMoves';
import {
  BUSINESS_SNAPSHOT_FIELDS,
  PARTY_SNAPSHOT_FIELDS,
  VOUCHER_SCHEMA_VERSION,
  type BusinessSnapshot,
  type LineInput,
  type PartySnapshot,
  type Payment,
  type PaymentMethod,
  type VoucherContext,
  type VoucherDraft,
  type VoucherType,
} from './types';

export function createBusinessSnapshot(business: BusinessSnapshot): BusinessSnapshot {
  return pick(business, BUSINESS_SNAPSHOT_FIELDS);
}

export function hasSameRegistration(first: BusinessSnapshot, second: BusinessSnapshot): boolean {
  return REGISTRATION_FIELDS.every((field) => first[field] === second[field]);
}

export function createPartySnapshot(party: PartySnapshot | null): PartySnapshot | null {
  return party && pick(party, PARTY_SNAPSHOT_FIELDS);
}

/** Returns the totals of a voucher that has an amount and no taxable lines. */
export function createPlainTotals(totalPaise: number): Totals {
  return { ...calculateTotals([]), totalPaise };
}

export function createPayment(method: PaymentMethod, amountPaise: number): Payment {
  return { method, amountPaise, chequeNo: '', chequeDate: null, reference: '' };
}

/** Returns a line of quantity 1 that names no item, with `fields` applied. */
export function createLine(fields: Partial<LineInput> & Pick<LineInput, 'description'>): LineInput {
  return {
    itemId: null,
    note: '',
    hsn: '',
    unit: 'pcs',
    unitLabel: '',
    zeroRateKind: 'nil',
    tracksStock: false,
    accountId: null,
    originalLineIndex: null,
    qtyMilli: ONE_UNIT_MILLI,
    ratePaise: 0,
    discountBps: 0,
    gstRateBps: 0,
    isTaxInclusive: false,
    isCharge: false,
    ...fields,
  };
}

/** Returns a line for one unit of `item` at its sale rate, with `fields` applied. */
export function createItemLine(item: Item, fields: Partial<LineInput> = {}): LineInput {
  return createLine({
    itemId: item.id,
    description: item.name,
    hsn: item.hsn,
    unit: item.unit,
    unitLabel: item.unitLabel,
    zeroRateKind: item.zeroRateKind,
    tracksStock: item.tracksStock,
    gstRateBps: item.gstRateBps,
    ratePaise: item.saleRatePaise,
    isTaxInclusive: item.isSaleTaxInclusive,
    ...fields,
  });
}

/** Returns a voucher of `type` with every optional field empty. */
export function createEmptyDraft(context: VoucherContext, type: VoucherType): VoucherDraft {
  return {
    id: context.id,
    date: context.date,
    createdAt: context.createdAt,
    createdBy: context.createdBy,
    createdByName: context.createdByName,
    schemaVersion: VOUCHER_SCHEMA_VERSION,
    type,
    business: createBusinessSnapshot(context.business),
    party: null,
    isGst: false,
    placeOfSupply: context.business.stateCode,
    isInterState: false,
    lines: [],
    billDiscountPaise: 0,
    totals: createPlainTotals(0),
    dueDate: null,
    note: '',
    payments: [],
    deductions: [],
    allocations: [],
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
    postings: [],
    stockMoves: [],
  };
}

/** Returns a voucher of `type` with `fields`, and the postings and stock moves that follow from them. */
export function createDraft(
  context: VoucherContext,
  type: VoucherType,
  fields: Partial<VoucherDraft>,
): VoucherDraft {
  const definedFields = Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
  const draft: VoucherDraft = { ...createEmptyDraft(context, type), ...definedFields };
  return {
    ...draft,
    party: createPartySnapshot(draft.party),
    postings: derivePostings(draft),
    stockMoves: deriveStockMoves(draft),
  };
}
