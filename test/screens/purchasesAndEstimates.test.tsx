import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { getAccountBalance, getEstimate, getRecord } from '../../src/database';
import { createItemLine } from '../../src/domain';
import { appendLine } from '../../src/features/billing/services/cart';
import { createEmptyCart } from '../../src/features/billing/services/cartStore';
import { saveEstimateCart } from '../../src/features/estimates/services/estimates';
import { fillField, pressButton, pressText, renderApp, startMemberDevice, startShop } from '../support/app';
import {
  BARCODE,
  listSavedVouchers,
  startStockedShop,
  submitSearch,
  waitForInvoice,
} from '../support/billing';
import { buildSale } from '../support/builders';
import { saveParty, saveStockedItem } from '../support/saving';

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

  it('gives its rate to an item that has no purchase rate', async () => {
    const shop = await startShop();
    const item = await saveStockedItem(shop.books, { barcode: BARCODE });
    renderApp(shop, '/purchase');
    await submitSearch(BARCODE);
    await pressButton('Edit LED bulb');
    await fillField('Rate', '24');
    await pressButton('Done');

    await pressButton('Cash ₹24');

    await waitFor(() =>
      expect(getRecord(shop.books.database, 'itemCosts', item.id)?.purchaseRatePaise).toBe(2400),
    );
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

  it('carries its delivery address into the invoice', async () => {
    const { shop, estimateId } = await startShopWithEstimate();
    renderApp(shop, `/estimates/${estimateId}`);
    await pressButton('More actions');
    await pressText('Edit estimate');
    await pressText('Delivery address, note');
    await fillField('Delivery address', 'Godown 2');
    await pressButton('Done');
    await pressButton('Save estimate');
    await waitForEmptyOutbox(shop.books);

    await pressButton('Convert to invoice');
    await pressButton('Save bill');

    await waitForInvoice();
    expect(listSavedVouchers(shop.books)[0].deliveryAddress).toBe('Godown 2');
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

  it('is converted without a stock warning during a first sync', async () => {
    const { shop, estimateId, getRow } = await startShopWithEstimate(12_000);
    await shop.books.syncNow();
    const historyProgress = { loadedCount: 100, totalCount: 250 };
    shop.books.store.setState(({ status }) => ({ status: { ...status, historyProgress } }));
    renderApp(shop, `/estimates/${estimateId}`);

    await pressButton('Convert to invoice');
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
