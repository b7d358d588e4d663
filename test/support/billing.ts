import { fireEvent, screen } from '@testing-library/react-native';

import { getVoucher, listVouchers } from '../../src/database';
import { createOpeningStock } from '../../src/domain';
import { fillField, pressButton, pressText, renderApp, startShop } from './app';
import { buildItem, buildItemCost } from './builders';

export const SEARCH_LABEL = 'Name, SKU or barcode';

/** Saves an item that sells at ₹100 plus 18%, with a purchase rate of ₹50 and 10 in stock. */
export async function saveCostedItem(books, fields = {}) {
  const item = buildItem({ ...books.createRecordMetadata(), ...fields });
  const cost = buildItemCost(books.createRecordMetadata(item.id));
  await books.saveRecords(
    [
      { collection: 'items', record: item },
      { collection: 'itemCosts', record: cost },
    ],
    [createOpeningStock(books.createVoucherContext(), [{ item, qtyMilli: 10_000, ratePaise: 5000 }])],
  );
  return item;
}

/** Returns the saved vouchers of `type`, newest first. */
export function listSavedVouchers({ database }, type = 'sale') {
  return listVouchers(database, { types: [type], limit: 10 }).map(({ id }) => getVoucher(database, id));
}

/** Types `text` and Enter, as a keyboard-style scanner does. */
export async function submitSearch(text) {
  await fillField(SEARCH_LABEL, text);
  fireEvent(screen.getByLabelText(SEARCH_LABEL), 'submitEditing');
}

export async function pickParty(name, buttonName = 'Change customer') {
  await pressButton(buttonName);
  await pressText(name);
}

export const waitForInvoice = () => screen.findByRole('button', { name: 'Next bill' });

export const BARCODE = '8901234567890';

export async function startStockedShop(profile = {}) {
  const shop = await startShop(profile);
  return { ...shop, item: await saveCostedItem(shop.books, { barcode: BARCODE }) };
}

/** Opens the bill screen with one LED bulb, ₹118, in the cart. */
export async function openBillWithItem(profile = {}) {
  const shop = await startStockedShop(profile);
  const app = renderApp(shop, '/bill');
  await pressText('LED bulb');
  return { ...shop, app };
}
