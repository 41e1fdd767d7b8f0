import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { nativeCamera } from '@services/native/nativeCamera';

import { PERMISSION_CASES } from './permissionResponses';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderScanner(isTorchOn = false) {
  const props = { isTorchOn, onScan: jest.fn(), onError: jest.fn() };
  render(<nativeCamera.ScannerView {...props} />);
  return props;
}

test.each(PERMISSION_CASES)('reads the permission as %s without a prompt', async (state, reply) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(reply);

  expect(await nativeCamera.getPermission()).toBe(state);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('scans only QR codes, with the back camera', () => {
  renderScanner();

  expect(screen.root.props).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
});

test('reports the content of a scanned code', () => {
  const { onScan } = renderScanner();

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'machikagi://pay/123456789012' });

  expect(onScan.mock.calls).toEqual([['machikagi://pay/123456789012']]);
});

test('turns the torch on', () => {
  renderScanner(true);

  expect(screen.root.props.enableTorch).toBe(true);
});

test('reports a camera that cannot start', () => {
  const { onError } = renderScanner();

  fireEvent(screen.root, 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});
