export { PartyDetailScreen as default } from '../../../src/features/parties/screens/PartyDetailScreen';
