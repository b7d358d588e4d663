export { ReportScreen as default } from '../../../src/features/reports/screens/ReportScreen';
