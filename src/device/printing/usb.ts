import { usbPrinterModule } from '../../../modules/usb-printer';
import type { SearchableTransport } from '../../services/printing';

export const usbTransport: SearchableTransport = {
  // Android asks the user for access each time the printer has been plugged in again.
  connectTimeoutMs: 30_000,
  createPrinter: (address) => ({
    connect: () => usbPrinterModule.open(address),
    printBytes: (bytes) => usbPrinterModule.write(bytes),
    disconnect: () => usbPrinterModule.close(),
  }),
  findPrinters: async () => ({ status: 'complete', printers: await usbPrinterModule.listPrinters() }),
};
