/** A connection to one thermal printer, used for one job. The caller applies the timeouts. */
export interface Printer {
  connect(): Promise<void>;
  printBytes(bytes: Uint8Array): Promise<void>;
  /** Rejects when bytes may have been lost. It may be called while another call is still pending. */
  disconnect(): Promise<void>;
}

export interface PrinterTransport {
  /** The time allowed for `Printer.connect`, including any system dialog that it opens. */
  connectTimeoutMs: number;
  createPrinter(address: string): Printer;
}

export interface FoundPrinter {
  name: string;
  address: string;
}

export type PrinterSearchResult =
  { status: 'complete'; printers: FoundPrinter[] } | { status: 'denied' } | { status: 'off' };

export interface SearchableTransport extends PrinterTransport {
  findPrinters(): Promise<PrinterSearchResult>;
  /** Present where a printer must be paired in the system's settings before a search lists it. */
  openPairingSettings?(): void;
}

export interface PrinterTransports {
  bt: SearchableTransport;
  /** Null where the platform gives apps no USB access. */
  usb: SearchableTransport | null;
  /** Its addresses have the form "host:port". */
  wifi: PrinterTransport;
}

export type TransportName = keyof PrinterTransports;

/** RGBA pixels, one for each printer dot. */
export interface Bitmap {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface RasterText {
  text: string;
  /** Drawn at the right edge of the first line. */
  trailingText: string;
  isCentered: boolean;
  isBold: boolean;
  fontSizeDots: number;
  widthDots: number;
}

/** Draws what a printer's built-in font cannot, in black on white. */
export interface Rasterizer {
  /** Wraps the text to `widthDots`. */
  drawText(request: RasterText): Promise<Bitmap>;
  /** Scales the image down to fit `maxSize`. Resolves with null when `dataUri` cannot be decoded. */
  drawImage(dataUri: string, maxSize: { width: number; height: number }): Promise<Bitmap | null>;
}

export interface PrintingServices {
  printerTransports: PrinterTransports;
  rasterizer: Rasterizer;
}
