import { useEffect } from 'react';

import { pickFile } from './browserDocuments';
import { drawOnWhite } from './drawOnWhite';
import type { ScannerPort } from '../../src/ports/capture';
import type { QrCameraProps } from '../../src/ports/views';
import type { SimulatedPermissions } from '../simulator/permissions';

const CAMERA_EVENT = 'simulated-qr-code';

/** A real camera reports the same code on many frames. */
export function showCodeToCamera(text: string): void {
  for (const delayMs of [0, 5, 30])
    setTimeout(() => dispatchEvent(new CustomEvent(CAMERA_EVENT, { detail: text })), delayMs);
}

export function SimulatedCamera({ onScan }: QrCameraProps): null {
  useEffect(() => {
    const reportCode = (event: Event): void => onScan((event as CustomEvent<string>).detail);
    addEventListener(CAMERA_EVENT, reportCode);
    return () => removeEventListener(CAMERA_EVENT, reportCode);
  }, [onScan]);
  return null;
}

export function createBrowserScanner(permissions: SimulatedPermissions): ScannerPort {
  return {
    hasPermission: async () => permissions.isGranted('camera'),
    requestPermission: async () => permissions.requestPermission('camera'),

    async pickImage() {
      const file = await pickFile('image/*');
      return file && URL.createObjectURL(file);
    },

    async decodeImage(uri) {
      const { default: decodeQrCode } = await import('jsqr');
      const context = await drawOnWhite(uri);
      const { width, height } = context.canvas;
      const { data } = context.getImageData(0, 0, width, height);
      return decodeQrCode(data, width, height)?.data ?? null;
    },
  };
}
