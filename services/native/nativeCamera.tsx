import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraService, ScannerViewProps } from '../cameraService';
import { toPermissionState } from './toPermissionState';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };

function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={QR_ONLY}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const nativeCamera: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionState),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionState),
  ScannerView,
};
