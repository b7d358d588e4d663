import { i18n } from '../../i18n';
import { confirmAction } from '../confirmation';

/** Resolves with true when the user agrees to lose a form's unsaved changes. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: i18n.t('common.discard.title'),
    message: i18n.t('common.discard.message'),
    confirmLabel: i18n.t('common.discard.confirm'),
    cancelLabel: i18n.t('common.discard.cancel'),
    isDestructive: true,
  });
}
