import { Button } from '../../components';
import { useTranslation } from '../../i18n';
import { useSignOut } from '../settings/hooks/useSignOut';

export function RetryActions({ onRetry }: { onRetry: () => Promise<void> }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <>
      <Button variant="header" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      <Button variant="header" icon="log-out-outline" label={t('common.signOut')} onPress={signOut} />
    </>
  );
}
