import { screen, waitFor } from '@testing-library/react-native';

import { waitForEmptyOutbox } from '../../dev/node/device';
import { getVoucher } from '../../src/database';
import { createLine, createPayment, createPurchase } from '../../src/domain';
import { getLastPdfHtml } from '../fakes/documents';
import { getPrintedText, pairTestPrinter } from '../fakes/printing';
import { fillField, pressButton, pressText, renderApp, startMemberDevice, startShop } from '../support/app';
import { saveBulbSale } from '../support/saving';

async function getFinalNumber({ books }, voucher) {
  await waitForEmptyOutbox(books);
  return getVoucher(books.database, voucher.id).number;
}

async function openInvoice(partyFields = null, profile = {}) {
  const shop = await startShop(profile);
  const sale = await saveBulbSale(shop, partyFields);
  renderApp(shop, `/invoices/${sale.id}?justSaved=true`);
  return { shop, sale, ...shop.services };
}

async function openOfflineInvoice(partyFields = null) {
  const shop = await startShop();
  shop.services.network.setConnected(false);
  const sale = await saveBulbSale(shop, partyFields);
  const view = renderApp(shop, `/invoices/${sale.id}`);
  return { shop, sale, view, ...shop.services };
}

async function shareByChannel(channelLabel) {
  await pressButton('Share');
  await pressText(channelLabel);
}

