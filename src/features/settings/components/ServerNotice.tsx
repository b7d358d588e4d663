import { Notice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useIsOnline } from '../../session';

/** Says why a change on the server cannot be made: the device is offline, or the last call failed. */
export function ServerNotice({ errorMessage }: { errorMessage: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline)
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('settings.errors.offline')} />;
  return errorMessage ? <Notice tone="danger" message={errorMessage} /> : null;
}
