import { PermissionsAndroid, Platform } from 'react-native';
import BluetoothClassic from 'react-native-bluetooth-classic';

import type { Printer, SearchableTransport } from '../../services/printing';
import { waitForDuration } from '../wait';

/** Android 12, the first version in which Bluetooth needs a run-time permission. */
const RUNTIME_PERMISSION_API_LEVEL = 31;
const DRAIN_BYTES_PER_MS = 16;
const MIN_DRAIN_MS = 300;
/** A write blocks while the system's buffer is full, which bounds the bytes that can be in flight. */
const MAX_DRAIN_MS = 5000;

async function requestPermission(): Promise<boolean> {
  if (Number(Platform.Version) < RUNTIME_PERMISSION_API_LEVEL) return true;
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

/** Must precede every other call: without the permission, the library throws on a native thread. */
async function enableBluetooth(): Promise<'on' | 'off' | 'denied'> {
  if (!(await BluetoothClassic.isBluetoothAvailable())) return 'off';
  if (!(await requestPermission())) return 'denied';
  // This rejects when the user declines to turn Bluetooth on.
  return BluetoothClassic.requestBluetoothEnabled().then(
    () => 'on',
    () => 'off',
  );
}

function createClassicPrinter(address: string): Printer {
  let sentByteCount = 0;
  return {
    async connect() {
      const state = await enableBluetooth();
      if (state !== 'on') throw new Error(`Cannot connect to ${address}: the Bluetooth state is "${state}"`);
      await BluetoothClassic.connectToDevice(address);
    },
    async printBytes(bytes) {
      await BluetoothClassic.writeToDevice(address, btoa(String.fromCharCode(...bytes)), 'base64');
      sentByteCount += bytes.length;
    },
    async disconnect() {
      // A write resolves once it is buffered, and closing the socket discards the buffer.
      await waitForDuration(Math.min(MIN_DRAIN_MS + sentByteCount / DRAIN_BYTES_PER_MS, MAX_DRAIN_MS));
      await BluetoothClassic.disconnectFromDevice(address);
    },
  };
}

/** Android's serial port profile. It lists paired devices, because a scan needs further permissions. */
export const bluetoothClassicTransport: SearchableTransport = {
  connectTimeoutMs: 20_000,
  createPrinter: createClassicPrinter,
  async findPrinters() {
    const state = await enableBluetooth();
    if (state !== 'on') return { status: state };
    const devices = await BluetoothClassic.getBondedDevices();
    const printers = devices
      .filter((device) => device.type !== 'LOW_ENERGY')
      .map(({ name, address }) => ({ name, address }));
    return { status: 'complete', printers };
  },
  openPairingSettings: () => BluetoothClassic.openBluetoothSettings(),
};
