import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import type { Services } from '../services';
import { contacts } from './contacts';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { documentServices } from './documents';
import { feedback } from './feedback';
import { files } from './files';
import { createDeviceFirebaseClient } from './firebase';
import { links } from './links';
import { network } from './network';
import { notifications } from './notifications';
import { printingServices } from './printing';
import { scanner } from './scanner';
import { scheduler } from './scheduler';

export function createDeviceServices(): Services {
  return {
    ...documentServices,
    ...printingServices,
    appVersion: Constants.expoConfig?.version ?? '',
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL || null,
    contacts,
    createId: randomUUID,
    databases,
    DatePicker,
    feedback,
    files,
    firebase: createDeviceFirebaseClient(),
    links,
    network,
    notifications,
    scanner,
    scheduler,
    setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    storage: AsyncStorage,
    systemLanguage: getLocales()[0]?.languageCode ?? 'en',
  };
}
