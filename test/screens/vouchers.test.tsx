import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { waitUntil } from '../../dev/node/waitUntil';
import { addDays, addMonths, createLine, createPayment, createPurchase } from '../../src/domain';
import {
  fillField,
  pressButton,
  pressRadio,
  pressText,
  renderApp,
  startMemberDevice,
  startShop,
} from '../support/app';
import {
  expectServerToAcceptChanges,
  getBalance,
  listVouchersOfType,
  waitForBalance,
} from '../support/books';
import { saveParty, saveSale } from '../support/saving';
import { chooseAction, saveReceipt, startShopWithSale, TWO_UNIT_LINES } from '../support/vouchers';

const NOT_ALLOWED_TEXT = 'Your role cannot open this page. Ask the owner if you need it.';

describe('cancelling', () => {
  it('keeps the payment of a cancelled bill as an advance', async () => {
    const { shop, books, party, sale } = await startShopWithSale({
      payments: [createPayment('cash', 40_000)],
    });
    renderApp(shop, `/vouchers/${sale.id}`);

    await chooseAction('Cancel this entry');
    await fillField('Reason', 'Wrong items');
    await pressRadio('Keep as advance');
    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Cancelled by Owner: Wrong items')).toBeOnTheScreen();
    expect([getBalance(books, party.id), getBalance(books, 'cash')]).toEqual([-40_000, 40_000]);
    await expectServerToAcceptChanges(books);
  });

  it('opens a copy of the bill after "Cancel and correct"', async () => {
    const { shop, books, party, sale } = await startShopWithSale();
    const app = renderApp(shop, `/vouchers/${sale.id}`);

    await chooseAction('Cancel and correct');
    await fillField('Reason', 'Wrong rate');
    await pressButton('Yes, cancel it');

    await waitFor(() => expect(app.getPathname()).toBe('/bill'));
    expect(await screen.findByText('Goods')).toBeOnTheScreen();
    expect(getBalance(books, party.id)).toBe(0);
  });

  it('warns about a GST bill of an earlier month', async () => {
    const shop = await startShop();
    const sale = await saveSale(shop.books, {}, addMonths(shop.books.getToday(), -1));
    renderApp(shop, `/vouchers/${sale.id}`);

    await chooseAction('Cancel this entry');

    expect(await screen.findByText(/return may have been filed/)).toBeOnTheScreen();
  });

  it('offers a credit note instead when the books are locked', async () => {
    const shop = await startShop();
    const yesterday = addDays(shop.books.getToday(), -1);
    const sale = await saveSale(shop.books, {}, yesterday);
    await shop.books.saveProfile({ booksLockedThrough: yesterday });
    renderApp(shop, `/vouchers/${sale.id}`);

    await chooseAction('Cancel this entry');

    expect(await screen.findByRole('button', { name: 'Make a credit note' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Yes, cancel it' })).toBeNull();
  });
});

describe('returns', () => {
  it('refunds part of a walk-in bill and opens the credit note', async () => {
    const shop = await startShop();
    const sale = await saveSale(shop.books, { lines: TWO_UNIT_LINES });
    const app = renderApp(shop, `/vouchers/${sale.id}`);

    await chooseAction('Return items');
    await pressButton('One more Goods');
    await pressButton('Save credit note');

    await waitForBalance(shop.books, 'cash', 50_000);
    const [note] = listVouchersOfType(shop.books, 'creditNote');
    await waitFor(() => expect(app.getPathname()).toBe(`/invoices/${note.id}`));
    await expectServerToAcceptChanges(shop.books);
  });

  it('takes a full return off the khata', async () => {
    const { shop, books, party, sale } = await startShopWithSale();
    renderApp(shop, `/vouchers/return?billId=${sale.id}`);

    await pressButton('Return everything');
    await pressButton('Save credit note');

    await waitForBalance(books, party.id, 0);
    expect(getBalance(books, 'cash')).toBe(0);
  });

  it('saves a debit note for a purchase', async () => {
    const shop = await startShop();
    const party = await saveParty(shop.books, { type: 'supplier' });
    const lines = [createLine({ description: 'Goods', qtyMilli: 2000, ratePaise: 50_000 })];
    const input = {
      party,
      lines,
      isGst: false,
      billDiscountPaise: 0,
      payments: [],
      claimsInputCredit: false,
    };
    const purchase = await shop.books.saveVoucher(createPurchase(shop.books.createVoucherContext(), input));
    renderApp(shop, `/vouchers/return?billId=${purchase.id}`);

    await fillField('Returned quantity of Goods', '0.5');
    await pressButton('Save debit note');

    await waitForBalance(shop.books, party.id, -75_000);
    await expectServerToAcceptChanges(shop.books);
  });

  it('shows the serial number of each line', async () => {
    const line = createLine({ description: 'Phone', ratePaise: 50_000, note: 'IMEI 356938035643809' });
    const { shop, sale } = await startShopWithSale({ lines: [line] });
    renderApp(shop, `/vouchers/return?billId=${sale.id}`);

    expect(await screen.findByText('IMEI 356938035643809')).toBeOnTheScreen();
  });

  it('refuses more than was sold', async () => {
    const { shop, sale } = await startShopWithSale();
    renderApp(shop, `/vouchers/return?billId=${sale.id}`);

    await fillField('Returned quantity of Goods', '3');
    await pressButton('Save credit note');

    expect(await screen.findByText('The return is more than what is left on the bill.')).toBeOnTheScreen();
  });
});

describe('the voucher list', () => {
  it('filters by payment status', async () => {
    const { shop } = await startShopWithSale();
    renderApp(shop, '/vouchers');

    await pressButton('Status');
    await pressText('Overdue');

    await waitUntil(() => screen.queryByText('Corner Bakery') === null);
    expect(screen.getByText('No entry matches these filters.')).toBeOnTheScreen();
  });

  it('searches by party', async () => {
    const { shop, books } = await startShopWithSale();
    await saveSale(books);
    renderApp(shop, '/vouchers');

    await fillField('Search number, party or note', 'bakery');

    await waitUntil(() => screen.queryByText('Walk-in') === null);
    expect(screen.getByText('Corner Bakery')).toBeOnTheScreen();
  });
});

describe('roles and links', () => {
  async function openStaffReceipt() {
    const { shop, books, party } = await startShopWithSale();
    await expectServerToAcceptChanges(books);
    renderApp(await startMemberDevice(shop, 'staff'), `/vouchers/receipt?partyId=${party.id}`);
    await pressButton('Full amount ₹1,000');
    return { books, party };
  }

  it('lets staff record a receipt in their own name', async () => {
    const { books, party } = await openStaffReceipt();

    await pressButton('Save');

    await waitForBalance(books, party.id, 0);
    expect(listVouchersOfType(books, 'receipt')[0].createdByName).toBe('Counter 1');
  });

  it('offers staff no date or account on a receipt', async () => {
    await openStaffReceipt();

    expect(screen.queryByLabelText('Date')).toBeNull();
    expect(screen.queryByText('Other income')).toBeNull();
  });

  it('refuses staff the links to the owner’s screens', async () => {
    const app = renderApp(await startMemberDevice(await startShop(), 'staff'), '/vouchers');
    await screen.findByRole('button', { name: 'New entry' });

    for (const path of [
      '/vouchers/payment',
      '/vouchers/journal',
      '/vouchers/transfer',
      '/vouchers/return',
      '/accounts',
      '/accounts/cash',
    ]) {
      router.replace(path);
      await waitFor(() => expect(app.getPathname()).toBe(path));
      expect(await screen.findByText(NOT_ALLOWED_TEXT)).toBeOnTheScreen();
    }
  });

  it('shows an accountant the postings and no action', async () => {
    const { shop, books, sale } = await startShopWithSale();
    await expectServerToAcceptChanges(books);
    renderApp(await startMemberDevice(shop, 'accountant'), `/vouchers/${sale.id}`);

    expect(await screen.findByText('Debits and credits')).toBeOnTheScreen();
    expect(screen.queryByLabelText('More actions')).toBeNull();
    expect(screen.queryByLabelText('Record receipt')).toBeNull();
  });

  it('says of each posting whether it adds to or reduces its ledger', async () => {
    const { shop, books, party } = await startShopWithSale();
    const receipt = await saveReceipt(books, party, createPayment('cash', 40_000));
    renderApp(shop, `/vouchers/${receipt.id}`);

    expect(await screen.findByRole('button', { name: /Added \(Dr\)$/ })).toHaveTextContent(/^Cash/);
    expect(screen.getByRole('button', { name: /Reduced \(Cr\)$/ })).toHaveTextContent(party.name, {
      exact: false,
    });
  });

  it('shows "Not found" for an unknown voucher', async () => {
    renderApp(await startShop(), '/vouchers/unknown');

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});
