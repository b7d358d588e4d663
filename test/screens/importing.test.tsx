import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listItems, listParties } from '../../src/database';
import { pressButton, pressText, renderApp, startMemberDevice, startShop } from '../support/app';
import { expectServerToAcceptChanges } from '../support/books';
import { createCsv } from '../support/importing';

const PRICE_LIST = createCsv('Item name,Price,Cost,GST,Stock', 'Tea,120,96,5%,10', 'Rice,free,40,5%,2');

const listItemRows = ({ books }) => listItems(books.database, { limit: 10 });

async function openFile(shop, content, path = '/import') {
  shop.services.files.setPickedFile('list.csv', content);
  renderApp(shop, path);
  await pressButton('Choose a file');
}

function setHistoryProgress({ books }, historyProgress) {
  act(() => books.store.setState(({ status }) => ({ status: { ...status, historyProgress } })));
}

test('the owner imports the valid rows of a price list', async () => {
  const shop = await startShop();
  await openFile(shop, PRICE_LIST);
  const [saleRateChip] = await screen.findAllByRole('radio', { name: 'Yes' });
  fireEvent.press(saleRateChip);
  await pressButton('Check the rows');
  await pressButton('Import 1 item');

  await screen.findByText('1 item imported');
  expect(listItemRows(shop)).toMatchObject([
    {
      item: { name: 'Tea', isSaleTaxInclusive: true },
      cost: { isPurchaseTaxInclusive: false },
      qtyMilli: 10_000,
    },
  ]);
  await expectServerToAcceptChanges(shop.books);
});

describe('the preview', () => {
  async function openPreview() {
    const shop = await startShop();
    await openFile(shop, PRICE_LIST);
    await pressButton('Check the rows');
    await screen.findByText('Row 3 · Rice');
    return shop;
  }

  test('names the column and the cause of a row’s problem', async () => {
    await openPreview();

    expect(screen.getByText('Column B, Price: “free”')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount such as 1,200.50.')).toBeOnTheScreen();
  });

  test('saves nothing', async () => {
    expect(listItemRows(await openPreview())).toEqual([]);
  });
});

test('the owner chooses the column of an unknown heading', async () => {
  const shop = await startShop();
  await openFile(shop, createCsv('Dukaan,Balance', 'Corner Bakery,500 Cr'), '/import?kind=parties');
  await pressText('Name');
  await pressText('Column A, Dukaan · Corner Bakery');
  await pressButton('Check the rows');
  await pressButton('Import 1 party');

  await screen.findByText('1 party imported');
  expect(listParties(shop.books.database, { limit: 10 })).toMatchObject([{ balancePaise: -50_000 }]);
});

test('a file that is not UTF-8 gets a message that names the cause', async () => {
  await openFile(await startShop(), Buffer.from('Name,Price\nCafé,1', 'latin1'));

  expect(await screen.findByText(/not UTF-8 text/)).toBeOnTheScreen();
});

test('opening stock waits until the history is restored', async () => {
  const shop = await startShop();
  await shop.books.syncNow();
  shop.services.network.setConnected(false);
  await openFile(shop, PRICE_LIST);
  setHistoryProgress(shop, { loadedCount: 1, totalCount: 9 });
  await pressButton('Check the rows');
  expect(await screen.findByRole('button', { name: 'Import 1 item' })).toBeDisabled();

  setHistoryProgress(shop, null);

  await waitFor(() => expect(screen.getByRole('button', { name: 'Import 1 item' })).toBeEnabled());
});

test('a failed save shows its cause and can be repeated', async () => {
  const shop = await startShop();
  jest.spyOn(shop.books, 'saveRecords').mockRejectedValueOnce(new Error('The disk is full'));
  await openFile(shop, PRICE_LIST);
  await pressButton('Check the rows');
  await pressButton('Import 1 item');
  await screen.findByText(/Could not save/);

  await pressButton('Import 1 item');

  expect(await screen.findByText('1 item imported')).toBeOnTheScreen();
});

test('the owner shares a template', async () => {
  const { services, ...shop } = await startShop();
  renderApp({ services, ...shop }, '/import?kind=parties');
  await pressText('Share a template');

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const [{ uri }] = services.sharing.shareFile.mock.calls[0];
  expect(services.files.contents.get(uri).toString()).toMatch(/^\ufeffName,Customer or supplier,Mobile,/);
});

test('staff cannot open the screen', async () => {
  renderApp(await startMemberDevice(await startShop(), 'staff'), '/import');

  expect(await screen.findByText('Not available')).toBeOnTheScreen();
});
