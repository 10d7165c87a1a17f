import { Camera, CameraView, type BarcodeType, type PermissionResponse } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPermission, CameraService, ViewfinderProps } from '../camera';

/** `product` omits QR, because the marketing code on a package would be read before its barcode. */
const BARCODE_TYPES: Record<ViewfinderProps['codeKind'], BarcodeType[]> = {
  pairing: ['qr'],
  product: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14', 'codabar'],
};

function toCameraPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

function Viewfinder({ codeKind, isTorchOn, onScan, onError }: ViewfinderProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES[codeKind] }}
      // iOS strips the leading zero of an EAN-13, which gives the 12 digits that Android reports
      // as UPC-A. Product search matches both forms, so `data` needs no correction.
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
    />
  );
}

export const cameraService: CameraService = {
  getPermission: () => Camera.getCameraPermissionsAsync().then(toCameraPermission),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toCameraPermission),
  Viewfinder,
};
