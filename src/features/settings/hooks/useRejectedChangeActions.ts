import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { confirmAction } from '../../../components';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import type { RejectedChange } from '../../../sync/types';
import { getSaveErrorMessage, useBooks } from '../../session';
import { describeChange } from '../services/changeDescriptions';
import { isOwnerDecision, type Correction } from '../services/corrections';

export type RejectedChangeActions = ReturnType<typeof useRejectedChangeActions>;

export function useRejectedChangeActions() {
  const books = useBooks();
  const { feedback } = useServices();
  const reenteredKeyRef = useRef<string | null>(null);
  const showError = useCallback(
    (error: unknown) => feedback.showToast(getSaveErrorMessage(error)),
    [feedback],
  );

  // Retrying a change that was also entered again would post it twice, so ask on return from the editor.
  useFocusEffect(
    useCallback(() => {
      const key = reenteredKeyRef.current;
      reenteredKeyRef.current = null;
      if (key === null) return;
      confirmAction({
        title: i18n.t('settings.changes.enteredTitle'),
        message: i18n.t('settings.changes.enteredMessage'),
        confirmLabel: i18n.t('settings.changes.enteredConfirm'),
        cancelLabel: i18n.t('settings.changes.enteredCancel'),
      })
        .then((isConfirmed) => (isConfirmed ? books.discardRejectedChange(key) : undefined))
        .catch(showError);
    }, [books, showError]),
  );

  function correctChange({ key }: RejectedChange, { kind, href }: Correction): void {
    if (kind === 'enterAgain' || kind === 'importAgain') reenteredKeyRef.current = key;
    router.push(href);
  }

  async function discardChange({ key, change, reason }: RejectedChange): Promise<void> {
    const isConfirmed = await confirmAction({
      title: i18n.t('settings.changes.discardTitle', { title: describeChange(change).title }),
      message: i18n.t(
        `settings.changes.${isOwnerDecision(reason) ? 'discardReviewedMessage' : 'discardMessage'}`,
      ),
      confirmLabel: i18n.t('settings.changes.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await books.discardRejectedChange(key).catch(showError);
  }

  const retryChange = ({ key }: RejectedChange) => books.retryRejectedChange(key).catch(showError);

  return { correctChange, discardChange, retryChange };
}
