import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext, type Services } from '../../services';
import type { Session } from '../../sync/types';
import { PreferencesProvider } from '../preferences/PreferencesProvider';
import { SessionContext } from '../session';

export function AppProviders({
  services,
  session,
  children,
}: {
  services: Services;
  session: Session;
  children: ReactNode;
}) {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <SessionContext value={session}>
            <PreferencesProvider>{children}</PreferencesProvider>
          </SessionContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
