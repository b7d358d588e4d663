import once from 'lodash/once';
import orderBy from 'lodash/orderBy';
import BleManager, { BleState, type Characteristic } from 'react-native-ble-manager';

import type { Printer, SearchableTransport } from '../../services/printing';
import { waitForDuration } from '../wait';

const SCAN_DURATION_MS = 4000;
const MAX_PACKET_BYTES = 180;
const UNACKNOWLEDGED_PACKET_INTERVAL_MS = 20;
const DRAIN_MS = 500;

/** The data characteristics of common printer modules, by preference. No other is ever written to. */
const PRINTER_CHARACTERISTIC_UUIDS = [
  '2af1',
  'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  '49535343-8841-43f4-a8d4-ecbe34729bb3',
  'ff02',
];

// Starting shows the permission dialog, and a second start would replace the central manager.
const startManager = once(() => BleManager.start({ showAlert: true }));

/** The state is unknown until the system has started the manager and the user has answered its dialog. */
async function waitForKnownState(): Promise<BleState> {
  await startManager();
  return new Promise((resolve) => {
    const handleState = (state: BleState) => {
      if (state === BleState.Unknown || state === BleState.Resetting) return;
      subscription.remove();
      resolve(state);
    };
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    void BleManager.checkState().then(handleState);
  });
}

async function findDataCharacteristic(address: string): Promise<Characteristic> {
  const { characteristics = [] } = await BleManager.retrieveServices(address);
  const writable = characteristics.filter(
    ({ properties }) => properties.Write || properties.WriteWithoutResponse,
  );
  const [match] = PRINTER_CHARACTERISTIC_UUIDS.flatMap((uuid) =>
    writable.filter(({ characteristic }) => characteristic === uuid),
  );
  if (!match) throw new Error(`Peripheral ${address} has no known printer characteristic`);
  return match;
}

function createLowEnergyPrinter(address: string): Printer {
  let channel: (Characteristic & { packetBytes: number }) | null = null;
  return {
    async connect() {
      const state = await waitForKnownState();
      if (state !== BleState.On) {
        throw new Error(`Cannot connect to ${address}: the Bluetooth state is "${state}"`);
      }
      await BleManager.connect(address);
      const characteristic = await findDataCharacteristic(address);
      // This is the size of one packet. The limit for writes with a response assumes long writes.
      const packetBytes = await BleManager.getMaximumWriteValueLengthForWithoutResponse(address);
      channel = { ...characteristic, packetBytes: Math.min(packetBytes, MAX_PACKET_BYTES) };
    },
    async printBytes(bytes) {
      if (!channel) throw new Error(`printBytes was called before connect for ${address}`);
      const { service, characteristic, properties, packetBytes } = channel;
      const data = Array.from(bytes);
      if (properties.Write) return BleManager.write(address, service, characteristic, data, packetBytes);
      return BleManager.writeWithoutResponse(
        address,
        service,
        characteristic,
        data,
        packetBytes,
        UNACKNOWLEDGED_PACKET_INTERVAL_MS,
      );
    },
    async disconnect() {
      if (channel) await waitForDuration(DRAIN_MS);
      // This also cancels a pending connection, which iOS would otherwise attempt indefinitely.
      await BleManager.disconnect(address);
    },
  };
}

/** iOS opens Bluetooth Classic only to certified accessories, so it prints over Bluetooth Low Energy. */
export const bluetoothLowEnergyTransport: SearchableTransport = {
  connectTimeoutMs: 12_000,
  createPrinter: createLowEnergyPrinter,
  async findPrinters() {
    const state = await waitForKnownState();
    if (state === BleState.Unauthorized) return { status: 'denied' };
    if (state !== BleState.On) return { status: 'off' };

    // Many printers do not advertise their data service, so the scan has no service filter.
    await BleManager.scan();
    await waitForDuration(SCAN_DURATION_MS);
    await BleManager.stopScan();
    const nearestFirst = orderBy(await BleManager.getDiscoveredPeripherals(), 'rssi', 'desc');
    const printers = nearestFirst.flatMap(({ id, name }) => (name ? [{ name, address: id }] : []));
    return { status: 'complete', printers };
  },
};
