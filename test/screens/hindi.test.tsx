import { act, screen, waitFor } from '@testing-library/react-native';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { i18n } from '../../src/i18n';
import { formatMonthAndYear } from '../../src/i18n/formatting';
import { getLastPdfHtml } from '../fakes/documents';
import { pressButton, pressText, renderApp, startShop } from '../support/app';
import { saveBulbSale } from '../support/saving';

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

/** Opens `getPath(sale)` in English, and changes the language once `englishText` shows. */
async function openInHindi(getPath, englishText) {
  const shop = await startShop();
  const sale = await saveBulbSale(shop);
  await waitForEmptyOutbox(shop.books);
  renderApp(shop, getPath(sale));
  await screen.findAllByText(englishText);
  await act(() => i18n.changeLanguage('hi'));
  return { ...shop, sale };
}

it('renders the month of an open chart again in Hindi', async () => {
  const { sale } = await openInHindi(() => '/', 'Last 12 months');

  expect(await screen.findByText(formatMonthAndYear(sale.date))).toHaveTextContent(DEVANAGARI_PATTERN);
});

it('keeps the tax invoice in English', async () => {
  const { services } = await openInHindi((sale) => `/invoices/${sale.id}`, 'PDF');

  await pressButton('PDF');

  await waitFor(() => expect(getLastPdfHtml(services)).toContain('Tax Invoice'));
  expect(getLastPdfHtml(services)).not.toMatch(DEVANAGARI_PATTERN);
});

it('names the document in Hindi in the share message', async () => {
  const { services } = await openInHindi((sale) => `/invoices/${sale.id}`, 'PDF');

  await pressButton(i18n.t('common.share'));
  await pressText(i18n.t('documents.share.email'));

  await waitFor(() => expect(services.sharing.sendFileByEmail).toHaveBeenCalled());
  expect(services.sharing.sendFileByEmail.mock.lastCall[1].text).toContain('टैक्स इनवॉइस');
});

it('keeps the CSV file of a GST report in English', async () => {
  const { services } = await openInHindi(() => '/reports/gstr-1', 'B2CS');

  await pressButton(i18n.t('reports.export.button'));
  await pressText(i18n.t('reports.export.csv'));

  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  const text = services.files.contents.get(services.sharing.shareFile.mock.lastCall[0].uri).toString();
  expect(text).toContain('27-Maharashtra');
  expect(text).not.toMatch(DEVANAGARI_PATTERN);
});
