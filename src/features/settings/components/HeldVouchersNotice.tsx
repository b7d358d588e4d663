import { router } from 'expo-router';

import { Icon, Notice, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useHeldVouchers } from '../hooks/useHeldVouchers';

/** Links to the vouchers that wait for the owner's decision. It renders nothing while there are none. */
export function HeldVouchersNotice() {
  const { t } = useTranslation();
  const { heldCount } = useHeldVouchers();
  if (heldCount === 0) return null;
  return (
    <Touchable accessibilityHint={t('settings.held.review')} onPress={() => router.push(routes.heldVouchers)}>
      <Notice
        tone="warning"
        message={t('settings.held.notice', { count: heldCount })}
        trailing={<Icon name="chevron-forward" size={18} color="warning" />}
      />
    </Touchable>
  );
}
