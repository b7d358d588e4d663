import type { Scene } from '../scene';
import { ALL_VARIANTS, PHONE_VARIANTS } from '../variants';

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings',
    user: 'owner',
    async run(app) {
      await app.openPath('/settings');
      await app.captureState('main', ALL_VARIANTS);
      await app.pressFirstRow('@example.com');
      await app.captureState('rename');
      await app.closeSheet();
      await app.pressText('About Tarazu');
      await app.captureState('about');
      await app.closeSheet();
      await app.pressButton('Sign out');
      await app.captureState('sign-out');
      await app.closeSheet();

      await app.openPath('/settings/business');
      await app.captureState('business', PHONE_VARIANTS);
      await app.openPath('/settings/sync');
      await app.captureState('sync');
      await app.openPath('/settings/delete-account');
      await app.captureState('delete-account', PHONE_VARIANTS);
    },
  },
  {
    name: 'members',
    user: 'wholesaler',
    async run(app) {
      await app.openPath('/settings/staff');
      await app.waitForText('Counter 2');
      await app.captureState('list', PHONE_VARIANTS);
      await app.pressText('Counter 2');
      await app.captureState('invitation');
      await app.closeSheet();
      await app.pressText(/^Evening counter/);
      await app.captureState('member');
      await app.pressButton('Remove from business');
      await app.captureState('remove');
      await app.returnToHome();

      await app.openPath('/settings/invite');
      await app.pressButton('Send invitation');
      await app.captureState('invite-error', PHONE_VARIANTS);

      await app.openPath('/settings/review');
      await app.captureState('review', PHONE_VARIANTS);
      await app.pressFirstRow('Evening counter');
      await app.captureState('review-entry', PHONE_VARIANTS);
    },
  },
  {
    name: 'businesses',
    user: 'wholesaler',
    async run(app) {
      await app.openPath('/settings');
      await app.captureState('settings');
      await app.pressText('Switch business');
      await app.captureState('switch', PHONE_VARIANTS);
      await app.closeSheet();
      await app.openPath('/settings/delete-account');
      await app.captureState('delete-account');
    },
  },
  {
    name: 'printer',
    user: 'owner',
    async run(app) {
      await app.openPath('/settings/printers');
      await app.captureState('empty');
      await app.pressButton('Add printer');
      await app.captureState('transports');
      await app.pressText('WiFi');
      await app.pressButton('Save printer');
      await app.captureState('wifi-error');
      await app.closeSheet();

      await app.pressButton('Add printer');
      await app.pressText('USB');
      await app.waitForText('No printers found');
      await app.captureState('none-found');
      await app.closeSheets();

      await app.pressButton('Add printer');
      await app.pressText('Bluetooth');
      await app.waitForText('MPT-II');
      await app.captureState('search');
      await app.pressText('MPT-II');
      await app.captureState('list', PHONE_VARIANTS);
    },
  },
];
