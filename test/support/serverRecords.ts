import pick from 'lodash/pick';

import { buildItem, buildItemCost, buildParty, buildSale } from './builders';

const buildMetadata = () => pick(buildItem(), 'id', 'createdBy', 'updatedAt', 'deleted');

const BILL_FIELDS = [
  'business',
  'party',
  'isGst',
  'placeOfSupply',
  'isInterState',
  'lines',
  'billDiscountPaise',
  'totals',
];

/** Builders of a valid record, by collection. */
export const RECORD_BUILDERS = {
  items: buildItem,
  parties: buildParty,
  itemCosts: buildItemCost,
  accounts: (fields = {}) => ({
    ...buildMetadata(),
    name: 'Transport',
    group: 'expense',
    isSystem: false,
    ...fields,
  }),
  estimates: (fields = {}) => ({
    ...buildMetadata(),
    ...pick(buildSale(), BILL_FIELDS),
    number: 'EST/2627/0001-K3F',
    kind: 'quotation',
    date: '2026-06-15',
    validUntil: '2026-06-30',
    note: '',
    isCancelled: false,
    ...fields,
  }),
};

// Both the rules and src/domain/recordSchemas.ts must refuse each of these values.

export const INVALID_RECORD_FIELDS = [
  ['items', 'role', 'owner'],
  ['items', 'name', ''],
  ['items', 'name', 'x'.repeat(201)],
  ['items', 'barcode', '1'.repeat(65)],
  ['items', 'unit', 'dozen'],
  ['items', 'saleRatePaise', -1],
  ['items', 'saleRatePaise', 10.5],
  ['items', 'saleRatePaise', '100'],
  ['items', 'saleRatePaise', 100_000_000_001],
  ['items', 'gstRateBps', 1700],
  ['items', 'deleted', 'no'],
  ['itemCosts', 'purchaseRatePaise', -1],
  ['itemCosts', 'plan', 'premium'],
  ['parties', 'type', 'employee'],
  ['parties', 'gstin', '27aapfu0939f1zv'],
  ['parties', 'address', 'x'.repeat(501)],
  ['parties', 'creditDays', 366],
  ['parties', 'balancePaise', 0],
  ['accounts', 'group', 'other'],
  ['accounts', 'balancePaise', 0],
  ['estimates', 'kind', 'invoice'],
  ['estimates', 'validUntil', '2026-13-01'],
  ['estimates', 'lines', 'none'],
  ['estimates', 'deliveryAddress', 'x'.repeat(501)],
  ['estimates', 'status', 'converted'],
];

export const INVALID_PROFILE_FIELDS = [
  ['plan', 'premium'],
  ['name', ''],
  ['registration', 'exempt'],
  ['gstin', '27'],
  ['stateCode', 'MH'],
  ['terms', 'x'.repeat(1001)],
  ['invoicePrefix', 'INVOICE'],
  ['invoicePrefix', 'A/B'],
  ['invoicePrefix', 'PUR'],
  ['fyStartMonth', 13],
  ['firstNumber', 0],
  ['firstNumber', 1_000_000],
  ['booksLockedThrough', 'March'],
  ['logoAttachmentId', '../logo'],
];
