import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { waitForBooks, waitForEmptyOutbox } from '../../dev/node/device';
import { Text } from '../../src/components/Text';
import { createItemLine, createLine, createReversal } from '../../src/domain';
import { appendLine } from '../../src/features/billing/services/cart';
import { openCartStore, updateCart } from '../../src/features/billing/services/cartStore';
import { fillField, pressButton, pressText, renderApp, startTestDevice } from '../support/app';
import {
  listSavedVouchers,
  openBillWithItem,
  SEARCH_LABEL,
  startStockedShop,
  submitSearch,
  waitForInvoice,
} from '../support/billing';
import { buildSale } from '../support/builders';

// The real component runs, and the mock records each of its renders.
jest.mock('../../src/components/Text', () => {
  const textModule = jest.requireActual('../../src/components/Text');
  return { ...textModule, Text: jest.fn(textModule.Text) };
});

afterEach(() => Text.mockClear());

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

  it('gives no stock warning before a first sync has computed the stock', async () => {
    const shop = await startStockedShop();
    const historyProgress = { loadedCount: 100, totalCount: 250 };
    shop.books.store.setState(({ status }) => ({ status: { ...status, historyProgress } }));
    renderApp(shop, '/bill');

    await submitSearch('11*bulb');

    await screen.findByText('Cash ₹1,298');
    expect(screen.queryByText('Only 10 pcs in stock')).toBeNull();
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

  it('asks for the GST rate of an amount-only line', async () => {
    await openBillWithItem();
    await pressText('Add an amount');
    await fillField('Amount', '500');
    await pressButton('Add');

    expect(await screen.findByText('Choose the GST rate.')).toBeOnTheScreen();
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
