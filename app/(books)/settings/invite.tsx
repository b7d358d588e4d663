export { InviteScreen as default } from '../../../src/features/settings/screens/InviteScreen';
