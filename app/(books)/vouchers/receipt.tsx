export { ReceiptScreen as default } from '../../../src/features/vouchers/screens/MoneyScreen';
