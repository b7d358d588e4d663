import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Tarazu',
  slug: 'tarazu',
  scheme: 'tarazu',
  version,
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  plugins: ['expo-router'],
};

export default config;
