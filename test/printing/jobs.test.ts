import { printRows } from '../../src/features/printing/services/printRows';
import { createTextRow } from '../../src/features/printing/services/receipt/rows';
import { CHUNK_BYTES, CHUNK_TIMEOUT_MS, sendJob } from '../../src/features/printing/services/sendJob';
import { createFakePrintingServices, createRecordingTransport, getPrintedText } from '../fakes/printing';
import { runWithAllTimers } from './support/timers';

const ADDRESS = '66:22:B3:5C:91:E4';
const PRINTER = { id: 'printer', name: 'Counter printer', transport: 'bt', address: ADDRESS, widthMm: 58 };
const BYTES = Uint8Array.from({ length: 2 * CHUNK_BYTES + 5 }, (_, index) => index % 251);

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('sendJob', () => {
  it('sends the bytes in order, in chunks', async () => {
    const transport = createRecordingTransport();

    await sendJob(transport, ADDRESS, BYTES);

    expect(transport.printBytes.mock.calls.map(([chunk]) => chunk.length)).toEqual([2048, 2048, 5]);
    expect(transport.jobs[0].bytes).toEqual(Buffer.from(BYTES));
  });

  it.each(['connect', 'printBytes', 'disconnect'])(
    'times out and disconnects when %s hangs',
    async (call) => {
      const transport = createRecordingTransport();
      transport[call].mockImplementation(createPendingPromise);

      const error = await runWithAllTimers(sendJob(transport, ADDRESS, BYTES));

      expect(error.message).toContain('timeoutMs');
      expect(transport.disconnect).toHaveBeenCalledTimes(1);
    },
  );

  it('completes a slow job whose chunks each meet the timeout', async () => {
    const transport = createRecordingTransport();
    transport.printBytes.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, CHUNK_TIMEOUT_MS - 1)),
    );

    await runWithAllTimers(sendJob(transport, ADDRESS, BYTES));

    expect(transport.jobs[0].bytes).toHaveLength(BYTES.length);
  });

  it('sends nothing after a failed chunk', async () => {
    const transport = createRecordingTransport();
    transport.printBytes.mockRejectedValue(new Error('Write failed'));

    await expect(sendJob(transport, ADDRESS, BYTES)).rejects.toThrow('Write failed');
    expect(transport.printBytes).toHaveBeenCalledTimes(1);
  });

  it('reports the first error when disconnecting also fails', async () => {
    const transport = createRecordingTransport();
    transport.connect.mockRejectedValue(new Error('Connection refused'));
    transport.disconnect.mockRejectedValue(new Error('Not connected'));

    await expect(sendJob(transport, ADDRESS, BYTES)).rejects.toThrow('Connection refused');
  });
});

describe('printRows', () => {
  const printTwoJobs = (services) =>
    Promise.allSettled(
      ['First', 'Second'].map((text) => printRows(services, PRINTER, [createTextRow(text)])),
    );

  it('connects for a job only after the previous job has disconnected', async () => {
    const services = createFakePrintingServices();
    const { connect, disconnect } = services.printerTransports.bt;
    const events = [];
    connect.mockImplementation(async () => events.push('connected'));
    disconnect.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      events.push('disconnected');
    });

    await runWithAllTimers(printTwoJobs(services));

    expect(events).toEqual(['connected', 'disconnected', 'connected', 'disconnected']);
  });

  it('prints the next job after one times out', async () => {
    const services = createFakePrintingServices();
    services.printerTransports.bt.connect.mockImplementationOnce(createPendingPromise);

    await runWithAllTimers(printTwoJobs(services));

    expect(getPrintedText(services)).toEqual(['Second']);
  });
});
