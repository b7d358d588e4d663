import { randomBytes } from 'node:crypto';

import { wifiTransport } from '../../src/device/printing/wifi';
import { sendJob } from '../../src/features/printing/services/sendJob';
import { resetAfterFirstBytes, startLoopbackPrinter } from './support/loopbackPrinter';

// The library implements the API of Node's sockets.
jest.mock('react-native-tcp-socket', () => jest.requireActual('node:net'));

const BYTES = new Uint8Array(randomBytes(50_000));

it('delivers every byte and closes the connection', async () => {
  const printer = await startLoopbackPrinter();

  await sendJob(wifiTransport, printer.address, BYTES);

  expect(printer.jobs).toEqual([Buffer.from(BYTES)]);
});

it('rejects when the connection is refused', async () => {
  const printer = await startLoopbackPrinter();
  await printer.stopServer();

  await expect(sendJob(wifiTransport, printer.address, BYTES)).rejects.toMatchObject({
    code: 'ECONNREFUSED',
  });
});

it('rejects when the printer drops the connection in mid-print', async () => {
  const printer = await startLoopbackPrinter(resetAfterFirstBytes);

  await expect(sendJob(wifiTransport, printer.address, BYTES)).rejects.toMatchObject({
    code: expect.stringMatching(/ECONNRESET|EPIPE/),
  });
});

it('disconnects while a write is stalled', async () => {
  const { address } = await startLoopbackPrinter((socket) => socket.pause());
  const printer = wifiTransport.createPrinter(address);
  await printer.connect();
  const stalledWrite = printer.printBytes(new Uint8Array(64_000_000)).catch(() => {});

  await expect(printer.disconnect()).resolves.toBeUndefined();
  await stalledWrite;
});
