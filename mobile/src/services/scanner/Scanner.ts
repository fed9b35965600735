import type { ComponentType } from 'react';
import type { PermissionGate } from '../permissions';

export interface Barcode {
  /** The symbology in expo-camera's terms, such as `code128` or `ean13`. */
  type: string;
  data: string;
}

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that holds a barcode. */
  onBarcode(barcode: Barcode): void;
  onError(): void;
}

export interface Scanner extends PermissionGate {
  /** Fills its parent and holds the camera while it is mounted. */
  CameraPreview: ComponentType<CameraPreviewProps>;
}
