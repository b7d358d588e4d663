import { View } from 'react-native';

import { createDeviceDependencies } from '../../dev/node/device';
import { createFakeDocumentServices } from './documents';
import { createFakePrintingServices } from './printing';

/** Real Firebase emulators and SQLite, with a `jest.fn` for each device capability. */
export function createTestServices() {
  return {
    ...createDeviceDependencies(),
    ...createFakeDocumentServices(),
    ...createFakePrintingServices(),
    appVersion: '1.0.0',
    privacyPolicyUrl: 'https://example.com/privacy',
    contacts: { pickContact: jest.fn().mockResolvedValue({ status: 'cancelled' }) },
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    feedback: { showToast: jest.fn(), vibrate: jest.fn() },
    links: { openUrl: jest.fn().mockResolvedValue(true), openSystemSettings: jest.fn() },
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(true),
      show: jest.fn().mockResolvedValue(undefined),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    scanner: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      Viewfinder: (props) => <View testID="viewfinder" {...props} />,
    },
    setNativeTheme: jest.fn(),
    systemLanguage: 'en',
  };
}
