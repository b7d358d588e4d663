import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { renderWithErrorBoundary } from '../../components';
import { useTranslation } from '../../i18n';
import { useSession, useSessionState } from '../session';
import { RetryActions } from './RetryActions';
import { StartupScreen } from './StartupScreen';
import { useSessionEvents } from './useSessionEvents';
import { useStackOptions } from './useStackOptions';

function RootNavigator() {
  const { t } = useTranslation();
  const session = useSession();
  const state = useSessionState();
  const stackOptions = useStackOptions();
  useSessionEvents();

  if (state.phase === 'starting' || state.phase === 'opening') return <StartupScreen />;
  if (state.phase === 'failed') {
    const message = t(state.cause === 'network' ? 'common.serverUnreachable' : 'common.sync.storageFailed');
    return <StartupScreen message={message} actions={<RetryActions onRetry={() => session.start()} />} />;
  }

  return (
    <Stack screenOptions={stackOptions} screenLayout={renderWithErrorBoundary}>
      <Stack.Protected guard={state.phase === 'ready'}>
        <Stack.Screen name="(books)" />
      </Stack.Protected>
      <Stack.Protected guard={state.phase === 'needsBusiness'}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={state.phase === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout() {
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);

  return (
    <>
      <StatusBar style="light" />
      <RootNavigator />
    </>
  );
}
