export { EstimateScreen as default } from '../../../src/features/estimates/screens/EstimateScreen';
