import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CameraService, ScannerViewProps } from '@services/cameraService';

import CounterScene from './CounterScene';
import type { Device } from './device';
import { createPermissionStandIn } from './permissionStandIn';

export function createCameraStandIn(device: Device): CameraService {
  function ScannerView({ isTorchOn, onScan, onError }: ScannerViewProps) {
    useEffect(() => device.scans.subscribe(onScan), [onScan]);
    useEffect(() => {
      if (!device.store.getState().isCameraAvailable) onError();
    }, [onError]);

    return (
      <View testID="camera" aria-selected={isTorchOn} style={StyleSheet.absoluteFill}>
        <CounterScene isLit={isTorchOn} />
      </View>
    );
  }

  return { ...createPermissionStandIn(device, 'cameraPermission'), ScannerView };
}
