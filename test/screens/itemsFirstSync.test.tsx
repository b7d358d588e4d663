import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton, renderApp, startShop } from '../support/app';
import { buildItem } from '../support/builders';
import { saveItem, saveStockedItem } from '../support/saving';

function setHistoryProgress({ books }, historyProgress) {
  act(() => books.store.setState(({ status }) => ({ status: { ...status, historyProgress } })));
}

/** The stored row says 6 pcs, worth ₹300 and low on stock. */
async function startRestoringShop() {
  const shop = await startShop();
  const item = await saveStockedItem(shop.books, { reorderLevelMilli: 8000 }, 6);
  await shop.books.syncNow();
  setHistoryProgress(shop, { loadedCount: 100, totalCount: 250 });
  return { shop, item };
}

describe('before a first sync has computed the stock', () => {
  it('the item list shows no quantity, value or low-stock count', async () => {
    const { shop } = await startRestoringShop();
    renderApp(shop, '/items');

    await screen.findByText('LED bulb');
    expect(screen.queryAllByText(/6 pcs|₹300|\(1\)/)).toEqual([]);
  });

  it('the low-stock filter lists no item', async () => {
    const { shop } = await startRestoringShop();
    renderApp(shop, '/items?filter=low');

    expect(await screen.findByText('Stock appears when your books are restored.')).toBeOnTheScreen();
    expect(screen.queryByText('LED bulb')).toBeNull();
  });

  it("an item's page shows no value or alert", async () => {
    const { shop, item } = await startRestoringShop();
    renderApp(shop, `/items/${item.id}`);

    await screen.findByText('LED bulb');
    expect(screen.queryAllByText(/^(₹300|Low stock)$/)).toEqual([]);
  });

  it("an item's stock entries show no running quantity", async () => {
    const { shop, item } = await startRestoringShop();
    renderApp(shop, `/items/${item.id}`);

    await screen.findByText('+6 pcs');
    expect(screen.queryByText('6 pcs left')).toBeNull();
  });

  it('an item whose stock entries have not arrived says that they will', async () => {
    const { shop } = await startRestoringShop();
    const item = buildItem(shop.books.createRecordMetadata());
    await saveItem(shop.books, item);
    renderApp(shop, `/items/${item.id}`);

    expect(await screen.findByText('Stock appears when your books are restored.')).toBeOnTheScreen();
  });

  it('a count that equals the stored quantity is told to wait', async () => {
    const { shop, item } = await startRestoringShop();
    renderApp(shop, `/stock-adjustment?itemId=${item.id}&mode=count`);
    await fillField('Counted quantity', '6');

    await pressButton('Save adjustment');

    expect(await screen.findByText(/^Wait until your books are restored/)).toBeOnTheScreen();
  });

  it.each(['stock-summary', 'profit-and-loss', 'balance-sheet', 'day-close', 'gst-to-pay'])(
    'the %s report waits, and shows no amount',
    async (name) => {
      const { shop } = await startRestoringShop();
      renderApp(shop, `/reports/${name}`);

      await screen.findByText('Waiting for your books');
      expect(screen.queryAllByText(/₹|\d\.\d\d/)).toEqual([]);
    },
  );

  it('Home shows no low-stock count', async () => {
    const { shop } = await startRestoringShop();
    renderApp(shop, '/');

    expect(await screen.findByLabelText('Low stock —')).toBeOnTheScreen();
  });
});

it('the item list shows the stock when the first sync ends', async () => {
  const { shop } = await startRestoringShop();
  renderApp(shop, '/items');
  await screen.findByText('LED bulb');

  setHistoryProgress(shop, null);

  expect(await screen.findByText('6 pcs')).toBeOnTheScreen();
});

it('the Balance Sheet shows the closing stock when the first sync ends', async () => {
  const { shop } = await startRestoringShop();
  renderApp(shop, '/reports/balance-sheet');
  await screen.findByText('Waiting for your books');

  setHistoryProgress(shop, null);

  expect(await screen.findByRole('button', { name: /Stock in hand/ })).toHaveTextContent(/300\.00/);
});
