import sum from 'lodash/sum';

import type { SheetRow } from '../table/sheetRows';

/** A 12-digit UPC without its leading zero. */
const SHORT_UPC = /^[1-9]\d{10}$/;

/** The GS1 check: the digits, weighted 1 and 3 in turn from the right, add up to a multiple of 10. */
function hasValidCheckDigit(barcode: string): boolean {
  return (
    sum([...barcode].reverse().map((digit, index) => Number(digit) * (index % 2 === 0 ? 1 : 3))) % 10 === 0
  );
}

/**
 * Returns a function that restores the zero that Excel drops from a UPC. A shop's own 11-digit code
 * passes the check one time in ten, so nothing is restored when any such code in the column fails it.
 */
export function createBarcodeRestorer(rows: SheetRow[], columnIndex: number | undefined) {
  const hasOwnCodes =
    columnIndex !== undefined &&
    rows.some(({ cells }) => {
      const barcode = cells[columnIndex] ?? '';
      return barcode.length === 11 && SHORT_UPC.test(barcode) && !hasValidCheckDigit(barcode);
    });
  return (barcode: string) =>
    !hasOwnCodes && SHORT_UPC.test(barcode) && hasValidCheckDigit(barcode) ? `0${barcode}` : barcode;
}
