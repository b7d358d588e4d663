import type { PrinterTransports } from '../../services/printing';
import { bluetoothClassicTransport } from './bluetoothClassic';
import { usbTransport } from './usb';
import { wifiTransport } from './wifi';

export const printerTransports: PrinterTransports = {
  bt: bluetoothClassicTransport,
  usb: usbTransport,
  wifi: wifiTransport,
};
