import type { PrintingServices } from '../../../services/printing';
import { createMutex } from '../../../sync/runtime/mutex';
import { encodeReceipt } from './receipt/encodeReceipt';
import type { ReceiptRow } from './receipt/rows';
import { sendJob } from './sendJob';
import type { SavedPrinter } from './settings';

const jobMutex = createMutex();

/** Prints after every earlier job has ended. Rejects on any failure. */
export function printRows(
  services: PrintingServices,
  printer: SavedPrinter,
  rows: ReceiptRow[],
): Promise<void> {
  return jobMutex.runExclusive(async () => {
    const transport = services.printerTransports[printer.transport];
    if (!transport) throw new Error(`This platform has no transport "${printer.transport}"`);
    const bytes = await encodeReceipt(rows, printer.widthMm, services.rasterizer);
    await sendJob(transport, printer.address, bytes);
  });
}
