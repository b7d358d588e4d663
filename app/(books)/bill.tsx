export { BillScreen as default } from '../../src/features/billing/screens/BillScreen';
