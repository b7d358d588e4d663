import { addPrinter } from '../../src/features/printing/services/settings';
import { getPrinterStore } from '../../src/features/printing/services/store';
import { decodeEscPos } from '../printing/support/escPosDecoder';

/** A transport that records each connection in `jobs`. Its `jest.fn` members make calls fail or hang. */
export function createRecordingTransport() {
  const transport = {
    jobs: [],
    connectTimeoutMs: 5000,
    connect: jest.fn().mockResolvedValue(undefined),
    printBytes: jest.fn().mockResolvedValue(undefined),
    disconnect: jest.fn().mockResolvedValue(undefined),
    findPrinters: jest.fn().mockResolvedValue({ status: 'complete', printers: [] }),
    createPrinter(address) {
      const job = { address, bytes: Buffer.alloc(0) };
      return {
        async connect() {
          await transport.connect(address);
          transport.jobs.push(job);
        },
        async printBytes(bytes) {
          await transport.printBytes(bytes);
          job.bytes = Buffer.concat([job.bytes, bytes]);
        },
        disconnect: () => transport.disconnect(address),
      };
    },
  };
  return transport;
}

const createBlackBitmap = (width, height) => ({
  width,
  height,
  data: Uint8Array.from({ length: width * height * 4 }, (_, index) => (index % 4 === 3 ? 255 : 0)),
});

export function createFakeRasterizer() {
  return {
    drawText: jest.fn(async ({ widthDots, fontSizeDots }) => createBlackBitmap(widthDots, fontSizeDots)),
    drawImage: jest.fn(async (_dataUri, { width, height }) => createBlackBitmap(width, height)),
  };
}

export function createFakePrintingServices() {
  return {
    printerTransports: {
      bt: createRecordingTransport(),
      usb: createRecordingTransport(),
      wifi: createRecordingTransport(),
    },
    rasterizer: createFakeRasterizer(),
  };
}

/** Saves a 58 mm printer, by default on Bluetooth. */
export function pairTestPrinter(services, { printsAfterSale = false, ...fields } = {}) {
  const printer = { name: 'Counter printer', transport: 'bt', address: '66:22:B3:5C:91:E4', ...fields };
  return getPrinterStore(services.storage).updateSettings((settings) => ({
    ...addPrinter(settings, services.createId(), printer),
    printsAfterSale,
  }));
}

/** Returns the text of each complete job sent to a 58 mm Bluetooth printer. It throws while one is partial. */
export function getPrintedText(services) {
  return services.printerTransports.bt.jobs.map(({ bytes }) => decodeEscPos(bytes, 58).lines.join('\n'));
}
