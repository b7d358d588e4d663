import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const FIREBASE_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-tarazu',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

function runExpoConfig(environment, flags = []) {
  const options = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  return spawnSync('npx', ['expo', 'config', '--type', 'introspect', ...flags], {
    encoding: 'utf8',
    env: { ...process.env, ...options, ...FIREBASE_ENVIRONMENT, ...environment },
  });
}

const getAttribute = (name) => (element) => element.$[`android:${name}`];

let config;
let android;
let ios;

beforeAll(() => {
  const { status, stdout } = runExpoConfig({ EAS_BUILD_PROFILE: 'production' }, ['--json']);
  if (status !== 0)
    throw new Error(`expo config exited with status ${status}; run it without --json to see why`);
  config = JSON.parse(stdout);
  ({ android, ios } = config._internal.modResults);
});

describe('a release build', () => {
  it('has the same application id on both platforms', () => {
    expect([config.android.package, config.ios.bundleIdentifier]).toEqual(['in.tarazu.app', 'in.tarazu.app']);
  });

  it.each([{ EAS_BUILD_PROFILE: 'production' }, { NODE_ENV: 'production' }])(
    'fails and names a missing Firebase variable under %j',
    (environment) => {
      const { status, stderr } = runExpoConfig({ ...environment, EXPO_PUBLIC_FIREBASE_APP_ID: '' });

      expect(status).not.toBe(0);
      expect(stderr).toContain('requires these environment variables: EXPO_PUBLIC_FIREBASE_APP_ID');
    },
  );

  it('has a 1,024-pixel icon without transparency, as the App Store requires', () => {
    const png = readFileSync(config.icon);
    const opaqueRgbColorType = 2;

    expect([png.readUInt32BE(16), png.readUInt32BE(20), png[25]]).toEqual([1024, 1024, opaqueRgbColorType]);
  });
});

describe('Android', () => {
  const listPermissions = ({ isBlocked }) =>
    android.manifest.manifest['uses-permission']
      .filter((element) => (element.$['tools:node'] === 'remove') === isBlocked)
      .map(getAttribute('name'))
      .map((name) => name.replace('android.permission.', ''))
      .sort();

  it('requests only the permissions that the app uses', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'BLUETOOTH_CONNECT',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CONTACTS',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the location, scanning, microphone and contact-writing permissions of libraries', () => {
    expect(listPermissions({ isBlocked: true })).toEqual(
      expect.arrayContaining(['ACCESS_FINE_LOCATION', 'BLUETOOTH_SCAN', 'RECORD_AUDIO', 'WRITE_CONTACTS']),
    );
  });

  it('installs on a device without a camera or Bluetooth', () => {
    const optionalFeatures = android.manifest.manifest['uses-feature']
      .filter((element) => getAttribute('required')(element) === 'false')
      .map(getAttribute('name'));

    expect(optionalFeatures).toEqual(
      expect.arrayContaining(['android.hardware.camera', 'android.hardware.bluetooth']),
    );
  });

  it('is excluded from system backups', () => {
    expect(android.manifest.manifest.application.map(getAttribute('allowBackup'))).toEqual(['false']);
  });

  it('raises the AsyncStorage limit to 512 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    });
  });

  it('can detect WhatsApp and WhatsApp Business', () => {
    const [queries] = android.manifest.manifest.queries;

    expect(queries.package.map(getAttribute('name'))).toEqual(['com.whatsapp', 'com.whatsapp.w4b']);
  });
});

describe('iOS', () => {
  const listPermissionKeys = () =>
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort();

  it('explains each permission that the app uses, and declares no other', () => {
    expect(Object.fromEntries(listPermissionKeys().map((key) => [key, ios.infoPlist[key]]))).toEqual({
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('print receipts'),
      NSCameraUsageDescription: expect.stringContaining('scan barcodes'),
      NSContactsUsageDescription: expect.stringContaining('name and number'),
      NSLocalNetworkUsageDescription: expect.stringContaining('WiFi printer'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('payment proofs'),
    });
  });

  it('has each explanation in Hindi', () => {
    const hindi = JSON.parse(readFileSync(config.locales.hi, 'utf8'));

    expect(Object.keys(hindi.ios).sort()).toEqual(listPermissionKeys());
  });

  it('has no push entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('can detect WhatsApp', () => {
    expect(ios.infoPlist.LSApplicationQueriesSchemes).toContain('whatsapp');
  });

  it('runs in landscape on an iPad', () => {
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
