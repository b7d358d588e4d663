import { useFonts } from 'expo-font';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services';
import { createSession } from './sync/session';
import { FONT_ASSETS } from './theme/fontAssets';

const routeModules = require.context('../app');

// RootLayout hides it. It would otherwise give way to a blank window while the preferences load.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [session] = useState(() => createSession(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services} session={session}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
