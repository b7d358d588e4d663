export { BusinessProfileScreen as default } from '../../../src/features/business/screens/BusinessProfileScreen';
