export { ImportScreen as default } from '../../src/features/importing/screens/ImportScreen';
