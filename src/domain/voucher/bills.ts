import type { CalendarDate } from '../dates';
import { getGstinStateCode } from '../gstin';
import type { BusinessProfile } from '../records';
import { calculateTotals, priceLines } from '../tax';
import { createBusinessSnapshot, createDraft, createPartySnapshot } from './draft';
import type {
  Bill,
  BusinessSnapshot,
  LineInput,
  PartySnapshot,
  Payment,
  VoucherContext,
  VoucherDraft,
} from './types';

export interface BillInput {
  party: PartySnapshot | null;
  isGst: boolean;
  lines: readonly LineInput[];
  billDiscountPaise: number;
}

export interface SaleBillInput extends BillInput {
  placeOfSupply: string;
}

export interface PurchaseBillInput extends BillInput {
  /** The supplier's total, when it differs from the sum of the lines rounded to the rupee. */
  totalPaise?: number;
}

interface Settlement {
  payments: Payment[];
  dueDate?: CalendarDate | null;
  note?: string;
}

export interface SaleInput extends SaleBillInput, Settlement {
  convertedFromEstimateId?: string | null;
  deliveryAddress?: string;
}

export interface PurchaseInput extends PurchaseBillInput, Settlement {
  claimsInputCredit: boolean;
  supplierBillNumber?: string;
  supplierBillDate?: CalendarDate | null;
}

function getPartyStateCode(
  party: PartySnapshot | null,
  business: Pick<BusinessSnapshot, 'stateCode'>,
): string {
  return getGstinStateCode(party?.gstin ?? '') || party?.stateCode || business.stateCode;
}

export function getDefaultPlaceOfSupply(
  business: Pick<BusinessProfile, 'stateCode' | 'isServedAtPremises'>,
  party: PartySnapshot | null,
): string {
  return business.isServedAtPremises ? business.stateCode : getPartyStateCode(party, business);
}

/** True for a SAC, the code of a service. */
export function isServiceCode(hsn: string): boolean {
  return hsn.startsWith('99');
}

/** A line with no code is goods when it has stock. */
export function isGoodsLine(line: LineInput): boolean {
  return line.hsn === '' ? line.tracksStock : !isServiceCode(line.hsn);
}

export function canClaimInputCredit(
  business: BusinessSnapshot,
  bill: Pick<BillInput, 'party' | 'isGst'>,
): boolean {
  return business.registration === 'regular' && bill.isGst && Boolean(bill.party?.gstin);
}

function priceBill(
  business: BusinessSnapshot,
  input: PurchaseBillInput,
  supply: { placeOfSupply: string; isInterState: boolean; chargesTax: boolean },
): Bill {
  const ratedLines = supply.chargesTax
    ? input.lines
    : input.lines.map((line) => ({ ...line, gstRateBps: 0 }));
  const lines = priceLines(ratedLines, input.billDiscountPaise, supply.isInterState);
  return {
    business: createBusinessSnapshot(business),
    party: createPartySnapshot(input.party),
    isGst: input.isGst,
    placeOfSupply: supply.placeOfSupply,
    isInterState: supply.isInterState,
    lines,
    billDiscountPaise: input.billDiscountPaise,
    totals: calculateTotals(lines, input.totalPaise),
  };
}

/** Prices a sale or an estimate. A composition business charges no tax. */
export function priceSale(business: BusinessSnapshot, input: SaleBillInput): Bill {
  return priceBill(business, input, {
    placeOfSupply: input.placeOfSupply,
    isInterState: input.placeOfSupply !== business.stateCode,
    chargesTax: input.isGst && business.registration !== 'composition',
  });
}

export function pricePurchase(business: BusinessSnapshot, input: PurchaseBillInput): Bill {
  return priceBill(business, input, {
    placeOfSupply: business.stateCode,
    isInterState: getPartyStateCode(input.party, business) !== business.stateCode,
    chargesTax: input.isGst,
  });
}

export function createSale(context: VoucherContext, input: SaleInput): VoucherDraft {
  return createDraft(context, 'sale', {
    ...priceSale(context.business, input),
    payments: input.payments,
    dueDate: input.dueDate,
    note: input.note,
    convertedFromEstimateId: input.convertedFromEstimateId,
    deliveryAddress: input.deliveryAddress,
  });
}

export function createPurchase(context: VoucherContext, input: PurchaseInput): VoucherDraft {
  return createDraft(context, 'purchase', {
    ...pricePurchase(context.business, input),
    payments: input.payments,
    dueDate: input.dueDate,
    note: input.note,
    claimsInputCredit: input.claimsInputCredit && canClaimInputCredit(context.business, input),
    supplierBillNumber: input.supplierBillNumber,
    supplierBillDate: input.supplierBillDate,
  });
}
