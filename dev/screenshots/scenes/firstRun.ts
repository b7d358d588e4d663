import { REPORT_NAMES } from '../../../src/features/reports/model';
import { createUniqueEmail, getSignInCode } from '../../mail/inbox';
import type { Scene } from '../scene';
import { ALL_VARIANTS, PHONE_VARIANTS } from '../variants';

const EMPTY_SCREENS = [
  'items',
  'parties',
  'vouchers',
  'estimates',
  'bill',
  'purchase',
  'accounts/cash',
  'settings/staff',
  'settings/review',
];

export const FIRST_RUN_SCENES: Scene[] = [
  {
    name: 'sign-in',
    user: null,
    async run(app) {
      const email = createUniqueEmail();
      await app.waitForText('Send code');
      await app.captureState('email', ALL_VARIANTS);
      await app.pressButton('Send code');
      await app.captureState('email-error');

      await app.fillField('E-mail address', email);
      await app.page.context().setOffline(true);
      await app.pressButton('Send code');
      await app.waitForText(/^Can't reach server/);
      await app.captureState('offline');
      await app.page.context().setOffline(false);
      await app.pressButton('Send code');
      await app.waitForText('Enter your code');
      const code = await getSignInCode(email);
      await app.fillField('6-digit code', code === '482913' ? '482914' : '482913');
      await app.waitForText(/^That code is wrong/);
      await app.captureState('wrong-code', PHONE_VARIANTS);

      await app.fillField('6-digit code', code);
      await app.waitForText('Set up your business');
      await app.captureState('setup', ALL_VARIANTS);
      await app.pressButton('Create business');
      await app.captureState('setup-error');
      await app.pressButton('State');
      await app.captureState('setup-states');
      await app.closeSheets();
      await app.pressText('Logo, bill numbers, UPI and bank');
      await app.page.getByLabel('UPI id').scrollIntoViewIfNeeded();
      await app.captureState('setup-details');
    },
  },
  {
    name: 'empty',
    user: 'newOwner',
    async run(app) {
      await app.captureState('home', ALL_VARIANTS);

      for (const name of EMPTY_SCREENS) {
        await app.openPath(`/${name}`);
        await app.captureState(name.replace('/', '-'));
        await app.returnToHome();
      }

      await app.openPath('/bill');
      await app.pressText('GST');
      await app.captureState('gst-registration');
      await app.closeSheet();
      await app.openPath('/no-such-page');
      await app.captureState('not-found');
    },
  },
  {
    name: 'empty-report',
    user: 'newOwner',
    async run(app) {
      await app.openPath('/reports/gstr-1');
      await app.captureState('without-gstin');
      await app.pressButton('Add GSTIN');
      await app.fillField('GSTIN', '27AAPFU0939F1ZV');
      await app.pressButton('Save');
      await app.captureState('registration-change');
      await app.pressButton('Change registration');
      await app.returnToHome();

      for (const name of REPORT_NAMES) {
        await app.openPath(`/reports/${name}`);
        await app.captureState(name);
        await app.returnToHome();
      }
    },
  },
];
