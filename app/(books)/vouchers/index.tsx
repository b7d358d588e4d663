export { VouchersScreen as default } from '../../../src/features/vouchers/screens/VouchersScreen';
