export { InvoiceScreen as default } from '../../../src/features/documents/screens/InvoiceScreen';
