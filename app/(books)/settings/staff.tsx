export { StaffScreen as default } from '../../../src/features/settings/screens/StaffScreen';
