import type { ServiceContext } from './context';
import { AppError } from '../model/errors';

/** Returns the text of the QR code in an image from the gallery, or null if the user cancels. */
export async function scanPickedImage({
  device: { files, scanner },
  runSystemUi,
}: ServiceContext): Promise<string | null> {
  const uri = await runSystemUi(() => scanner.pickImage());
  if (uri === null) return null;

  const text = await scanner
    .decodeImage(uri)
    .catch((error: unknown) => Promise.reject(new AppError('imageUnreadable', {}, error)))
    .finally(() => files.remove(uri));
  if (text === null) throw new AppError('qrNotFound');
  return text;
}
