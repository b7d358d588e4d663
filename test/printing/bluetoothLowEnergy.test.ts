import { NativeModules } from 'react-native';

import { bluetoothLowEnergyTransport } from '../../src/device/printing/bluetoothLowEnergy';
import { sendJob } from '../../src/features/printing/services/sendJob';
import { runWithAllTimers } from './support/timers';

// The library's own JavaScript runs, over a stand-in for its native module.
jest.mock('react-native', () => ({ NativeModules: { BleManager: {} } }));

const ADDRESS = '0F6C3B52-7A1E-4C55-9B0D-3E8A1D2C4F60';
const nativeModule = NativeModules.BleManager;

/** A native method passes its results to the callback that is its last argument. */
const createNativeMethod = (...results) => jest.fn((...parameters) => parameters.at(-1)(...results));

function setCharacteristic(characteristic, properties) {
  const characteristics = [
    { service: '1800', characteristic: '2a00', properties: { Write: 'Write' } },
    { service: '18f0', characteristic, properties },
  ];
  nativeModule.retrieveServices = createNativeMethod(null, { characteristics });
}

const findPrinters = () => runWithAllTimers(bluetoothLowEnergyTransport.findPrinters());
const printBytes = () =>
  runWithAllTimers(sendJob(bluetoothLowEnergyTransport, ADDRESS, Uint8Array.of(1, 255)));

beforeEach(() => {
  jest.useFakeTimers();
  for (const name of [
    'start',
    'scan',
    'stopScan',
    'connect',
    'write',
    'writeWithoutResponse',
    'disconnect',
  ]) {
    nativeModule[name] = createNativeMethod();
  }
  nativeModule.checkState = createNativeMethod('on');
  nativeModule.onDidUpdateState = jest.fn(() => ({ remove: jest.fn() }));
  nativeModule.getMaximumWriteValueLengthForWithoutResponse = createNativeMethod(null, 101);
  nativeModule.getDiscoveredPeripherals = createNativeMethod(null, [
    { id: 'far', name: 'RPP02N', rssi: -80 },
    { id: 'unnamed', rssi: -30 },
    { id: 'near', name: 'MPT-II', rssi: -40 },
  ]);
  setCharacteristic('2af1', { Write: 'Write' });
});
afterEach(() => jest.useRealTimers());

it('lists named peripherals, nearest first', async () => {
  expect((await findPrinters()).printers).toEqual([
    { name: 'MPT-II', address: 'near' },
    { name: 'RPP02N', address: 'far' },
  ]);
});

it.each([
  ['unauthorized', 'denied'],
  ['off', 'off'],
])('reports the state "%s" as "%s"', async (state, status) => {
  nativeModule.checkState = createNativeMethod(state);

  expect(await findPrinters()).toEqual({ status });
});

it('waits for the answer to the permission dialog', async () => {
  nativeModule.checkState = createNativeMethod('unknown');
  nativeModule.onDidUpdateState = (listener) => {
    setTimeout(() => listener({ state: 'on' }), 10_000);
    return { remove: jest.fn() };
  };

  expect((await findPrinters()).status).toBe('complete');
});

it('writes to the printer characteristic in packets of the negotiated size', async () => {
  await printBytes();

  expect(nativeModule.write).toHaveBeenCalledWith(
    ADDRESS,
    '18f0',
    '2af1',
    [1, 255],
    101,
    expect.any(Function),
  );
});

it('writes without a response when the characteristic supports nothing else', async () => {
  setCharacteristic('2af1', { WriteWithoutResponse: 'WriteWithoutResponse' });

  await printBytes();

  expect(nativeModule.writeWithoutResponse.mock.calls[0].slice(0, 4)).toEqual([
    ADDRESS,
    '18f0',
    '2af1',
    [1, 255],
  ]);
});

it('writes nothing to a peripheral that is not a printer', async () => {
  setCharacteristic('2a06', { Write: 'Write' });

  expect((await printBytes()).message).toContain('no known printer characteristic');
  expect(nativeModule.write).not.toHaveBeenCalled();
});

it('cancels a connection that never completes', async () => {
  nativeModule.connect = jest.fn();

  expect((await printBytes()).message).toContain('timeoutMs');
  expect(nativeModule.disconnect).toHaveBeenCalledTimes(1);
});
