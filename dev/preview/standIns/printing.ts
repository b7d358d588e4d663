import type {
  Bitmap,
  FoundPrinter,
  PrintingServices,
  Rasterizer,
  SearchableTransport,
} from '../../../src/services/printing';
import { showToast } from './toast';

const SEARCH_DURATION_MS = 900;
/** This printer never connects, so that the failure states can be seen. */
const OFFLINE_ADDRESS = '86:67:7A:10:42:0B';

function createTransport(printers: FoundPrinter[]): SearchableTransport {
  return {
    connectTimeoutMs: 5000,
    createPrinter(address) {
      let byteCount = 0;
      return {
        async connect() {
          if (address === OFFLINE_ADDRESS) throw new Error(`The printer at ${address} is offline`);
        },
        async printBytes(bytes) {
          byteCount += bytes.length;
        },
        async disconnect() {
          if (byteCount > 0) showToast(`A phone would send ${byteCount} bytes to the printer`);
        },
      };
    },
    findPrinters: () =>
      new Promise((resolve) =>
        setTimeout(() => resolve({ status: 'complete', printers }), SEARCH_DURATION_MS),
      ),
  };
}

function createBlankBitmap(width: number, height: number): Bitmap {
  return { width, height, data: new Uint8Array(width * height * 4).fill(255) };
}

const rasterizer: Rasterizer = {
  drawText: async ({ widthDots, fontSizeDots }) => createBlankBitmap(widthDots, fontSizeDots),
  drawImage: async (_dataUri, { width, height }) => createBlankBitmap(width, height),
};

export const printingServices: PrintingServices = {
  printerTransports: {
    bt: {
      ...createTransport([
        { name: 'MPT-II', address: '66:22:B3:5C:91:E4' },
        { name: 'RPP02N (switched off)', address: OFFLINE_ADDRESS },
      ]),
      openPairingSettings: () => showToast('A phone would open its Bluetooth settings'),
    },
    usb: createTransport([]),
    wifi: createTransport([]),
  },
  rasterizer,
};
