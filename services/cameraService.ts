import type { ComponentType } from 'react';

import type { PermissionService } from './permissions';

export type ScannerViewProps = {
  isTorchOn: boolean;
  /** Called for every frame that contains a QR code, so one code is reported many times. */
  onScan: (content: string) => void;
  onError: () => void;
};

export type CameraService = PermissionService & {
  /** Fills its parent, and holds the camera for as long as it is mounted. */
  ScannerView: ComponentType<ScannerViewProps>;
};
