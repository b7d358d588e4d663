import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { createOpeningStock } from '../../src/domain';
import { useExportAllData } from '../../src/features/reports/hooks/useExportAllData';
import { BooksContext } from '../../src/features/session';
import { ServicesContext } from '../../src/services';
import { getLastPdfHtml } from '../fakes/documents';
import { fillField, pressButton, pressText, renderApp, startMemberDevice, startShop } from '../support/app';
import { buildItem, buildParty } from '../support/builders';
import { saveSale } from '../support/saving';

/** A shop with one walk-in sale of ₹1,000 in cash, already synced. */
async function startShopWithSale(profile) {
  const shop = await startShop(profile);
  const sale = await saveSale(shop.books);
  await waitForEmptyOutbox(shop.books);
  return { ...shop, sale };
}

async function readSharedFile({ services }) {
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const { uri, fileName } = services.sharing.shareFile.mock.calls[0][0];
  return { fileName, text: services.files.contents.get(uri).toString() };
}

async function openExportSheet(loadedText) {
  await screen.findAllByText(loadedText);
  await pressButton('Export');
}

it('opens a voucher from the Day Book', async () => {
  const shop = await startShopWithSale();
  const app = renderApp(shop, '/reports/day-book');

  await pressText('Walk-in');

  await waitFor(() => expect(app.getPathname()).toBe(`/vouchers/${shop.sale.id}`));
});

it('shows the empty state for a preset without entries', async () => {
  renderApp(await startShopWithSale(), '/reports/day-book?from=never&to=2026-13-45');
  await screen.findByText('Walk-in');

  fireEvent.press(screen.getByRole('radio', { name: 'Yesterday' }));

  expect(await screen.findByText(/Nothing was recorded/)).toBeOnTheScreen();
});

it('shows a sale that is saved while the report is open', async () => {
  const shop = await startShop();
  renderApp(shop, '/reports/day-book');
  await screen.findByText(/Nothing was recorded/);

  await saveSale(shop.books);

  expect(await screen.findByText('1,000.00')).toBeOnTheScreen();
});

it('shows an account’s opening and movement on tap, and opens its ledger', async () => {
  const app = renderApp(await startShopWithSale(), '/reports/trial-balance');

  await pressText('Cash');
  await screen.findByText('Debits in period ₹');
  await pressButton('Open ledger');

  await waitFor(() => expect(app.getPathname()).toBe('/accounts/cash'));
});

it('compares the counted cash with the expected cash', async () => {
  renderApp(await startShopWithSale(), '/reports/day-close');

  await pressButton('Count the cash');
  await fillField('Counted cash', '950');
  await pressButton('Save');

  expect(await screen.findByText('Counted ₹950. The cash is ₹50 short.')).toBeOnTheScreen();
});

it('sends the statement of the picked party to its WhatsApp number', async () => {
  const shop = await startShop();
  const party = buildParty({ ...shop.books.createRecordMetadata(), phone: '9876543210' });
  await shop.books.saveRecords([{ collection: 'parties', record: party }]);
  await saveSale(shop.books, { party });
  renderApp(shop, '/reports/party-statement');

  await pressText('Corner Bakery');
  await openExportSheet('Balance brought forward');
  await pressText('Send statement');
  await pressText('WhatsApp');

  const text = expect.stringContaining('Corner Bakery owes Sample Stores ₹1,000.');
  await waitFor(() =>
    expect(shop.services.sharing.sendFileByWhatsApp).toHaveBeenCalledWith(
      '9876543210',
      expect.objectContaining({ text }),
    ),
  );
});

