import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { convertPermission } from '../permissions';
import type { CameraPreviewProps, Scanner } from './Scanner';

// Product codes are read too, so that the screen can say that they are the wrong barcode.
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'code128',
    'code39',
    'code93',
    'datamatrix',
    'qr',
    'ean13',
    'ean8',
    'upc_a',
    'upc_e',
    'itf14',
  ],
};

function CameraPreview({ isTorchOn, onBarcode, onError }: CameraPreviewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      // On Android `data` is ML Kit's display value; `raw` keeps the GS1 separators.
      onBarcodeScanned={({ type, data, raw }) => onBarcode({ type, data: raw ?? data })}
      onMountError={onError}
    />
  );
}

export const expoScanner: Scanner = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(convertPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(convertPermission),
  CameraPreview,
};
