export { PaymentScreen as default } from '../../../src/features/vouchers/screens/MoneyScreen';
