import { Linking } from 'react-native';

import type { Links } from '../services/links';

export const links: Links = {
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSystemSettings: () => Linking.openSettings(),
};
