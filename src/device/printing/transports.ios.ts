import type { PrinterTransports } from '../../services/printing';
import { bluetoothLowEnergyTransport } from './bluetoothLowEnergy';
import { wifiTransport } from './wifi';

export const printerTransports: PrinterTransports = {
  bt: bluetoothLowEnergyTransport,
  usb: null,
  wifi: wifiTransport,
};
