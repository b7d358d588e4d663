import { fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import { createMemoryStorage } from '../../dev/node/storage';
import { wifiTransport } from '../../src/device/printing/wifi';
import { usePrintReceipt } from '../../src/features/printing/hooks/usePrintReceipt';
import { getPrinterStore } from '../../src/features/printing/services/store';
import { ServicesContext } from '../../src/services';
import { createFakePrintingServices, getPrintedText, pairTestPrinter } from '../fakes/printing';
import { buildSaleDocument } from '../printing/support/documents';
import { decodeEscPos } from '../printing/support/escPosDecoder';
import { resetAfterFirstBytes, startLoopbackPrinter } from '../printing/support/loopbackPrinter';
import { fillField, pressButton, pressText, renderApp, startMemberDevice, startShop } from '../support/app';
import { createTestId } from '../support/builders';

// The library implements the API of Node's sockets.
jest.mock('react-native-tcp-socket', () => jest.requireActual('node:net'));

const PRINTERS_PATH = '/settings/printers';
const NEARBY_PRINTER = { name: 'MPT-II', address: '66:22:B3:5C:91:E4' };

describe('usePrintReceipt', () => {
  function createServices() {
    const services = {
      ...createFakePrintingServices(),
      createId: () => createTestId('printer'),
      feedback: { showToast: jest.fn() },
      storage: createMemoryStorage(),
    };
    services.printerTransports.wifi = wifiTransport;
    return services;
  }

  function printSale(services) {
    const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
    return renderHook(usePrintReceipt, { wrapper }).result.current.printReceipt(buildSaleDocument(), null);
  }

  async function expectPrinterNotFound(services) {
    expect(await printSale(services)).toBe(false);
    expect(services.feedback.showToast.mock.calls).toEqual([['Printer not found']]);
  }

  it('delivers a receipt to a WiFi printer', async () => {
    const services = createServices();
    const { address, jobs } = await startLoopbackPrinter();
    await pairTestPrinter(services, { transport: 'wifi', address });

    expect(await printSale(services)).toBe(true);
    expect(decodeEscPos(jobs[0], 58).lines).toContain('TOTAL Rs.236.00');
  });

  it('shows the toast when no printer is saved', () => expectPrinterNotFound(createServices()));

  it('shows the toast when the connection is refused', async () => {
    const services = createServices();
    const { address, stopServer } = await startLoopbackPrinter();
    await pairTestPrinter(services, { transport: 'wifi', address });
    await stopServer();

    await expectPrinterNotFound(services);
  });

  it('shows the toast when the connection drops in mid-print', async () => {
    const services = createServices();
    const { address } = await startLoopbackPrinter(resetAfterFirstBytes);
    await pairTestPrinter(services, { transport: 'wifi', address });

    await expectPrinterNotFound(services);
  });
});

describe('Printers screen', () => {
  const getSettings = ({ services }) => getPrinterStore(services.storage).getSettings();

  async function openAddSheet(device, transportName) {
    renderApp(device, PRINTERS_PATH);
    await pressButton('Add printer');
    await pressText(transportName);
  }

  async function openWithPrinter() {
    const shop = await startShop();
    await pairTestPrinter(shop.services);
    renderApp(shop, PRINTERS_PATH);
    return shop;
  }

  it('lets a sales executive pair a Bluetooth printer and print a test page', async () => {
    const staff = await startMemberDevice(await startShop(), 'staff');
    const { findPrinters } = staff.services.printerTransports.bt;
    findPrinters.mockResolvedValue({ status: 'complete', printers: [NEARBY_PRINTER] });
    await openAddSheet(staff, 'Bluetooth');

    await pressText('MPT-II');
    await pressButton('Test print');

    await screen.findByText(/^Sent\./);
    expect(getPrintedText(staff.services)).toEqual([expect.stringContaining('Printer: MPT-II')]);
  });

  it('links to the phone’s settings when Bluetooth is refused', async () => {
    const shop = await startShop();
    shop.services.printerTransports.bt.findPrinters.mockResolvedValue({ status: 'denied' });
    await openAddSheet(shop, 'Bluetooth');

    await pressButton('Open phone settings');

    expect(shop.services.links.openSystemSettings).toHaveBeenCalled();
  });

  it('finds a printer on a second search after the first fails', async () => {
    const shop = await startShop();
    shop.services.printerTransports.usb.findPrinters
      .mockRejectedValueOnce(new Error('USB service failed'))
      .mockResolvedValue({ status: 'complete', printers: [{ name: 'POS-80', address: '0416:5011' }] });
    await openAddSheet(shop, 'USB');
    await screen.findByText('The search did not finish');

    await pressButton('Search again');

    expect(await screen.findByText('POS-80')).toBeOnTheScreen();
  });

  it('saves a WiFi printer once its address is corrected', async () => {
    await openAddSheet(await startShop(), 'WiFi');
    await fillField('IP address', '127.0.0');
    await pressButton('Save printer');
    await screen.findByText('Enter an address such as 192.168.1.87.');

    await fillField('IP address', '127.0.0.1');
    await pressButton('Save printer');

    expect(await screen.findByText('WiFi · 127.0.0.1:9100')).toBeOnTheScreen();
  });

  it('prints 48 columns after 80 mm paper is chosen', async () => {
    const shop = await openWithPrinter();

    await pressText('80 mm · 3″');
    await screen.findByRole('radio', { name: '80 mm · 3″', checked: true });
    await pressButton('Test print');

    await screen.findByText(/^Sent\./);
    expect(decodeEscPos(shop.services.printerTransports.bt.jobs[0].bytes, 80).lines).toContain(
      '*'.repeat(48),
    );
  });

  it('says what to check when a test print fails', async () => {
    const shop = await openWithPrinter();
    shop.services.printerTransports.bt.connect.mockRejectedValue(new Error('Connection failed'));

    await pressButton('Test print');

    expect(await screen.findByText(/^Switch the printer on/)).toBeOnTheScreen();
    expect(shop.services.feedback.showToast).toHaveBeenCalledWith('Printer not found');
  });

  it('saves "Print after each sale"', async () => {
    const shop = await openWithPrinter();

    fireEvent(await screen.findByLabelText('Print after each sale'), 'valueChange', true);

    await waitFor(async () => expect((await getSettings(shop)).printsAfterSale).toBe(true));
  });

  it('changes the default printer', async () => {
    const shop = await openWithPrinter();
    await pairTestPrinter(shop.services, { name: 'Office printer', transport: 'usb', address: '0416:5011' });

    await pressButton('Make default');

    expect(await screen.findByText(/prints on Office printer/)).toBeOnTheScreen();
  });

  it('removes a printer after a confirmation', async () => {
    await openWithPrinter();

    await pressButton('Remove Counter printer');
    await pressButton('Remove printer');

    expect(await screen.findByText('No printer yet')).toBeOnTheScreen();
  });
});
