import { listItemsByKey, type StoredItem } from '../../../../database/queries/importMatches';
import { normalizeBarcode, normalizeText } from '../../../../database/searchTerms';
import {
  multiplyByRatio,
  SCALE,
  LIMITS,
  type CollectionRecord,
  type Item,
  type ItemCost,
  type StockEntry,
} from '../../../../domain';
import {
  createBlankItemValues,
  toItemRecords,
  toItemValues,
  type ItemValues,
} from '../../../items/services/itemForm';
import { createOpeningStockFilter } from '../openingStock';
import type { Table } from '../table/readTable';
import type { ImportSettings } from '../types';
import { createBarcodeRestorer } from './barcodes';
import { readItemCells } from './itemCells';
import { isSameCode, type Candidate, type Identity } from './matching';
import { listChangedFields, mergeValues, type PlanningBooks, type RowPlanner } from './planner';

const ITEM_FIELDS = [
  ['name', 'name'],
  ['saleRatePaise', 'saleRate'],
  ['isSaleTaxInclusive', 'isSaleTaxInclusive'],
  ['gstRateBps', 'gstRate'],
  ['zeroRateKind', 'gstRate'],
  ['hsn', 'hsn'],
  ['unitLabel', 'unit'],
  ['sku', 'sku'],
  ['barcode', 'barcode'],
  ['reorderLevelMilli', 'reorderLevel'],
  ['tracksStock', 'tracksStock'],
] as const;

const COST_FIELDS = [
  ['purchaseRatePaise', 'purchaseRate'],
  ['isPurchaseTaxInclusive', 'isPurchaseTaxInclusive'],
] as const;

function createIdentity({
  name = '',
  barcode = '',
  sku = '',
}: Partial<Pick<Item, 'name' | 'barcode' | 'sku'>>): Identity {
  return { scope: '', name: normalizeText(name), codes: [normalizeBarcode(barcode), normalizeText(sku)] };
}

function toCandidate(stored: StoredItem): Candidate<StoredItem> {
  const { item } = stored;
  return {
    id: item.id,
    displayName: item.name,
    isArchived: item.deleted,
    identity: createIdentity(item),
    stored,
  };
}

/** An empty cell keeps the stored value, and a code keeps the leading zeros that Excel has dropped. */
function mergeWithStored(values: Partial<ItemValues>, stored: StoredItem): ItemValues {
  const merged = mergeValues(toItemValues(stored), values);
  for (const field of ['sku', 'barcode'] as const) {
    const storedCode = stored.item[field];
    if (isSameCode(storedCode, merged[field]) && storedCode.length > merged[field].length)
      merged[field] = storedCode;
  }
  return merged;
}

function compareWithStored(item: Item, cost: ItemCost, stored: StoredItem | null) {
  const storedCost = stored?.cost ?? { ...cost, purchaseRatePaise: 0 };
  const itemFields = stored ? listChangedFields(stored.item, item, ITEM_FIELDS) : [];
  const costFields = stored ? listChangedFields(storedCost, cost, COST_FIELDS) : [];
  const records: CollectionRecord[] = [];
  if (!stored || itemFields.length > 0) records.push({ collection: 'items', record: item });
  if (!stored || costFields.length > 0) records.push({ collection: 'itemCosts', record: cost });
  return { records, changedFields: [...itemFields, ...costFields] };
}

export function calculateOpeningValue({ qtyMilli, ratePaise }: StockEntry): number {
  return multiplyByRatio(ratePaise, qtyMilli, 10 ** SCALE.milli);
}

export function createItemPlanner(
  books: PlanningBooks,
  table: Table,
  settings: ImportSettings,
): RowPlanner<Partial<ItemValues>, StoredItem> {
  const { database } = books;
  const { business } = books.store.getState();
  const blankValues = createBlankItemValues(business);
  blankValues.gstRateBps ??= settings.defaultGstRateBps;
  const restoreBarcode = createBarcodeRestorer(table.rows, settings.mapping.barcode);
  const acceptsOpeningStock = createOpeningStockFilter(books);

  return {
    codeFields: ['barcode', 'sku'],
    hasUniqueCodes: true,
    findByCodes: ({ codes: [barcode = '', sku = ''] }) =>
      listItemsByKey(database, 'barcode', barcode)
        .concat(listItemsByKey(database, 'sku', sku))
        .map(toCandidate),
    findByName: ({ name }) => listItemsByKey(database, 'name', name).map(toCandidate),

    readRow(reader) {
      const values = readItemCells(reader);
      // An answer describes the file's rates, so it does not apply to a stored rate that an empty cell keeps.
      if (values.saleRate) values.isSaleTaxInclusive ??= settings.isSaleTaxInclusive ?? undefined;
      if (values.purchaseRate) values.isPurchaseTaxInclusive ??= settings.isPurchaseTaxInclusive ?? undefined;
      const restoredBarcode = values.barcode && restoreBarcode(values.barcode);
      // A stored item that has the code as written shows that no zero is missing.
      if (
        restoredBarcode !== values.barcode &&
        listItemsByKey(database, 'barcode', values.barcode ?? '').length === 0
      ) {
        values.barcode = restoredBarcode;
      }
      return { values, identity: createIdentity(values) };
    },

    planChange(rowValues, stored, reader) {
      const values = stored ? mergeWithStored(rowValues, stored) : mergeValues(blankValues, rowValues);
      if (values.saleRate === '') reader.addProblem('saleRate', 'importing.problems.missingSaleRate');
      if (values.gstRateBps === null) reader.addProblem('gstRate', 'importing.problems.missingGstRate');

      const { item, cost, openingStock } = toItemRecords(
        values,
        stored?.item ?? books.createRecordMetadata(),
        business,
      );
      const stock = openingStock && (!stored || acceptsOpeningStock(item.id)) ? openingStock : null;
      if (stock && !values.openingCost && !values.purchaseRate) {
        reader.addProblem('openingQty', 'importing.problems.missingCost');
      }
      if (stock && calculateOpeningValue(stock) > LIMITS.maxAmountPaise) {
        reader.addProblem('openingQty', 'importing.problems.stockValueTooLarge');
      }
      return {
        subject: { item, previous: stored?.item ?? null },
        ...compareWithStored(item, cost, stored),
        opening: stock && { stock },
        isOpeningSkipped: !stock && /[1-9]/.test(values.openingQty),
      };
    },
  };
}
