export { ReturnScreen as default } from '../../../src/features/vouchers/screens/ReturnScreen';
