export { usePrintReceipt } from './hooks/usePrintReceipt';
