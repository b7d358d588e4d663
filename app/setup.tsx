export { BusinessSetupScreen as default } from '../src/features/business/screens/BusinessSetupScreen';
