import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { Scanner } from '../services/scanner';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr'],
};

export const scanner: Scanner = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
  Viewfinder: ({ onCode }) => (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
    />
  ),
};
