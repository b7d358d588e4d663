import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { bluetoothClassicTransport } from '../../src/device/printing/bluetoothClassic';
import { sendJob } from '../../src/features/printing/services/sendJob';

// The library's own JavaScript runs, over a stand-in for its native module.
jest.mock('react-native', () => ({
  NativeEventEmitter: class {},
  NativeModules: { RNBluetoothClassic: {} },
  PermissionsAndroid: { PERMISSIONS: { BLUETOOTH_CONNECT: 'connect' }, RESULTS: { GRANTED: 'granted' } },
  Platform: { OS: 'android' },
}));

const ADDRESS = '66:22:B3:5C:91:E4';
const nativeModule = NativeModules.RNBluetoothClassic;

beforeEach(() => {
  jest.useFakeTimers();
  Platform.Version = 34;
  PermissionsAndroid.request = jest.fn().mockResolvedValue('granted');
  Object.assign(nativeModule, {
    isBluetoothAvailable: jest.fn().mockResolvedValue(true),
    requestBluetoothEnabled: jest.fn().mockResolvedValue(true),
    getBondedDevices: jest.fn().mockResolvedValue([
      { name: 'MPT-II', address: ADDRESS, type: 'DUAL' },
      { name: 'Fitness band', address: '11:22:33:44:55:66', type: 'LOW_ENERGY' },
    ]),
    connectToDevice: jest.fn().mockResolvedValue({ address: ADDRESS }),
    writeToDevice: jest.fn().mockResolvedValue(true),
    disconnectFromDevice: jest.fn().mockResolvedValue(true),
  });
});
afterEach(() => jest.useRealTimers());

it('lists the paired devices that have Bluetooth Classic', async () => {
  expect(await bluetoothClassicTransport.findPrinters()).toEqual({
    status: 'complete',
    printers: [{ name: 'MPT-II', address: ADDRESS }],
  });
});

it('reports a refused permission without using the adapter', async () => {
  PermissionsAndroid.request.mockResolvedValue('never_ask_again');

  expect(await bluetoothClassicTransport.findPrinters()).toEqual({ status: 'denied' });
  expect(nativeModule.requestBluetoothEnabled).not.toHaveBeenCalled();
});

it('does not connect without the permission', async () => {
  PermissionsAndroid.request.mockResolvedValue('denied');

  await expect(bluetoothClassicTransport.createPrinter(ADDRESS).connect()).rejects.toThrow('"denied"');
  expect(nativeModule.connectToDevice).not.toHaveBeenCalled();
});

it('asks for no permission before Android 12', async () => {
  Platform.Version = 30;

  await bluetoothClassicTransport.findPrinters();

  expect(PermissionsAndroid.request).not.toHaveBeenCalled();
});

it('reports that Bluetooth is off when the user declines to turn it on', async () => {
  nativeModule.requestBluetoothEnabled.mockRejectedValue(new Error('User did not enable Bluetooth'));

  expect(await bluetoothClassicTransport.findPrinters()).toEqual({ status: 'off' });
});

it('writes all 256 byte values unchanged', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  await bluetoothClassicTransport.createPrinter(ADDRESS).printBytes(bytes);

  expect(nativeModule.writeToDevice).toHaveBeenCalledWith(ADDRESS, Buffer.from(bytes).toString('base64'));
});

it('waits 1,300 ms for 16,000 buffered bytes before it disconnects', async () => {
  const job = sendJob(bluetoothClassicTransport, ADDRESS, new Uint8Array(16_000));

  await jest.advanceTimersByTimeAsync(1299);
  expect(nativeModule.disconnectFromDevice).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await job;
  expect(nativeModule.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});
