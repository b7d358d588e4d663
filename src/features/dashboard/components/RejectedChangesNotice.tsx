import { router } from 'expo-router';

import { LinkNotice } from '../../../components';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import { useBooksState } from '../../session';

/** Links to the changes that the server refused. It renders nothing while there are none. */
export function RejectedChangesNotice() {
  const { t } = useTranslation();
  const count = useBooksState((state) => state.rejectedChanges.length);
  if (count === 0) return null;
  return (
    <LinkNotice
      tone="danger"
      message={t('dashboard.rejected', { count })}
      hint={t('settings.sync.title')}
      onPress={() => router.push(routes.syncStatus)}
    />
  );
}
