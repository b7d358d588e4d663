import type { PrintingServices } from '../../../src/services/printing';

export const printingServices: PrintingServices = {};
