import {
  createDefaultProfile,
  createLine,
  createPayment,
  createSale,
  type Business,
  type BusinessProfile,
  type Item,
  type ItemCost,
  type Party,
  type SaleInput,
  type Voucher,
  type VoucherContext,
  type VoucherDraft,
} from '../../src/domain';

let lastId = 0;

export const createTestId = (prefix) => `${prefix}-${++lastId}`;

const createMetadata = (prefix) => ({
  id: createTestId(prefix),
  createdBy: 'owner',
  updatedAt: 1,
  deleted: false,
});

/** By default a regular GST business in Maharashtra. */
export function buildProfile(fields: Partial<BusinessProfile> = {}): BusinessProfile {
  return {
    ...createDefaultProfile('Sample Stores', '27'),
    registration: 'regular',
    gstin: '27AAPFU0939F1ZV',
    ...fields,
  };
}

export function buildBusiness(fields: Partial<Business> = {}): Business {
  return { ...buildProfile(), id: 'business', ownerId: 'owner', updatedAt: 1, ...fields };
}

/** An item that sells at ₹100 plus 18%. */
export function buildItem(fields: Partial<Item> = {}): Item {
  return {
    ...createMetadata('item'),
    name: 'LED bulb',
    sku: '',
    barcode: '',
    unit: 'pcs',
    unitLabel: 'pcs',
    saleRatePaise: 10_000,
    isSaleTaxInclusive: false,
    gstRateBps: 1800,
    zeroRateKind: 'nil',
    hsn: '8539',
    tracksStock: true,
    reorderLevelMilli: null,
    ...fields,
  };
}

/** A purchase rate of ₹50 without tax. An item's cost has the id of the item. */
export function buildItemCost(fields: Partial<ItemCost> = {}): ItemCost {
  return { ...createMetadata('item'), purchaseRatePaise: 5000, isPurchaseTaxInclusive: false, ...fields };
}

export function buildParty(fields: Partial<Party> = {}): Party {
  return {
    ...createMetadata('party'),
    type: 'customer',
    name: 'Corner Bakery',
    phone: '',
    email: '',
    gstin: '',
    stateCode: '27',
    address: '',
    creditDays: null,
    ...fields,
  };
}

export function buildContext(fields: Partial<VoucherContext> = {}): VoucherContext {
  return {
    id: createTestId('voucher'),
    date: '2026-06-15',
    createdAt: Date.UTC(2026, 5, 15, 6),
    createdBy: 'owner',
    createdByName: 'Owner',
    business: buildBusiness(),
    ...fields,
  };
}

/** By default one line of ₹1,000 without tax. A walk-in pays in cash, and a party buys on credit. */
export function buildSale(fields: Partial<SaleInput> = {}, context = buildContext()): VoucherDraft {
  const input = {
    party: null,
    isGst: true,
    placeOfSupply: context.business.stateCode,
    lines: [createLine({ description: 'Goods', ratePaise: 100_000 })],
    billDiscountPaise: 0,
    payments: [],
    ...fields,
  };
  const sale = createSale(context, input);
  if (input.party || fields.payments || sale.totals.totalPaise === 0) return sale;
  return createSale(context, { ...input, payments: [createPayment('cash', sale.totals.totalPaise)] });
}

export function buildPendingVoucher(draft: VoucherDraft): Voucher {
  return { ...draft, provisionalNumber: 'INV/2627/0001-K3F', number: null, sequence: null, postedAt: null };
}

export function buildPostedVoucher(draft: VoucherDraft, sequence: number): Voucher {
  const number = `INV/2627/${String(sequence).padStart(4, '0')}`;
  return { ...buildPendingVoucher(draft), number, sequence, postedAt: draft.createdAt };
}
