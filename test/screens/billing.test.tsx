import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import times from 'lodash/times';

import { waitForBooks, waitForEmptyOutbox } from '../../dev/node/device';
import { Text } from '../../src/components/Text';
import { getAccountBalance, getEstimate } from '../../src/database';
import { addDays, createItemLine, createLine, createReversal } from '../../src/domain';
import { appendLine } from '../../src/features/billing/services/cart';
import { createEmptyCart, openCartStore, updateCart } from '../../src/features/billing/services/cartStore';
import { saveEstimateCart } from '../../src/features/estimates/services/estimates';
import {
  fillField,
  pickDate,
  pressButton,
  pressText,
  renderApp,
  startMemberDevice,
  startShop,
  startTestDevice,
} from '../support/app';
import {
  listSavedVouchers,
  pickParty,
  saveCostedItem,
  SEARCH_LABEL,
  submitSearch,
  waitForInvoice,
} from '../support/billing';
import { buildSale } from '../support/builders';
import { saveParty } from '../support/saving';

// The real component runs, and the mock records each of its renders.
jest.mock('../../src/components/Text', () => {
  const textModule = jest.requireActual('../../src/components/Text');
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

const BARCODE = '8901234567890';

async function startStockedShop(profile = {}) {
  const shop = await startShop(profile);
  return { ...shop, item: await saveCostedItem(shop.books, { barcode: BARCODE }) };
}

/** Opens the bill screen with one LED bulb, ₹118, in the cart. */
async function openBillWithItem(profile = {}) {
  const shop = await startStockedShop(profile);
  const app = renderApp(shop, '/bill');
  await pressText('LED bulb');
  return { ...shop, app };
}

async function toggleMethod(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

afterEach(() => Text.mockClear());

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
    expect(screen.UNSAFE_getByProps({ value: link })).toBeDefined();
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

  it('is hidden when the camera is refused, and search still works', async () => {
    const shop = await startStockedShop();
    shop.services.scanner.getPermission.mockResolvedValue('undetermined');
    shop.services.scanner.requestPermission.mockResolvedValue('denied');
    renderApp(shop, '/bill');
    await pressButton('Scan barcode');
    await waitFor(() => expect(screen.queryByLabelText('Scan barcode')).toBeNull());

    await fillField(SEARCH_LABEL, 'bulb');
    await pressText('10 pcs in stock');

    expect(await screen.findByText('Cash ₹118')).toBeOnTheScreen();
  });
});

describe('the cart', () => {
  it('survives a restart', async () => {
    const shop = await openBillWithItem();
    await screen.findByText('Cash ₹118');
    shop.app.unmount();
    await shop.session.stop();

    const device = await startTestDevice(shop.services);
    await waitForBooks(device);
    renderApp(device, '/bill');

    expect(await screen.findByText('Cash ₹118')).toBeOnTheScreen();
  });

  it('can be held under a name and resumed', async () => {
    await openBillWithItem();
    await pressButton('Hold or resume a bill');
    await fillField('Name for this bill', 'Table 4');
    await pressButton('Hold bill');

    await pressText('1 held bill');
    await pressText('Table 4');

    expect(await screen.findByText('Cash ₹118')).toBeOnTheScreen();
  });

  it('warns about selling below zero stock and still saves', async () => {
    const shop = await startStockedShop();
    renderApp(shop, '/bill');
    await submitSearch('11*bulb');
    await screen.findByText('Only 10 pcs in stock');

    await pressButton('Cash ₹1,298');

    expect(await waitForInvoice()).toBeOnTheScreen();
  });

  it('takes a bill discount off the item, and taxes a charge like the item', async () => {
    await openBillWithItem();
    await pressText('Add discount or charges');
    await fillField('Bill discount', '50');
    await pressButton('Add a charge, such as delivery');
    await fillField('Amount', '₹ 20');
    await pressButton('Add');

    expect(await screen.findByText('Cash ₹83')).toBeOnTheScreen();
  });

  it('asks an unregistered business before it charges GST', async () => {
    await openBillWithItem({ registration: 'unregistered', gstin: '' });
    await screen.findByText('Cash ₹100');
    await pressText('GST');
    await screen.findByRole('button', { name: 'Add GSTIN' });

    await pressButton('Continue');

    expect(await screen.findByText('Cash ₹118')).toBeOnTheScreen();
  });

  it('saves a correction with the payments of the cancelled bill', async () => {
    const { books, item, ...shop } = await startStockedShop();
    const payments = [{ method: 'upi', amountPaise: 11_800, chequeNo: '', chequeDate: null, reference: '' }];
    const sale = await books.saveVoucher(
      buildSale({ lines: [createItemLine(item)], payments }, books.createVoucherContext()),
    );
    const options = { reason: 'Wrong customer', keepsPaymentsAsAdvance: false };
    await books.saveVoucher(createReversal(books.createVoucherContext(), sale, options));
    renderApp(shop, `/bill?copyFromId=${sale.id}`);

    await pressButton('Check payment and save');
    await pressButton('Save bill');

    await waitForInvoice();
    expect(listSavedVouchers(books)).toMatchObject([{ payments }, { id: sale.id }]);
  });
});

describe('rendering', () => {
  async function openLongCart(lineCount) {
    const shop = await startStockedShop();
    const store = await openCartStore(shop.books, 'sale');
    const lines = times(lineCount, (index) => createLine({ description: `Line ${index}`, ratePaise: 1000 }));
    updateCart(store, (cart) => lines.reduce(appendLine, cart));
    await waitForEmptyOutbox(shop.books);
    renderApp(shop, '/bill');
    await screen.findByText('Line 2');
    await screen.findByLabelText('Scan barcode');
  }

  /** Returns a function that lists the texts rendered since this call. */
  function recordRenderedTexts() {
    Text.mockClear();
    return () => Text.mock.calls.map(([props]) => props.children);
  }

  it('mounts only the visible part of 500 lines', async () => {
    await openLongCart(500);

    expect(screen.getAllByText(/^Line \d+$/).length).toBeLessThan(60);
  });

  it('renders one row and no tile for a quantity change', async () => {
    await openLongCart(5);
    const getRenderedTexts = recordRenderedTexts();

    await pressButton('One more Line 2');
    await screen.findByText('Cash ₹60');

    expect(getRenderedTexts().filter((text) => /^Line \d|LED bulb|Walk-in|New bill/.test(text))).toEqual([
      'Line 2',
    ]);
  });

  it('renders neither the cart nor the total for a keystroke', async () => {
    await openLongCart(5);
    const getRenderedTexts = recordRenderedTexts();

    await fillField(SEARCH_LABEL, 'b');
    await screen.findByText('10 pcs in stock');

    expect(getRenderedTexts()).toContain('10 pcs in stock');
    expect(getRenderedTexts().filter((text) => /^Line \d|₹50|Often sold|New bill/.test(text))).toEqual([]);
  });
});

describe('a purchase', () => {
  it('does not call its items often sold', async () => {
    renderApp(await startStockedShop(), '/purchase');

    expect(await screen.findByText('Your items')).toBeOnTheScreen();
  });

  it('warns about a repeated supplier bill number', async () => {
    const shop = await startStockedShop();
    const supplier = await saveParty(shop.books, { type: 'supplier' });
    const app = renderApp(shop, `/purchase?partyId=${supplier.id}`);
    async function enterBillNumber() {
      await pressText('Add bill number and date');
      await fillField('Supplier’s bill number', 'CW-17');
      await pressButton('Done');
      await screen.findByText('Supplier’s bill CW-17');
    }
    await submitSearch(BARCODE);
    await enterBillNumber();
    await pressButton('Cash ₹50');
    await waitFor(() => expect(app.getPathname()).toMatch(/^\/vouchers\//));

    act(() => router.push(`/purchase?partyId=${supplier.id}`));
    await enterBillNumber();

    expect(screen.getByText(/This bill number is already in PUR\//)).toBeOnTheScreen();
  });

  it('posts a line to the chosen expense account', async () => {
    const shop = await startShop();
    renderApp(shop, '/purchase');
    await pressText('Add an expense or asset');
    await fillField('Amount', '1,200');
    await pressButton('Account');
    await pressText('Rent');
    await pressButton('Add');
    await pressButton('Cash ₹1,200');

    await waitFor(() => expect(getAccountBalance(shop.books.database, 'rent')).toBe(120_000));
  });
});

describe('an estimate', () => {
  async function startShopWithEstimate(qtyMilli = 1000) {
    const shop = await startStockedShop();
    const cart = appendLine(createEmptyCart(shop.books, 'estimate'), createItemLine(shop.item, { qtyMilli }));
    await saveEstimateCart(shop.books, cart);
    const getRow = () => getEstimate(shop.books.database, cart.id, shop.books.getToday());
    return { shop, estimateId: cart.id, getRow };
  }

  it('keeps its number when edited', async () => {
    const { shop, estimateId, getRow } = await startShopWithEstimate();
    const { number } = getRow().estimate;
    renderApp(shop, `/estimates/${estimateId}`);
    await pressButton('More actions');
    await pressText('Edit estimate');
    await pressButton('One more LED bulb');
    await pressButton('Save estimate');

    await screen.findByText('Total ₹236.00');
    expect(getRow().estimate.number).toBe(number);
  });

  it('cannot be converted once cancelled', async () => {
    const { shop, estimateId } = await startShopWithEstimate();
    renderApp(shop, `/estimates/${estimateId}`);
    await pressButton('More actions');
    await pressText('Cancel estimate');
    await screen.findByText('Keep it');
    await pressButton('Cancel estimate');

    await screen.findByText('This estimate cannot become an invoice.');
    expect(screen.getByRole('button', { name: 'Convert to invoice' })).toBeDisabled();
  });

  it('has its stock checked again on conversion', async () => {
    const { shop, estimateId, getRow } = await startShopWithEstimate(12_000);
    renderApp(shop, `/estimates/${estimateId}`);
    await pressButton('Convert to invoice');
    await screen.findByText('LED bulb: needs 12 pcs, stock is 10 pcs.');

    await pressButton('Convert anyway');
    await pressButton('Save bill');

    await waitForInvoice();
    expect(getRow().status).toBe('converted');
  });

  it('can be saved as a new bill after the server refuses a second conversion', async () => {
    const { shop, estimateId } = await startShopWithEstimate();
    const staff = await startMemberDevice(shop, 'staff');
    const saveConversion = ({ books }) =>
      books.saveVoucher(buildSale({ convertedFromEstimateId: estimateId }, books.createVoucherContext()));
    shop.services.network.setConnected(false);
    const refusedSale = await saveConversion(shop);
    await saveConversion(staff);
    await waitForEmptyOutbox(staff.books);
    shop.services.network.setConnected(true);
    await waitFor(() => expect(shop.books.store.getState().rejectedChanges).toHaveLength(1));
    renderApp(shop, `/bill?copyFromId=${refusedSale.id}`);

    await pressButton('Check payment and save');
    await pressButton('Save bill');

    await screen.findByRole('heading', { name: /^INV\/\d{4}\/0002$/ });
    expect(shop.books.store.getState().rejectedChanges).toEqual([]);
  });

  it('cannot be edited by staff who did not make it', async () => {
    const { shop, estimateId } = await startShopWithEstimate();
    await waitForEmptyOutbox(shop.books);
    const staff = await startMemberDevice(shop, 'staff');
    await staff.books.syncNow();

    renderApp(staff, `/estimates/edit?id=${estimateId}`);

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });
});
