export { AccountLedgerScreen as default } from '../../../src/features/accounts/screens/AccountLedgerScreen';
