import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useTranslation } from '../../i18n';
import { confirmAction } from '../confirmation';

/**
 * Asks before the user leaves a form that has unsaved changes.
 * Call the returned function after saving and before navigating away.
 */
export function useLeaveGuard(isDirty: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  const confirmDiscard = () =>
    confirmAction({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });

  usePreventRemove(isDirty, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
  };
}
