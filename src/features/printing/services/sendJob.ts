import noop from 'lodash/noop';

import type { PrinterTransport } from '../../../services/printing';
import { applyTimeout } from './timeout';

export const CHUNK_BYTES = 2048;
/** Each chunk has its own timeout, so a long receipt on a slow link is not cut short. */
export const CHUNK_TIMEOUT_MS = 15_000;
const DISCONNECT_TIMEOUT_MS = 8000;

/** Disconnects after every job, because a printer accepts one connection and counters share it. */
export async function sendJob(
  transport: PrinterTransport,
  address: string,
  bytes: Uint8Array,
): Promise<void> {
  const printer = transport.createPrinter(address);
  const disconnectPrinter = () => applyTimeout(printer.disconnect(), DISCONNECT_TIMEOUT_MS);
  try {
    await applyTimeout(printer.connect(), transport.connectTimeoutMs);
    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await applyTimeout(printer.printBytes(bytes.slice(offset, offset + CHUNK_BYTES)), CHUNK_TIMEOUT_MS);
    }
  } catch (error) {
    await disconnectPrinter().catch(noop);
    throw error;
  }
  await disconnectPrinter();
}
