import { useEffect, useRef } from 'react';

import { i18n } from '../../i18n';
import { confirmAction } from '../confirmation';

/** Returns a function that resolves with true when the user agrees to lose a form's unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const controllerRef = useRef<AbortController>(null);
  // A save that finishes while the confirmation is open unmounts the form, and leaves nothing to discard.
  useEffect(() => () => controllerRef.current?.abort(), []);

  return function confirmDiscard() {
    controllerRef.current = new AbortController();
    return confirmAction({
      title: i18n.t('common.discard.title'),
      message: i18n.t('common.discard.message'),
      confirmLabel: i18n.t('common.discard.confirm'),
      cancelLabel: i18n.t('common.discard.cancel'),
      isDestructive: true,
      signal: controllerRef.current.signal,
    });
  };
}
