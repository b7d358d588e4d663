import { execFileSync } from 'node:child_process';

function runAutolinking(command, platform) {
  const parameters = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync('npx', parameters, { encoding: 'utf8' }));
}

it.each([
  ['android', 'react-native-bluetooth-classic'],
  ['ios', 'react-native-ble-manager'],
])('links one Bluetooth package on %s: %s', (platform, packageName) => {
  const { dependencies } = runAutolinking('react-native-config', platform);

  expect(Object.keys(dependencies).filter((name) => /-(bluetooth|ble)-/.test(name))).toEqual([packageName]);
});

it('links the USB printer module on Android', () => {
  const { modules } = runAutolinking('resolve', 'android');

  expect(modules.map((module) => module.packageName)).toContain('usb-printer');
});
