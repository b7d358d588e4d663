import { LIMITS } from './limits';
import { INVOICE_PREFIX_PATTERN, RESERVED_PREFIXES } from './numbering';
import {
  ACCOUNT_GROUPS,
  type Account,
  type Attachment,
  type AttachmentTombstone,
  type BusinessProfile,
  type Estimate,
  type Item,
  type ItemCost,
  type Party,
  type RecordCollection,
  type RecordMetadata,
  type RecordTypes,
} from './records';
import {
  allowNull,
  createEnumGuard,
  createIntegerGuard,
  createObjectGuard,
  createTextGuard,
  hasFields,
  isAmount,
  isBoolean,
  isCodeText,
  isDate,
  isId,
  isNameText,
  isNoteText,
  isRequiredName,
  isString,
  isTimestamp,
  type Shape,
} from './shape';
import {
  BILL_SHAPE,
  BUSINESS_SNAPSHOT_SHAPE,
  ITEM_SNAPSHOT_SHAPE,
  PARTY_SNAPSHOT_SHAPE,
} from './voucher/schema';

// firestore.rules repeats these shapes. It cannot inspect the elements of a list, such as an estimate's lines.

/** Six digits after the longest series fill the 16 characters that an invoice number may have. */
const MAX_FIRST_NUMBER = 999_999;

function isInvoicePrefix(value: unknown): value is string {
  return isString(value) && INVOICE_PREFIX_PATTERN.test(value) && !RESERVED_PREFIXES.includes(value);
}

const PROFILE_SHAPE: Shape<BusinessProfile> = {
  ...BUSINESS_SNAPSHOT_SHAPE,
  upiId: isNameText,
  bankDetails: createTextGuard(LIMITS.maxTermsLength),
  terms: createTextGuard(LIMITS.maxTermsLength),
  invoicePrefix: isInvoicePrefix,
  fyStartMonth: createIntegerGuard(1, 12),
  firstNumberSeries: isCodeText,
  firstNumber: createIntegerGuard(1, MAX_FIRST_NUMBER),
  pricesIncludeGst: isBoolean,
  isServedAtPremises: isBoolean,
  claimsInputCredit: isBoolean,
  booksLockedThrough: allowNull(isDate),
  booksLockedAt: allowNull(isTimestamp),
  logoAttachmentId: allowNull(isId),
};

export const PROFILE_FIELDS = Object.keys(PROFILE_SHAPE) as (keyof BusinessProfile)[];

export const isBusinessProfile = createObjectGuard(PROFILE_SHAPE);

export const isAttachment = createObjectGuard<Attachment>({
  id: isId,
  voucherId: allowNull(isId),
  mimeType: isCodeText,
  sizeBytes: createIntegerGuard(1, LIMITS.maxAttachmentBytes),
  createdBy: isId,
  createdAt: isTimestamp,
});

export const isAttachmentTombstone = createObjectGuard<AttachmentTombstone>({
  id: isId,
  removedBy: isId,
  removedAt: isTimestamp,
});

const METADATA_SHAPE: Shape<RecordMetadata> = {
  id: isId,
  createdBy: isId,
  updatedAt: isTimestamp,
  deleted: isBoolean,
};

const isCompleteEstimate = createObjectGuard<Estimate>({
  ...METADATA_SHAPE,
  ...BILL_SHAPE,
  number: isCodeText,
  kind: createEnumGuard(['quotation', 'proforma']),
  date: isDate,
  validUntil: isDate,
  deliveryAddress: isNoteText,
  note: isNoteText,
  isCancelled: isBoolean,
});

function isEstimate(value: unknown): value is Estimate {
  return hasFields(value) && isCompleteEstimate({ deliveryAddress: '', ...value });
}

const RECORD_GUARDS: Shape<RecordTypes> = {
  items: createObjectGuard<Item>({
    ...METADATA_SHAPE,
    ...ITEM_SNAPSHOT_SHAPE,
    name: isRequiredName,
    sku: isCodeText,
    barcode: isCodeText,
    saleRatePaise: isAmount,
    isSaleTaxInclusive: isBoolean,
    reorderLevelMilli: allowNull(createIntegerGuard(0, LIMITS.maxQtyMilli)),
  }),
  itemCosts: createObjectGuard<ItemCost>({
    ...METADATA_SHAPE,
    purchaseRatePaise: isAmount,
    isPurchaseTaxInclusive: isBoolean,
  }),
  parties: createObjectGuard<Party>({
    ...METADATA_SHAPE,
    ...PARTY_SNAPSHOT_SHAPE,
    email: isNameText,
    creditDays: allowNull(createIntegerGuard(0, LIMITS.maxCreditDays)),
  }),
  accounts: createObjectGuard<Account>({
    ...METADATA_SHAPE,
    name: isRequiredName,
    group: createEnumGuard(ACCOUNT_GROUPS),
    isSystem: isBoolean,
  }),
  estimates: isEstimate,
};

export function isRecord<Collection extends RecordCollection>(
  collection: Collection,
  value: unknown,
): value is RecordTypes[Collection] {
  return RECORD_GUARDS[collection](value);
}
