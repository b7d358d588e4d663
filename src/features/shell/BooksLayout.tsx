import { Stack } from 'expo-router';

import { renderWithErrorBoundary } from '../../components';
import { useTranslation } from '../../i18n';
import { useLowStockNotifications } from '../items/hooks/useLowStockNotifications';
import { ShareSheetHost } from '../documents/components/ShareSheetHost';
import { BooksContext, useBooks, useBooksState, useIsOnline, useSessionState } from '../session';
import { SwitchBusinessButton } from '../settings/components/SwitchBusinessButton';
import { RetryActions } from './RetryActions';
import { SheetHost } from './SheetHost';
import { StartupScreen } from './StartupScreen';
import { SyncBanner } from './SyncBanner';
import { useStackOptions } from './useStackOptions';
import { useSyncEvents } from './useSyncEvents';

function RestoringScreen() {
  const { t } = useTranslation();
  const books = useBooks();
  const isOnline = useIsOnline();
  return (
    <StartupScreen
      message={t(isOnline ? 'common.sync.restoring' : 'common.sync.restoringOffline')}
      actions={!isOnline && <RetryActions onRetry={() => books.syncNow()} />}
    >
      <SwitchBusinessButton />
    </StartupScreen>
  );
}

function BooksNavigator() {
  const stackOptions = useStackOptions();
  useSyncEvents();
  useLowStockNotifications();
  return (
    <SheetHost>
      <SyncBanner>
        <Stack screenOptions={stackOptions} screenLayout={renderWithErrorBoundary} />
      </SyncBanner>
      <ShareSheetHost />
    </SheetHost>
  );
}

function RestoredBooksNavigator() {
  return useBooksState((state) => state.status.hasRecords) ? <BooksNavigator /> : <RestoringScreen />;
}

/** The layout of every screen that needs an open business. */
export function BooksLayout() {
  const state = useSessionState();
  if (state.phase !== 'ready') return null;
  const { business, member } = state.books.store.getState();
  return (
    <BooksContext key={`${business.id}/${member.role}`} value={state.books}>
      <RestoredBooksNavigator />
    </BooksContext>
  );
}
