import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { version } from '../../package.json';
import type { Services } from '../../src/services';
import { connectToEmulators, createFirebaseClient } from '../../src/services/firebase';
import { systemScheduler } from '../../src/services/scheduler';
import { DEMO_FIREBASE_OPTIONS } from '../ports';
import { databases } from './standIns/databases';
import { DatePicker } from './standIns/DatePicker';
import { documentServices } from './standIns/documents';
import { files } from './standIns/files';
import { network } from './standIns/network';
import { printingServices } from './standIns/printing';
import { scanner } from './standIns/scanner';
import { showToast } from './standIns/toast';

export function createPreviewServices(): Services {
  const firebase = createFirebaseClient(DEMO_FIREBASE_OPTIONS, browserLocalPersistence);
  connectToEmulators(firebase, '127.0.0.1');

  return {
    ...documentServices,
    ...printingServices,
    appVersion: version,
    privacyPolicyUrl: 'https://example.com/privacy',
    contacts: { pickContact: async () => ({ status: 'denied' }) },
    createId: randomUUID,
    databases,
    DatePicker,
    feedback: { showToast, vibrate: () => {} },
    files,
    firebase,
    links: {
      openUrl: async (url) => {
        showToast(`A phone would open ${decodeURIComponent(url)}`);
        return true;
      },
      openSystemSettings: async () => showToast('A phone would open its settings'),
    },
    network,
    notifications: {
      requestPermission: async () => true,
      show: async ({ title, body }) => showToast(`${title}: ${body}`),
      subscribeToTaps: () => () => {},
    },
    scanner,
    scheduler: systemScheduler,
    setNativeTheme: () => {},
    storage: AsyncStorage,
    systemLanguage: navigator.language.slice(0, 2),
  };
}
