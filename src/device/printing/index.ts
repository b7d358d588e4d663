import type { PrintingServices } from '../../services/printing';

export const printingServices: PrintingServices = {};
