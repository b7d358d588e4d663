import {
  createItemLine,
  createOpeningStock,
  type Item,
  type Party,
  type SaleInput,
  type Voucher,
} from '../../src/domain';
import type { Books } from '../../src/sync/types';
import { buildItem, buildParty, buildSale } from '../support/builders';

/** Saves an item that sells at ₹100 plus 18%, with 10 in stock at ₹50. */
export async function saveStockedItem(books: Books, fields: Partial<Item> = {}): Promise<Item> {
  const item = buildItem({ ...books.createRecordMetadata(), ...fields });
  const opening = createOpeningStock(books.createVoucherContext(), [
    { item, qtyMilli: 10_000, ratePaise: 5000 },
  ]);
  await books.saveRecords([{ collection: 'items', record: item }], [opening]);
  return item;
}

export function saveItem(books: Books, item: Item): Promise<void> {
  return books.saveRecords([{ collection: 'items', record: item }]);
}

export async function saveParty(books: Books, fields: Partial<Party> = {}): Promise<Party> {
  const party = buildParty({ ...books.createRecordMetadata(), ...fields });
  await books.saveRecords([{ collection: 'parties', record: party }]);
  return party;
}

export function saveSale(books: Books, fields: Partial<SaleInput> = {}): Promise<Voucher> {
  return books.saveVoucher(buildSale(fields, books.createVoucherContext()));
}

export function sellItem(
  books: Books,
  item: Item,
  qty: number,
  fields: Partial<SaleInput> = {},
): Promise<Voucher> {
  return saveSale(books, { lines: [createItemLine(item, { qtyMilli: qty * 1000 })], ...fields });
}
