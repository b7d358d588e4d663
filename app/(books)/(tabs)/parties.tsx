export { PartiesScreen as default } from '../../../src/features/parties/screens/PartiesScreen';
