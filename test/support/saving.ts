import {
  createItemLine,
  createLine,
  createOpeningStock,
  type Item,
  type Party,
  type SaleInput,
  type Voucher,
} from '../../src/domain';
import type { Books } from '../../src/sync/types';
import { buildItem, buildParty, buildSale } from './builders';

/** Saves an item that sells at ₹100 plus 18%, with `qty` in stock at ₹50. */
export async function saveStockedItem(books: Books, fields: Partial<Item> = {}, qty = 10): Promise<Item> {
  const item = buildItem({ ...books.createRecordMetadata(), ...fields });
  const opening = createOpeningStock(books.createVoucherContext(), [
    { item, qtyMilli: qty * 1000, ratePaise: 5000 },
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

/** Saves the sale of `buildSale`: ₹1,000 without tax, unless `fields` say otherwise. */
export function saveSale(
  books: Books,
  fields: Partial<SaleInput> = {},
  date = books.getToday(),
): Promise<Voucher> {
  return books.saveVoucher(buildSale(fields, books.createVoucherContext({ date })));
}

export function sellItem(
  books: Books,
  item: Item,
  qty: number,
  fields: Partial<SaleInput> = {},
): Promise<Voucher> {
  return saveSale(books, { lines: [createItemLine(item, { qtyMilli: qty * 1000 })], ...fields });
}

/** Saves a bill of two bulbs at ₹100 plus 18%. With `partyFields` it is sold on credit to a new customer. */
export async function saveBulbSale({ books }, partyFields = null) {
  const party = partyFields && (await saveParty(books, partyFields));
  const lines = [
    createLine({ description: 'LED bulb', qtyMilli: 2000, ratePaise: 10_000, gstRateBps: 1800 }),
  ];
  return saveSale(books, { party, lines });
}
