import { router } from 'expo-router';

import { LinkNotice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useHeldVouchers } from '../hooks/useHeldVouchers';

/** Links to the vouchers that wait for the owner's decision. It renders nothing while there are none. */
export function HeldVouchersNotice() {
  const { t } = useTranslation();
  const { heldCount } = useHeldVouchers();
  if (heldCount === 0) return null;
  return (
    <LinkNotice
      tone="warning"
      message={t('settings.held.notice', { count: heldCount })}
      hint={t('settings.held.review')}
      onPress={() => router.push(routes.heldVouchers)}
    />
  );
}
