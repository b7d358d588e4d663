import { fireEvent, screen } from '@testing-library/react-native';

import { getAccountBalance } from '../../src/database';
import { pressButton, renderApp } from '../support/app';
import { BARCODE, startStockedShop, submitSearch, waitForInvoice } from '../support/billing';
import { buildReceipt } from '../support/databaseDrafts';
import { saveParty } from '../support/saving';

/** Opens a bill of ₹118 for a customer who has paid `advanceRupees`. Returns a getter of their balance. */
async function openBillAfterAdvance(advanceRupees) {
  const shop = await startStockedShop();
  const { books } = shop;
  const party = await saveParty(books);
  await books.saveVoucher({ ...buildReceipt(party, advanceRupees), ...books.createVoucherContext() });
  renderApp(shop, `/bill?partyId=${party.id}`);
  await submitSearch(BARCODE);
  return () => getAccountBalance(books.database, party.id);
}

it('takes only the cash that an advance leaves to pay', async () => {
  const getBalance = await openBillAfterAdvance(100);

  await pressButton('Cash ₹18');

  await waitForInvoice();
  expect(getBalance()).toBe(0);
});

it('takes no money when the advance covers the bill', async () => {
  const getBalance = await openBillAfterAdvance(500);

  await pressButton('From advance');

  await waitForInvoice();
  expect(getBalance()).toBe(-38_200);
});

it('keeps the advance when the customer pays the whole bill', async () => {
  const getBalance = await openBillAfterAdvance(100);
  await screen.findByText('Advance ₹100 · ₹18 to pay');
  await pressButton('UPI, card, split');

  fireEvent(await screen.findByLabelText('Use ₹100 paid in advance'), 'valueChange', false);
  await pressButton('Save bill');

  await waitForInvoice();
  expect(getBalance()).toBe(-10_000);
});
