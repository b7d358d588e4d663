export { AccountsScreen as default } from '../../../src/features/accounts/screens/AccountsScreen';
