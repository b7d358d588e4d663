import { create as createQrCode } from 'qrcode';

import type { Bitmap } from '../../../../services/printing';

const QUIET_ZONE_MODULES = 4;
const MAX_MODULE_DOTS = 6;
const OPAQUE_BLACK = [0, 0, 0, 255];

/** Draws each module as a whole number of dots, which keeps the code sharp enough to scan. */
export function createQrBitmap(content: string, maxWidthDots: number): Bitmap {
  const { modules } = createQrCode(content, { errorCorrectionLevel: 'M' });
  const moduleCount = modules.size + 2 * QUIET_ZONE_MODULES;
  const moduleDots = Math.min(MAX_MODULE_DOTS, Math.floor(maxWidthDots / moduleCount));
  const sizeDots = moduleCount * moduleDots;
  const data = new Uint8Array(sizeDots * sizeDots * OPAQUE_BLACK.length).fill(255);
  const blackRun = Uint8Array.from(Array.from({ length: moduleDots }, () => OPAQUE_BLACK).flat());

  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    for (let columnIndex = 0; columnIndex < modules.size; columnIndex++) {
      if (!modules.get(rowIndex, columnIndex)) continue;
      const left = (QUIET_ZONE_MODULES + columnIndex) * moduleDots;
      const top = (QUIET_ZONE_MODULES + rowIndex) * moduleDots;
      for (let y = top; y < top + moduleDots; y++) {
        data.set(blackRun, (y * sizeDots + left) * OPAQUE_BLACK.length);
      }
    }
  }
  return { width: sizeDots, height: sizeDots, data };
}
