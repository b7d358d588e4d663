import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressText, renderApp, startShop } from '../support/app';
import { openBillWithItem, SEARCH_LABEL } from '../support/billing';
import { saveSale } from '../support/saving';

async function openBillSheet(...buttonNames) {
  await openBillWithItem();
  for (const name of buttonNames) await pressButton(name);
}

async function openItemSheet() {
  await openBillWithItem();
  await fillField(SEARCH_LABEL, 'Jaggery');
  await pressText(/as a new item/);
}

async function openAccountSheet() {
  renderApp(await startShop(), '/accounts');
  await pressButton('Add account');
}

async function openCancelSheet() {
  const shop = await startShop();
  const sale = await saveSale(shop.books);
  renderApp(shop, `/vouchers/${sale.id}`);
  await pressButton('More actions');
  await pressText('Cancel this entry');
}

it.each([
  ['party', () => openBillSheet('Change customer', 'Add customer'), 'Name'],
  ['item', openItemSheet, 'Sale rate'],
  ['account', openAccountSheet, 'Account name'],
  ['cancellation', openCancelSheet, 'Reason'],
  ['line', () => openBillSheet('Add an amount'), 'Amount'],
  ['discount', () => openBillSheet('Add discount or charges'), 'Bill discount'],
  ['details', () => openBillSheet('Date, place of supply, note'), 'Note'],
])('asks before closing the changed %s sheet, and keeps its text', async (_name, openSheet, label) => {
  await openSheet();
  await fillField(label, '12');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await pressButton('Keep editing');

  expect(screen.getByLabelText(label)).toHaveDisplayValue('12');
});
