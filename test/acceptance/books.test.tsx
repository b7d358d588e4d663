import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressRadio, pressText, renderApp, startShop } from '../support/app';
import { expectServerToAcceptChanges, listVouchersOfType } from '../support/books';
import { saveParty, saveSale } from '../support/saving';

it('acceptance 4: a journal with a 500 debit and a 400 credit is refused with an imbalance message', async () => {
  const shop = await startShop();
  renderApp(shop, '/vouchers/journal');

  await pressButton('Account 1');
  await pressText('Cash');
  await fillField('Amount 1', '500');
  await pressButton('Account 2');
  await pressText('Bank');
  await fillField('Amount 2', '400');
  await pressButton('Save');

  expect(
    await screen.findByText('Debits and credits do not balance. The difference is ₹100.'),
  ).toBeOnTheScreen();
  expect(listVouchersOfType(shop.books, 'journal')).toEqual([]);
});

it('acceptance 8: a 400 UPI receipt leaves an invoice of 1,000 partial and the party at Dr 600', async () => {
  const shop = await startShop();
  const sale = await saveSale(shop.books, { party: await saveParty(shop.books) });
  renderApp(shop, `/vouchers/${sale.id}`);

  await pressButton('Record receipt');
  await fillField('Amount received', '400');
  await pressRadio('UPI');
  await pressButton('Save');

  expect(await screen.findByText('Partial')).toBeOnTheScreen();
  await pressButton('Customer');
  expect(await screen.findByText('Received by UPI')).toBeOnTheScreen();
  expect(screen.getByText('₹600 Dr')).toBeOnTheScreen();
  await expectServerToAcceptChanges(shop.books);
});

it('acceptance 12: Send reminder opens WhatsApp with the amount due', async () => {
  const shop = await startShop({ upiId: 'sample@bank' });
  await saveSale(shop.books, { party: await saveParty(shop.books, { phone: '9876543210' }) });
  renderApp(shop, '/parties');

  await pressText('Corner Bakery');
  await pressButton('Send reminder');

  await waitFor(() => expect(shop.services.links.openUrl).toHaveBeenCalled());
  const url = new URL(shop.services.links.openUrl.mock.calls[0][0]);
  expect(url.protocol).toBe('whatsapp:');
  expect(url.searchParams.get('phone')).toBe('919876543210');
  expect(url.searchParams.get('text')).toMatch(/₹1,000 is due.*sample@bank/s);
});
