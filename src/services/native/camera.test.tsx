import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';

import { cameraService } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function renderCameraProps(props) {
  render(<cameraService.Viewfinder codeKind="pairing" {...props} />);
  return CameraView.mock.lastCall[0];
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expected) => {
  Camera.getCameraPermissionsAsync.mockResolvedValue(response);
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);
  expect(await cameraService.getPermission()).toBe(expected);
  expect(await cameraService.requestPermission()).toBe(expected);
});

it('scans only QR codes for pairing', () => {
  expect(renderCameraProps().barcodeScannerSettings.barcodeTypes).toEqual(['qr']);
});

it('scans retail barcodes instead of QR codes for a product', () => {
  const { barcodeTypes } = renderCameraProps({ codeKind: 'product' }).barcodeScannerSettings;
  expect(barcodeTypes).toEqual(expect.arrayContaining(['ean13', 'ean8', 'upc_a', 'code128']));
  expect(barcodeTypes).not.toContain('qr');
});

it('reports a UPC-A that iOS labels EAN-13 with its 12 printed digits', () => {
  const onScan = jest.fn();
  renderCameraProps({ onScan }).onBarcodeScanned({ type: 'ean13', data: '036000291452' });
  expect(onScan).toHaveBeenCalledWith('036000291452');
});

it('reports a camera that cannot start', () => {
  const onError = jest.fn();
  renderCameraProps({ onError }).onMountError({ message: 'Camera is in use' });
  expect(onError).toHaveBeenCalled();
});
