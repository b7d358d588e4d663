import type { Membership } from '../../../domain';
import { i18n } from '../../../i18n';

export function describeJoining({ businessName, role }: Membership): string {
  return i18n.t('settings.switching.joined', { name: businessName, role: i18n.t(`common.roles.${role}`) });
}
