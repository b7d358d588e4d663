import { useFonts } from 'expo-font';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services';
import { createMutex } from './sync/runtime/mutex';
import { createSession } from './sync/session';
import { FONT_ASSETS } from './theme/fontAssets';

const routeModules = require.context('../app');

// RootLayout hides it. It would otherwise give way to a blank window while the preferences load.
void SplashScreen.preventAutoHideAsync();

// Android can recreate the activity in the same process. The next session must not open the books until the
// previous one has closed them.
const sessionMutex = createMutex();

export function App({ services }: { services: Services }) {
  const [session] = useState(() => createSession(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    void sessionMutex.runExclusive(session.start);
    return () => void sessionMutex.runExclusive(session.stop);
  }, [session]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <AppProviders services={services} session={session}>
      <ExpoRoot context={routeModules} />
    </AppProviders>
  );
}
