export { EstimateListScreen as default } from '../../../src/features/estimates/screens/EstimateListScreen';
