export { PurchaseScreen as default } from '../../src/features/billing/screens/BillScreen';
