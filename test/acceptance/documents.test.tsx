import { screen, waitFor } from '@testing-library/react-native';

import { getLastPdfHtml } from '../fakes/documents';
import { pressButton, pressText, renderApp, startShop } from '../support/app';
import { listTextLines } from '../support/htmlText';
import { saveBulbSale } from '../support/saving';

it('acceptance 11: Print thermal without a paired printer shows an error toast and offers the PDF', async () => {
  const shop = await startShop();
  const sale = await saveBulbSale(shop);
  renderApp(shop, `/invoices/${sale.id}`);

  await pressButton('Print thermal');

  await screen.findByText('Use the PDF instead?');
  expect(shop.services.feedback.showToast).toHaveBeenCalledWith('Printer not found');

  await pressText('Open PDF');

  await waitFor(() => expect(shop.services.pdf.showPreview).toHaveBeenCalledTimes(1));
  expect(listTextLines(getLastPdfHtml(shop.services))).toContain('Total ₹236.00');
});
