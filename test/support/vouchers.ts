import { getVoucherSummary } from '../../src/database';
import { createLine, createMoneyVoucher } from '../../src/domain';
import { pressButton, pressText, startShop } from './app';
import { saveParty, saveSale } from './saving';

export const TWO_UNIT_LINES = [createLine({ description: 'Goods', qtyMilli: 2000, ratePaise: 50_000 })];

export const getPayStatus = (books, sale) => getVoucherSummary(books.database, sale.id).payStatus;

/** A shop with one sale of 2 × ₹500 to a customer. */
export async function startShopWithSale(saleFields = {}) {
  const shop = await startShop();
  const party = await saveParty(shop.books);
  return {
    shop,
    books: shop.books,
    party,
    sale: await saveSale(shop.books, { party, lines: TWO_UNIT_LINES, ...saleFields }),
  };
}

export function saveReceipt(books, party, payment) {
  return books.saveVoucher(
    createMoneyVoucher(books.createVoucherContext(), 'receipt', { party, payments: [payment] }),
  );
}

export async function chooseAction(label) {
  await pressButton('More actions');
  await pressText(label);
}
