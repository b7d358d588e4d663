export { TransferScreen as default } from '../../../src/features/vouchers/screens/TransferScreen';
