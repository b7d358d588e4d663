import { useEffect } from 'react';
import { AppState } from 'react-native';

import { i18n } from '../../i18n';
import { useServices } from '../../services';
import { useBooks } from '../session';
import { describeRefusal } from '../settings/services/changeDescriptions';

/** Shows a toast for each refused change, and syncs when the app returns to the foreground. */
export function useSyncEvents(): void {
  const books = useBooks();
  const { feedback } = useServices();

  useEffect(
    () =>
      books.subscribe((event) => {
        if (event.type !== 'changeRefused') return;
        feedback.showToast(i18n.t('common.sync.refused', { reason: describeRefusal(event.rejected) }));
      }),
    [books, feedback],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void books.syncNow();
    });
    return () => subscription.remove();
  }, [books]);
}
