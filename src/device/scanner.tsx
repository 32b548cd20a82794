import { type BarcodeScanningResult, Camera, CameraView, scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ScannerPort } from '../ports/capture';
import type { QrCameraProps } from '../ports/views';

/** On Android, `data` is only a display text and `raw` is the exact content. */
function getExactText(result: BarcodeScanningResult | undefined): string | null {
  return result?.raw ?? result?.data ?? null;
}

export const scanner: ScannerPort = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,

  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },

  decodeImage: async (uri) => getExactText((await scanFromURLAsync(uri, ['qr']))[0]),
};

export function QrCamera({ onScan, onError }: QrCameraProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onMountError={onError}
      onBarcodeScanned={(result) => {
        const text = getExactText(result);
        if (text) onScan(text);
      }}
    />
  );
}
