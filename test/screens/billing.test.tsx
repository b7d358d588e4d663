import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import times from 'lodash/times';

import { getAccountBalance } from '../../src/database';
import { addDays } from '../../src/domain';
import { createQrDrawing } from '../../src/features/documents/services/invoice/qrCode';
import { fillField, pickDate, pressButton, pressText, renderApp, startShop } from '../support/app';
import {
  BARCODE,
  listSavedVouchers,
  openBillWithItem,
  pickParty,
  SEARCH_LABEL,
  startStockedShop,
  submitSearch,
  waitForInvoice,
} from '../support/billing';
import { saveParty } from '../support/saving';

async function toggleMethod(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

it('prints the delivery address of a bill', async () => {
  await openBillWithItem();
  await pressText('Date, place of supply, note');
  await fillField('Delivery address', 'Godown 2');
  await pressButton('Done');
  await waitFor(() => expect(screen.queryByLabelText('Delivery address')).toBeNull());
  await pressButton('Cash ₹118');

  expect(await screen.findByText('Deliver to: Godown 2')).toBeOnTheScreen();
});

describe('a cash sale', () => {
  it('takes two presses', async () => {
    const { books } = await openBillWithItem();
    await pressButton('Cash ₹118');

    await waitForInvoice();
    expect(listSavedVouchers(books)).toMatchObject([{ payments: [{ method: 'cash', amountPaise: 11_800 }] }]);
  });

  it('is saved once after a double tap', async () => {
    const { books } = await openBillWithItem();
    const cashButton = await screen.findByRole('button', { name: 'Cash ₹118' });
    fireEvent.press(cashButton);
    fireEvent.press(cashButton);

    await waitForInvoice();
    expect(listSavedVouchers(books)).toHaveLength(1);
  });

  it('returns to an empty bill without growing the stack', async () => {
    const { app } = await openBillWithItem();
    await pressButton('Cash ₹118');
    await pressButton('Next bill');
    await screen.findByText('Search, scan or tap an item');

    act(() => router.back());

    expect(app.getPathname()).toBe('/');
  });

  it('warns from ₹2,00,000 and still saves', async () => {
    const shop = await startStockedShop();
    renderApp(shop, '/bill');
    await submitSearch('2000*bulb');
    await pressButton('Cash');
    await screen.findByText('Cash of ₹2,00,000 or more');

    await pressButton('Save anyway');

    expect(await waitForInvoice()).toBeOnTheScreen();
  });

  it('does not count change as cash', async () => {
    const { books } = await openBillWithItem();
    await pressButton('UPI, card, split');
    await toggleMethod('Cash');
    await fillField('Cash amount', '500');
    await screen.findByText('₹382');
    await pressButton('Save bill');

    await waitForInvoice();
    expect(getAccountBalance(books.database, 'cash')).toBe(11_800);
  });

  it('still shows the change to return once it is saved', async () => {
    renderApp(await startStockedShop(), '/bill');
    await submitSearch(BARCODE);
    await pressButton('UPI, card, split');
    await pressText('Cash');
    await fillField('Cash amount', '500');

    await pressButton('Save bill');

    await waitForInvoice();
    expect(screen.getByText('₹382')).toBeOnTheScreen();
  });

  it('can be made with a keyboard alone', async () => {
    const shop = await startStockedShop();
    renderApp(shop, '/bill');
    await submitSearch(`3*${BARCODE}`);
    await screen.findByText('Cash ₹354');

    // An Enter that follows a code at once is ignored, as a scanner's second line break.
    await waitFor(async () => {
      await submitSearch('');
      screen.getByLabelText('Cash amount');
    });
    fireEvent(screen.getByLabelText('Cash amount'), 'submitEditing');

    await waitForInvoice();
    expect(listSavedVouchers(shop.books)).toMatchObject([{ totals: { totalPaise: 35_400 } }]);
  });
});

describe('a hardware scanner', () => {
  const findKeyInput = () => screen.findByTestId('hardware-key-input', { includeHiddenElements: true });

  async function scanCode(code) {
    const input = await findKeyInput();
    fireEvent.changeText(input, code);
    fireEvent(input, 'submitEditing', { nativeEvent: { text: code } });
  }

  it('starts from an empty search after text that matched nothing', async () => {
    renderApp(await startStockedShop(), '/bill');

    await scanCode('bolb');

    expect((await findKeyInput()).props.value).toBe('');
  });

  it('adds an item without a tap on the search field', async () => {
    renderApp(await startStockedShop(), '/bill');

    await scanCode(BARCODE);

    expect(await screen.findByText('Cash ₹118')).toBeOnTheScreen();
  });

  it('starts the next bill with an item that is scanned on the invoice', async () => {
    await openBillWithItem();
    await pressButton('Cash ₹118');
    await waitForInvoice();

    await scanCode(`2*${BARCODE}`);

    expect(await screen.findByText('Cash ₹236')).toBeOnTheScreen();
  });
});

describe('payment', () => {
  it('shows a UPI code for the part that cash leaves', async () => {
    await openBillWithItem({ upiId: 'sample@bank' });
    await pressButton('UPI, card, split');
    await toggleMethod('Cash');
    await fillField('Cash amount', '18');

    await screen.findByText('Scan to pay ₹100');
    const link = 'upi://pay?pa=sample@bank&pn=Sample%20Stores&am=100.00&cu=INR';
    expect(screen.UNSAFE_getByProps({ d: createQrDrawing(link).path })).toBeDefined();
  });

  it('leaves what a cheque does not cover unpaid, and not on UPI', async () => {
    await openBillWithItem();
    await pressButton('UPI, card, split');
    await toggleMethod('Cheque');
    await fillField('Cheque amount', '100');

    expect(screen.getByRole('checkbox', { name: 'UPI' })).not.toBeChecked();
    expect(screen.getByText('₹18')).toBeOnTheScreen();
  });

  it('saves a cheque once it has a number', async () => {
    const { books } = await openBillWithItem();
    const chequeDate = addDays(books.getToday(), 3);
    await pressButton('UPI, card, split');
    await toggleMethod('Cheque');
    await pressButton('Save bill');
    await screen.findByText('Fill this in.');

    await fillField('Cheque number', '004512');
    await pickDate('Cheque date', chequeDate);
    await pressButton('Save bill');

    await waitForInvoice();
    expect(listSavedVouchers(books)[0].payments).toMatchObject([
      { method: 'cheque', chequeNo: '004512', chequeDate },
    ]);
  });

  it('leaves the rest on credit once a walk-in is given a name', async () => {
    const { books } = await openBillWithItem();
    await saveParty(books, { creditDays: 15 });
    await pressButton('UPI, card, split');
    await fillField('UPI amount', '18');
    await pressButton('Save bill');
    await screen.findByText('Choose a party to leave an amount unpaid.');

    await pickParty('Corner Bakery', 'Choose a customer to pay later');
    await pressButton('Save bill');

    await waitForInvoice();
    expect(listSavedVouchers(books)).toMatchObject([
      { payments: [{ amountPaise: 1800 }], dueDate: addDays(books.getToday(), 15) },
    ]);
  });
});

describe('bad input', () => {
  it('refuses an empty cart', async () => {
    renderApp(await startShop(), '/bill');
    await pressButton('Cash');

    expect(await screen.findByText('Add at least one item.')).toBeOnTheScreen();
  });

  it('gets a message at each field and keeps what was typed', async () => {
    await openBillWithItem();
    await pressButton('Edit LED bulb');
    await fillField('Quantity', '-2');
    await fillField('Rate', 'ten');
    await pressButton('Done');

    expect(await screen.findByText('This cannot be below zero.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount such as 1,200.50.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rate')).toHaveDisplayValue('ten');
  });
});

describe('scanning', () => {
  it('adds once for a barcode that stays in view', async () => {
    renderApp(await startStockedShop(), '/bill');
    await pressButton('Scan barcode');
    const { onCode } = (await screen.findByTestId('viewfinder')).props;

    act(() => void times(5, () => onCode(BARCODE)));

    expect(await screen.findByText('Cash ₹118')).toBeOnTheScreen();
  });

  it('offers the owner a new item for an unknown barcode', async () => {
    const shop = await startShop({ registration: 'unregistered', gstin: '' });
    renderApp(shop, '/bill');
    await submitSearch(BARCODE);
    await pressButton('Add as a new item');
    await fillField('Item name', 'Soap');
    await fillField('Sale rate', '40');
    await pressButton('Save item');
    await screen.findByText('Cash ₹40');

    await submitSearch(BARCODE);

    expect(await screen.findByText('Cash ₹80')).toBeOnTheScreen();
  });

  async function refuseCamera() {
    const shop = await startStockedShop();
    shop.services.scanner.getPermission.mockResolvedValue('undetermined');
    shop.services.scanner.requestPermission.mockResolvedValue('denied');
    renderApp(shop, '/bill');
    await pressButton('Scan barcode');
  }

  it('is hidden when the camera is refused', async () => {
    await refuseCamera();

    await waitFor(() => expect(screen.queryByLabelText('Scan barcode')).toBeNull());
  });

  it('leaves the search usable when the camera is refused', async () => {
    await refuseCamera();

    await fillField(SEARCH_LABEL, 'bulb');
    await pressText('10 pcs in stock');

    expect(await screen.findByText('Cash ₹118')).toBeOnTheScreen();
  });
});
