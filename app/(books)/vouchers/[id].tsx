export { VoucherDetailScreen as default } from '../../../src/features/vouchers/screens/VoucherDetailScreen';
