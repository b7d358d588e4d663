import { formatRupees, type BusinessProfile } from '../../../domain';
import { i18n } from '../../../i18n';

/** The payment reminder, in the app's language. */
export function createReminderText(
  business: Pick<BusinessProfile, 'name' | 'upiId'>,
  partyName: string,
  duePaise: number,
): string {
  const paragraphs = [
    i18n.t('parties.reminder.due', { name: partyName, shop: business.name, amount: formatRupees(duePaise) }),
    business.upiId && i18n.t('parties.reminder.upi', { upiId: business.upiId }),
    i18n.t('parties.reminder.thanks'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
