export { JournalScreen as default } from '../../../src/features/vouchers/screens/JournalScreen';
