import type { PrintingServices } from '../../services/printing';
import { printerTransports } from './transports';

// Skia is large and many receipts never need it, so it stays out of the app's start-up.
const loadRasterizer = async () => (await import('./skiaRasterizer')).skiaRasterizer;

export const printingServices: PrintingServices = {
  printerTransports,
  rasterizer: {
    drawText: async (request) => (await loadRasterizer()).drawText(request),
    drawImage: async (dataUri, maxSize) => (await loadRasterizer()).drawImage(dataUri, maxSize),
  },
};
