import type { PrinterTransports } from '../../services/printing';

/** Each platform has its own file, because importing a native module that is not linked throws. */
export const printerTransports: PrinterTransports;