describe('the invoice screen', () => {
  it('shows the status and the figures of a paid bill', async () => {
    await openInvoice();

    await screen.findByText('Saved and paid');
    for (const text of ['Taxable 200.00', 'CGST 18.00', 'SGST 18.00', 'Total ₹236.00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('opens a PDF with the supplier’s copy', async () => {
    const { shop, pdf } = await openInvoice();

    await pressButton('More actions');
    await pressText('PDF with all copies');

    await waitFor(() => expect(pdf.showPreview).toHaveBeenCalled());
    expect(getLastPdfHtml(shop.services)).toContain('Duplicate for supplier');
  });

  it('replaces the provisional number when the final one arrives', async () => {
    const { shop, sale, network } = await openOfflineInvoice();
    await screen.findByText(/^PROVISIONAL/);

    network.setConnected(true);

    await screen.findByRole('heading', { name: await getFinalNumber(shop, sale) });
    expect(screen.getByText(`Provisional ref. ${sale.provisionalNumber}`)).toBeOnTheScreen();
    expect(screen.queryByText(/^PROVISIONAL/)).toBeNull();
  });

  it('does not show a purchase to staff', async () => {
    const shop = await startShop();
    const purchase = await shop.books.saveVoucher(
      createPurchase(shop.books.createVoucherContext(), {
        party: null,
        isGst: false,
        lines: [createLine({ description: 'Shelf', ratePaise: 50_000 })],
        billDiscountPaise: 0,
        payments: [createPayment('cash', 50_000)],
        claimsInputCredit: false,
      }),
    );
    await waitForEmptyOutbox(shop.books);

    renderApp(await startMemberDevice(shop, 'staff'), `/invoices/${purchase.id}`);

    expect(await screen.findByText('Not found')).toBeOnTheScreen();
  });
});

describe('printing', () => {
  it('prints the final number when it arrives during the 3-second wait', async () => {
    const shop = await startShop();
    await pairTestPrinter(shop.services);
    shop.services.network.setConnected(false);
    const sale = await saveBulbSale(shop);
    const waitSpy = jest.spyOn(shop.books, 'waitForFinalNumber').mockImplementation(() => {
      shop.services.network.setConnected(true);
      return waitForEmptyOutbox(shop.books);
    });
    renderApp(shop, `/invoices/${sale.id}`);

    await pressButton('Print thermal');

    await waitFor(() => expect(getPrintedText(shop.services)).toHaveLength(1));
    expect(getPrintedText(shop.services)[0]).not.toContain('PROVISIONAL');
    expect(waitSpy).toHaveBeenCalledWith(sale.id, 3000);
  });

  it('prints a just-saved bill once when printing after each sale is on', async () => {
    const shop = await startShop();
    await pairTestPrinter(shop.services, { printsAfterSale: true });
    shop.services.network.setConnected(false);
    const sale = await saveBulbSale(shop);

    renderApp(shop, `/invoices/${sale.id}?justSaved=true`);
    await waitFor(() => expect(getPrintedText(shop.services)).toHaveLength(1));
    shop.services.network.setConnected(true);
    await screen.findByText(`Provisional ref. ${sale.provisionalNumber}`);

    expect(getPrintedText(shop.services)).toEqual([expect.stringContaining('236.00')]);
  });
});

describe('sharing', () => {
  it('sends the PDF and the amount due to the customer’s WhatsApp', async () => {
    const shop = await startShop({ upiId: 'shop@bank' });
    const sale = await saveBulbSale(shop, { phone: '+91 98450 12345' });
    const number = await getFinalNumber(shop, sale);
    renderApp(shop, `/invoices/${sale.id}`);

    await shareByChannel('WhatsApp');

    const { sendFileByWhatsApp } = shop.services.sharing;
    await waitFor(() => expect(sendFileByWhatsApp).toHaveBeenCalled());
    expect(sendFileByWhatsApp.mock.lastCall).toMatchObject([
      '9845012345',
      {
        file: { fileName: `Tax-Invoice-${number.replaceAll('/', '-')}.pdf`, mimeType: 'application/pdf' },
        text: `Tax Invoice ${number} from Sample Stores. Total ₹236. Balance due ₹236. Pay by UPI to shop@bank`,
      },
    ]);
  });

  it('opens the system share sheet without WhatsApp', async () => {
    const { sharing } = await openInvoice({ phone: '9845012345' });
    sharing.sendFileByWhatsApp.mockResolvedValue(false);

    await shareByChannel('WhatsApp');

    await waitFor(() =>
      expect(sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ mimeType: 'application/pdf' }),
      ),
    );
  });

  it('asks for a missing mobile number before it sends an SMS', async () => {
    const { sharing } = await openInvoice();

    await shareByChannel('SMS');
    await screen.findByText('Enter a 10-digit mobile number.');
    await fillField('Mobile number', '098450-12345');
    await pressText('SMS');

    await waitFor(() =>
      expect(sharing.sendFileBySms.mock.calls).toEqual([['9845012345', expect.anything()]]),
    );
  });

  it('addresses an e-mail to the customer', async () => {
    const { sharing } = await openInvoice({ email: 'bakery@example.com' });

    await shareByChannel('E-mail');

    await waitFor(() =>
      expect(sharing.sendFileByEmail).toHaveBeenCalledWith('bakery@example.com', expect.anything()),
    );
  });

  it('reports a PDF that could not be created', async () => {
    const { pdf, feedback } = await openInvoice();
    pdf.createFile.mockRejectedValue(new Error('ENOSPC'));

    await shareByChannel('Other apps');

    await waitFor(() =>
      expect(feedback.showToast).toHaveBeenCalledWith(expect.stringMatching(/^Could not share/)),
    );
  });

  it('offers the final invoice, until it is sent, after a provisional one was shared', async () => {
    const { shop, sale, view, network, sharing } = await openOfflineInvoice({ phone: '9845012345' });
    await shareByChannel('WhatsApp');
    await waitFor(() => expect(sharing.sendFileByWhatsApp).toHaveBeenCalled());
    view.unmount();
    network.setConnected(true);
    await waitForEmptyOutbox(shop.books);
    renderApp(shop, `/invoices/${sale.id}`);

    await pressButton('Send final invoice');
    await pressText('WhatsApp');

    await waitFor(() => expect(screen.queryByText('Send final invoice')).not.toBeOnTheScreen());
    expect(getLastPdfHtml(shop.services)).not.toContain('PROVISIONAL');
  });
});
