import { fireEvent, screen } from '@testing-library/react-native';

import { waitUntil } from '../../dev/node/waitUntil';
import { getVoucher } from '../../src/database';
import { createPayment } from '../../src/domain';
import {
  fillField,
  pressButton,
  pressRadio,
  pressTab,
  pressText,
  renderApp,
  startShop,
} from '../support/app';
import {
  expectServerToAcceptChanges,
  getBalance,
  listVouchersOfType,
  waitForBalance,
} from '../support/books';
import { saveSale } from '../support/saving';
import { chooseAction, getPayStatus, saveReceipt, startShopWithSale } from '../support/vouchers';

describe('money in and out', () => {
  it('settles the ticked bill instead of the oldest', async () => {
    const { shop, books, party, sale } = await startShopWithSale();
    const laterSale = await saveSale(books, { party });
    renderApp(shop, `/vouchers/receipt?partyId=${party.id}`);

    fireEvent.press((await screen.findAllByRole('checkbox'))[1]);
    await pressButton('Save');

    await waitForBalance(books, party.id, 100_000);
    expect([getPayStatus(books, sale), getPayStatus(books, laterSale)]).toEqual(['unpaid', 'paid']);
    await expectServerToAcceptChanges(books);
  });

  it('forgets the amount typed for a bill that is then unticked', async () => {
    const { shop, books, party, sale } = await startShopWithSale();
    const laterSale = await saveSale(books, { party });
    renderApp(shop, `/vouchers/receipt?partyId=${party.id}&billId=${sale.id}`);

    fireEvent.press((await screen.findAllByRole('checkbox'))[1]);
    fireEvent.changeText((await screen.findAllByLabelText(/^Amount for/))[0], '250');
    fireEvent.press(screen.getAllByRole('checkbox')[0]);
    await waitUntil(() => screen.queryAllByLabelText(/^Amount for/).length === 0);
    await pressButton('Save');

    await waitForBalance(books, party.id, 100_000);
    const [receipt] = listVouchersOfType(books, 'receipt');
    expect(getVoucher(books.database, receipt.id).allocations).toEqual([
      { voucherId: laterSale.id, amountPaise: 100_000 },
    ]);
  });

  it('saves one expense when Save is pressed twice', async () => {
    const shop = await startShop();
    renderApp(shop, '/vouchers/payment');

    await pressTab('Expense');
    await pressButton('Paid for');
    await pressText('Rent');
    await fillField('Amount paid', '₹ 1,200.50');
    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await waitForBalance(shop.books, 'rent', 120_050);
    await expectServerToAcceptChanges(shop.books);
    expect(listVouchersOfType(shop.books, 'payment')).toHaveLength(1);
  });

  it('shows a missing party and a wrong amount at their fields', async () => {
    renderApp(await startShop(), '/vouchers/receipt');

    await fillField('Amount received', 'abc');
    await pressButton('Save');

    expect(await screen.findByText('Choose a party.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount such as 1,200.50.')).toBeOnTheScreen();
  });

  it('warns when the cash from a party reaches ₹2,00,000 in a day', async () => {
    const { shop, books, party } = await startShopWithSale();
    await saveReceipt(books, party, createPayment('cash', 15_000_000));
    renderApp(shop, `/vouchers/receipt?partyId=${party.id}`);

    await fillField('Amount received', '50000');

    expect(await screen.findByText(/does not allow taking ₹2,00,000/)).toBeOnTheScreen();
  });

  it('reopens the bill when the cheque that settled it bounces', async () => {
    const { shop, books, party, sale } = await startShopWithSale();
    const receipt = await saveReceipt(books, party, {
      ...createPayment('cheque', 100_000),
      chequeNo: '000123',
    });
    renderApp(shop, `/vouchers/${receipt.id}`);

    await chooseAction('Cheque bounced');
    await pressButton('Record bounce');

    await waitForBalance(books, 'bank', 0);
    expect(getPayStatus(books, sale)).toBe('unpaid');
    await expectServerToAcceptChanges(books);
  });

  it('posts the fee of a card settlement to Bank Charges', async () => {
    const shop = await startShop();
    renderApp(shop, '/vouchers/transfer');

    await pressRadio('Card settlement');
    await fillField('Amount', '1000');
    await fillField('Bank fee', '20');
    await pressButton('Save');

    await waitForBalance(shop.books, 'bank', 98_000);
    expect([getBalance(shop.books, 'card'), getBalance(shop.books, 'bankCharges')]).toEqual([-100_000, 2000]);
  });

  it('posts a journal line to a party', async () => {
    const { shop, books, party } = await startShopWithSale();
    renderApp(shop, '/vouchers/journal');

    await pressButton('Account 1');
    await pressText('Bank');
    await fillField('Amount 1', '300');
    await pressButton('Account 2');
    await pressButton('Choose a party instead');
    await pressText('Corner Bakery');
    await fillField('Amount 2', '300');
    await pressButton('Save');

    await waitForBalance(books, party.id, 70_000);
    await expectServerToAcceptChanges(books);
  });
});
