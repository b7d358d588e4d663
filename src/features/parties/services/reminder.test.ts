import { i18n } from '../../../i18n';
import { createReminderText } from './reminder';

afterEach(() => i18n.changeLanguage('en'));

it('leaves out UPI for a shop without a UPI id', () => {
  expect(createReminderText({ name: 'Sample Stores', upiId: '' }, 'Corner Bakery', 4_820_000)).toBe(
    'Namaste Corner Bakery, a friendly reminder from Sample Stores: ₹48,200 is due on your account.\n\nThank you.',
  );
});

it('is written in the app’s language', async () => {
  await i18n.changeLanguage('hi');

  const text = createReminderText({ name: 'Sample Stores', upiId: 'sample@bank' }, 'Corner Bakery', 60_000);

  expect(text).toMatch(/₹600 बाकी हैं.*sample@bank/s);
});
