export const IMPORT_KINDS = ['items', 'parties'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The fields that a column can fill, in the order of the screen and the template. */
export const FIELDS = {
  items: [
    'name',
    'saleRate',
    'purchaseRate',
    'gstRate',
    'hsn',
    'unit',
    'sku',
    'barcode',
    'openingQty',
    'openingCost',
    'reorderLevel',
    'isSaleTaxInclusive',
    'isPurchaseTaxInclusive',
    'tracksStock',
  ],
  parties: [
    'name',
    'type',
    'phone',
    'balance',
    'gstin',
    'state',
    'address',
    'email',
    'creditDays',
    'balanceSide',
    'debitBalance',
    'creditBalance',
  ],
} as const;

export type ItemField = (typeof FIELDS.items)[number];
export type PartyField = (typeof FIELDS.parties)[number];
export type Field = ItemField | PartyField;

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<Field, number>>;
