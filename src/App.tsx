import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { AppProviders } from './features/shell/AppProviders';
import type { Services } from './services';
import { createSession } from './sync/session';
import { FONT_ASSETS } from './theme/fontAssets';

const routeModules = require.context('../app');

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