describe('exports', () => {
  it('shares the Day Book as a PDF', async () => {
    const shop = await startShopWithSale();
    renderApp(shop, '/reports/day-book');

    await openExportSheet('Walk-in');
    await pressText('Export PDF');

    await waitFor(() => expect(shop.services.sharing.shareFile).toHaveBeenCalled());
    expect(getLastPdfHtml(shop.services)).toContain('>1,000.00<');
  });

  it('shares the Day Book as CSV', async () => {
    const shop = await startShopWithSale();
    renderApp(shop, '/reports/day-book');

    await openExportSheet('Walk-in');
    await pressText('Export CSV');

    expect(await readSharedFile(shop)).toEqual({
      fileName: expect.stringMatching(/^Day-Book-[\d-]+\.csv$/),
      text: expect.stringContaining('Walk-in,1000,'),
    });
  });

  it('exports again when a sale is saved during the export', async () => {
    const shop = await startShopWithSale();
    shop.services.network.setConnected(false);
    const { files } = shop.services;
    jest.spyOn(files, 'writeTemporaryFile').mockImplementationOnce(async () => {
      await saveSale(shop.books);
      return 'memory://cache/outdated';
    });
    renderApp(shop, '/reports/day-book');

    await openExportSheet('Walk-in');
    await pressText('Export CSV');

    expect((await readSharedFile(shop)).text).toContain('Money in,2000');
  });

  it('says so when the file cannot be written', async () => {
    const shop = await startShopWithSale();
    jest.spyOn(shop.services.files, 'writeTemporaryFile').mockRejectedValue(new Error('disk is full'));
    renderApp(shop, '/reports/day-book');

    await openExportSheet('Walk-in');
    await pressText('Export CSV');

    await waitFor(() =>
      expect(shop.services.feedback.showToast).toHaveBeenCalledWith(
        expect.stringContaining('Could not make the file'),
      ),
    );
  });

  it('offers only CSV for a report of more than 2,000 rows', async () => {
    const shop = await startShop();
    const { books } = shop;
    shop.services.network.setConnected(false);
    for (const itemCount of [500, 500, 500, 500, 1]) {
      const items = times(itemCount, () => buildItem(books.createRecordMetadata()));
      const entries = items.map((item) => ({ item, qtyMilli: 1000, ratePaise: 100 }));
      const records = items.map((record) => ({ collection: 'items', record }));
      await books.saveRecords(records, [createOpeningStock(books.createVoucherContext(), entries)]);
    }
    renderApp(shop, '/reports/stock-summary');

    await openExportSheet('2,001.00');

    expect(await screen.findByText(/has 2,001 rows, and a PDF holds 2,000/)).toBeOnTheScreen();
    expect(screen.queryByText('Export PDF')).toBeNull();
  });

  it('shares GSTR-1 as JSON', async () => {
    const shop = await startShopWithSale();
    renderApp(shop, '/reports/gstr-1');

    await openExportSheet('Summary');
    await pressText('Export JSON');

    const { text } = await readSharedFile(shop);
    expect(JSON.parse(text)).toMatchObject({ gstin: '27AAPFU0939F1ZV', nil: { inv: [{ nil_amt: 1000 }] } });
  });

  it('refuses the JSON while a bill has no final number', async () => {
    const shop = await startShop();
    shop.services.network.setConnected(false);
    await saveSale(shop.books);
    renderApp(shop, '/reports/gstr-1');

    await openExportSheet(/1 entry is not synced yet/);
    await pressText('Export JSON');

    await waitFor(() =>
      expect(shop.services.feedback.showToast).toHaveBeenCalledWith(
        expect.stringContaining('no final number'),
      ),
    );
    expect(shop.services.sharing.shareFile).not.toHaveBeenCalled();
  });

  it('shares all of the business’s data', async () => {
    const shop = await startShopWithSale();
    const wrapper = ({ children }) => (
      <ServicesContext value={shop.services}>
        <BooksContext value={shop.books}>{children}</BooksContext>
      </ServicesContext>
    );

    await renderHook(useExportAllData, { wrapper }).result.current.exportAllData();

    expect(JSON.parse((await readSharedFile(shop)).text).vouchers).toMatchObject([{ id: shop.sale.id }]);
  });
});

describe('access', () => {
  it('offers staff only the reports of their own sales', async () => {
    renderApp(await startMemberDevice(await startShop(), 'staff'), '/reports');

    expect(await screen.findByText('Day close')).toBeOnTheScreen();
    expect(screen.queryByText('Trial Balance')).toBeNull();
  });

  it('refuses staff a link to the Trial Balance', async () => {
    renderApp(await startMemberDevice(await startShop(), 'staff'), '/reports/trial-balance');

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
  });

  it('shows the accountant the Trial Balance', async () => {
    renderApp(await startMemberDevice(await startShopWithSale(), 'accountant'), '/reports/trial-balance');

    expect(await screen.findByText('Debits and credits match')).toBeOnTheScreen();
  });

  it('explains GSTR-1 to a composition business', async () => {
    renderApp(await startShop({ registration: 'composition' }), '/reports/gstr-1');

    expect(await screen.findByText(/does not file GSTR-1/)).toBeOnTheScreen();
  });

  it('does not find a report with an unknown name', async () => {
    renderApp(await startShop(), '/reports/constructor');

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});
