export { PrintersScreen as default } from '../../../src/features/printing/screens/PrintersScreen';
