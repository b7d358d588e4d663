import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import chunk from 'lodash/chunk';

import type { Bitmap, Rasterizer } from '../../../../services/printing';
import { createSliceTimer } from '../../../../sync/runtime/slices';
import type { PaperWidthMm } from '../settings';
import { isPrintableAscii, sanitizeText } from './printerText';
import { createQrBitmap } from './qrBitmap';
import type { ReceiptRow, TextRow } from './rows';

const COLUMN_COUNTS: Record<PaperWidthMm, number> = { 58: 32, 80: 48 };
const FONT_SIZES_DOTS: Record<TextRow['emphasis'], number> = { none: 24, bold: 24, large: 38 };
const MAX_LOGO_SIZE_DOTS = { width: 256, height: 144 };
/** Above the midpoint, so that the thin strokes of Indian scripts stay connected. */
const TEXT_THRESHOLD = 160;
/** Images are encoded and sent in bands, which bounds both the work between yields and the printer's buffer. */
const BAND_HEIGHT_DOTS = 48;
const ROWS_PER_FLUSH = 20;

/** Accumulates the bytes of one receipt. */
class ReceiptWriter {
  private readonly encoder: ReceiptPrinterEncoder;
  private readonly parts: Uint8Array[] = [];
  readonly timer = createSliceTimer();

  constructor(
    private readonly columnCount: number,
    private readonly rasterizer: Rasterizer,
  ) {
    this.encoder = new ReceiptPrinterEncoder({
      language: 'esc-pos',
      columns: columnCount,
      imageMode: 'raster',
      newline: '\n',
      feedBeforeCut: 4,
      feedAfterBlock: false,
    }).initialize();
  }

  async writeRow(row: ReceiptRow): Promise<void> {
    switch (row.kind) {
      case 'text':
        return this.writeText({
          ...row,
          text: sanitizeText(row.text),
          trailingText: sanitizeText(row.trailingText),
        });
      case 'rule':
        this.encoder.align('left').line(row.character.repeat(this.columnCount));
        return;
      case 'qrCode':
        return this.writeBitmap(createQrBitmap(row.content, this.encoder.printableWidth));
      case 'image': {
        const bitmap = await this.rasterizer.drawImage(row.dataUri, MAX_LOGO_SIZE_DOTS);
        if (!bitmap) return;
        await this.writeBitmap(bitmap, 'atkinson');
        this.encoder.newline();
      }
    }
  }

  /** Encodes what was written so far, and lets the UI run if the time slice is used. */
  async flush(): Promise<void> {
    this.parts.push(this.encoder.encode());
    if (this.timer.isSliceUsed()) await this.timer.endSlice();
  }

  cutPaper(): Uint8Array {
    this.parts.push(this.encoder.cut('partial').encode());
    const bytes = new Uint8Array(this.parts.reduce((byteCount, part) => byteCount + part.length, 0));
    let offset = 0;
    for (const part of this.parts) {
      bytes.set(part, offset);
      offset += part.length;
    }
    return bytes;
  }

  private async writeText(row: TextRow): Promise<void> {
    const { text, trailingText, isCentered, emphasis } = row;
    if (!text && !trailingText) return;
    if (isPrintableAscii(text + trailingText)) return this.writeAsciiText(row);

    const bitmap = await this.rasterizer.drawText({
      text,
      trailingText,
      isCentered,
      isBold: emphasis !== 'none',
      fontSizeDots: FONT_SIZES_DOTS[emphasis],
      widthDots: this.encoder.printableWidth,
    });
    return this.writeBitmap(bitmap);
  }

  private writeAsciiText({ text, trailingText, isCentered, emphasis }: TextRow): void {
    const minimumLength = trailingText ? text.length + 1 + trailingText.length : text.length;
    const heightScale = emphasis === 'large' ? 2 : 1;
    const widthScale = emphasis === 'large' && 2 * minimumLength <= this.columnCount ? 2 : 1;
    const lineLength = this.columnCount / widthScale;

    this.encoder
      .align(isCentered ? 'center' : 'left')
      .bold(emphasis !== 'none')
      .size(widthScale, heightScale);
    if (!trailingText) {
      this.encoder.line(text);
    } else if (minimumLength <= lineLength) {
      this.encoder.line(text + trailingText.padStart(lineLength - text.length));
    } else {
      this.encoder.line(text).align('right').line(trailingText);
    }
    this.encoder.bold(false).size(1, 1);
  }

  private async writeBitmap(
    { width, height, data }: Bitmap,
    algorithm: 'threshold' | 'atkinson' = 'threshold',
  ): Promise<void> {
    const bytesPerRow = data.length / height;
    for (let top = 0; top < height; top += BAND_HEIGHT_DOTS) {
      const bottom = Math.min(top + BAND_HEIGHT_DOTS, height);
      const band = {
        width,
        height: bottom - top,
        data: data.subarray(top * bytesPerRow, bottom * bytesPerRow),
      };
      this.encoder.align('center').image(band, { algorithm, threshold: TEXT_THRESHOLD });
      await this.flush();
    }
  }
}

/** Returns the ESC/POS bytes that print `rows` and cut the paper. */
export async function encodeReceipt(
  rows: ReceiptRow[],
  widthMm: PaperWidthMm,
  rasterizer: Rasterizer,
): Promise<Uint8Array> {
  const writer = new ReceiptWriter(COLUMN_COUNTS[widthMm], rasterizer);
  // Creating the rows of a long bill has already used the caller's time slice.
  await writer.timer.endSlice();
  for (const batch of chunk(rows, ROWS_PER_FLUSH)) {
    for (const row of batch) await writer.writeRow(row);
    await writer.flush();
  }
  return writer.cutPaper();
}
