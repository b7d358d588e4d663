export { EstimateEditorScreen as default } from '../../../src/features/estimates/screens/EstimateEditorScreen';
