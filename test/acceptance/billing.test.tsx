import { screen, waitFor } from '@testing-library/react-native';

import { getItem } from '../../src/database';
import { goBack } from '../../src/components';
import { fillField, pressButton, pressText, renderApp, startShop } from '../support/app';
import { listSavedVouchers, pickParty, saveCostedItem, waitForInvoice } from '../support/billing';
import { saveParty } from '../support/saving';

const FIRST_FINAL_NUMBER = /^INV\/\d{4}\/0001$/;

async function billTwoUnits(partyStateCode) {
  const shop = await startShop();
  const item = await saveCostedItem(shop.books);
  await saveParty(shop.books, { stateCode: partyStateCode });
  renderApp(shop, '/bill');

  await pickParty('Corner Bakery');
  await pressText('LED bulb');
  await pressButton('One more LED bulb');
  await pressButton('Cash ₹236');
  await screen.findByRole('heading', { name: FIRST_FINAL_NUMBER });
  return { shop, item };
}

it('acceptance 2: 2 units at 100 with 18% GST in the same state give CGST 18, SGST 18, total 236 and stock 8', async () => {
  const { shop, item } = await billTwoUnits('27');

  for (const text of ['Taxable 200.00', 'CGST 18.00', 'SGST 18.00', 'Total ₹236.00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(getItem(shop.books.database, item.id).qtyMilli).toBe(8000);
});

it('acceptance 3: the same bill to another state gives IGST 36, and no CGST or SGST', async () => {
  await billTwoUnits('29');

  expect(screen.getByText('IGST 36.00')).toBeOnTheScreen();
  expect(screen.queryByText(/CGST|SGST/)).toBeNull();
});

it('acceptance 5: buying 10 at 70 on top of 10 at 50 gives average cost 60 and stock value 1,200', async () => {
  const shop = await startShop();
  const item = await saveCostedItem(shop.books);
  await saveParty(shop.books, { type: 'supplier', name: 'City Wholesale', gstin: '27AAPFU0939F1ZV' });
  const app = renderApp(shop, '/purchase');

  await pickParty('City Wholesale', 'Change supplier');
  await pressText('LED bulb');
  await fillField('Quantity', '10');
  await fillField('Rate', '70');
  await pressButton('Done');
  await screen.findByText('Cash ₹826');
  await pressButton('Pay later');
  await pressButton('Save purchase');

  await waitFor(() => expect(app.getPathname()).toMatch(/^\/vouchers\//));
  expect(getItem(shop.books.database, item.id)).toMatchObject({
    avgCostMicro: 60_000_000,
    valuePaise: 120_000,
  });
});

it('acceptance 7: converting a quotation creates an invoice, shows Converted and disables a second conversion', async () => {
  const shop = await startShop();
  await saveCostedItem(shop.books);
  await saveParty(shop.books);
  renderApp(shop, '/estimates');
  await pressButton('New estimate');
  await pickParty('Corner Bakery');
  await pressText('LED bulb');
  await pressButton('Save estimate');
  await screen.findByText('Open');

  await pressButton('Convert to invoice');
  await waitForInvoice();
  await screen.findByRole('heading', { name: FIRST_FINAL_NUMBER });
  goBack();

  expect(await screen.findByText('Converted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Convert to invoice' })).toBeDisabled();
  expect(listSavedVouchers(shop.books)).toMatchObject([{ isGst: true, totals: { totalPaise: 11_800 } }]);
});
