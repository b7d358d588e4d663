export { HeldVouchersScreen as default } from '../../../src/features/settings/screens/HeldVouchersScreen';
