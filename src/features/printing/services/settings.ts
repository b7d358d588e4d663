import type { TransportName } from '../../../services/printing';

export const PAPER_WIDTHS_MM = [58, 80] as const;
export type PaperWidthMm = (typeof PAPER_WIDTHS_MM)[number];

export interface SavedPrinter {
  id: string;
  name: string;
  transport: TransportName;
  address: string;
  widthMm: PaperWidthMm;
}

export type NewPrinter = Pick<SavedPrinter, 'name' | 'transport' | 'address'>;

export interface PrinterSettings {
  printers: SavedPrinter[];
  defaultPrinterId: string | null;
  printsAfterSale: boolean;
}

export const INITIAL_SETTINGS: PrinterSettings = {
  printers: [],
  defaultPrinterId: null,
  printsAfterSale: false,
};

export function getDefaultPrinter({ printers, defaultPrinterId }: PrinterSettings): SavedPrinter | undefined {
  return printers.find((printer) => printer.id === defaultPrinterId) ?? printers[0];
}

export function findPrinter(
  settings: PrinterSettings,
  transport: TransportName,
  address: string,
): SavedPrinter | undefined {
  return settings.printers.find((printer) => printer.transport === transport && printer.address === address);
}

export function updatePrinter(
  settings: PrinterSettings,
  id: string,
  fields: Partial<Pick<SavedPrinter, 'name' | 'widthMm'>>,
): PrinterSettings {
  const printers = settings.printers.map((printer) =>
    printer.id === id ? { ...printer, ...fields } : printer,
  );
  return { ...settings, printers };
}

/** Adding a printer that is already saved only renames it. */
export function addPrinter(settings: PrinterSettings, id: string, printer: NewPrinter): PrinterSettings {
  const existing = findPrinter(settings, printer.transport, printer.address);
  if (existing) return updatePrinter(settings, existing.id, { name: printer.name });
  // A 58 mm layout is legible on either paper, while an 80 mm layout is garbled on the narrow one.
  return { ...settings, printers: [...settings.printers, { ...printer, id, widthMm: 58 }] };
}

export function removePrinter(settings: PrinterSettings, id: string): PrinterSettings {
  return { ...settings, printers: settings.printers.filter((printer) => printer.id !== id) };
}
