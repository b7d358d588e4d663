import type { SavedPrinter } from '../settings';
import { createCenteredRow, createTextRow, type ReceiptRow } from './rows';

/** The lines of stars show whether the paper width is right, and the Hindi line whether images print. */
export function createTestPageRows(businessName: string, printer: SavedPrinter): ReceiptRow[] {
  const starsRow: ReceiptRow = { kind: 'rule', character: '*' };
  return [
    createCenteredRow(businessName, 'large'),
    createCenteredRow('TEST PRINT', 'bold'),
    starsRow,
    createTextRow(`Printer: ${printer.name}`),
    createTextRow('Paper width', `${printer.widthMm} mm`),
    starsRow,
    createCenteredRow('Your printer is ready'),
    createCenteredRow('आपका प्रिंटर तैयार है'),
  ];
}
