export { usePrintReceipt } from './services/usePrintReceipt';
