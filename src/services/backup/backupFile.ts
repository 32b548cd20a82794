import { z } from 'zod';

import {
  type Cipher,
  concatBytes,
  decodeUtf8,
  encodeUtf8,
  ENCRYPTION_OVERHEAD,
  PASSWORD_ROUNDS,
} from '../../crypto/cipher';
import { AppError } from '../../model/errors';
import {
  nameSchema,
  parseJson,
  passwordParamsSchema,
  portableNoteSchema,
} from '../../model/portableNote';
import type { Bytes } from '../../ports/crypto';

const SIGNATURE = 'TICKFOLD BACKUP';
const FORMAT = 1;
const MAX_FILE_MEGABYTES = 100;
const MAX_HEADER_LENGTH = 1_024;

const headerSchema = passwordParamsSchema.extend({
  format: z.literal(FORMAT),
  exportedAt: z.iso.datetime(),
  length: z.int(),
});

const contentsSchema = z.object({
  notes: z.array(portableNoteSchema),
  labels: z.array(nameSchema.trim().min(1)),
  colorNames: z.record(z.string().regex(/^\d+$/), nameSchema),
});

export type BackupContents = z.infer<typeof contentsSchema>;

/** A file whose header has been checked. Its contents are still encrypted. */
export interface BackupFile {
  header: z.infer<typeof headerSchema>;
  headerBytes: Bytes;
  encrypted: Bytes;
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1_000_000)
    throw new AppError('backupTooLarge', { limit: MAX_FILE_MEGABYTES });
}

/** Applies the checks of a restore first, so that it never produces a file the app would refuse. */
export async function encryptBackup(
  cipher: Cipher,
  contents: BackupContents,
  password: string,
  now: number,
): Promise<Bytes> {
  const plaintext = encodeUtf8(JSON.stringify(contentsSchema.parse(contents)));
  const header = {
    format: FORMAT,
    exportedAt: new Date(now).toISOString(),
    rounds: PASSWORD_ROUNDS,
    salt: cipher.generateSalt(),
    length: plaintext.length + ENCRYPTION_OVERHEAD,
  };
  const headerBytes = encodeUtf8(`${SIGNATURE}\n${JSON.stringify(header)}\n`);
  assertBackupSize(headerBytes.length + header.length);

  const key = await cipher.deriveKey(password, header.salt, header.rounds);
  return concatBytes(headerBytes, await cipher.encryptBytes(key, plaintext, headerBytes));
}

/** Finds every fault that can be known without the password. */
export function parseBackupFile(bytes: Bytes): BackupFile {
  if (bytes.length === 0) throw new AppError('backupEmpty');

  const [signature, headerJson = ''] = decodeUtf8(bytes.slice(0, MAX_HEADER_LENGTH)).split('\n');
  if (signature !== SIGNATURE) throw new AppError('backupForeign');
  if (parseJson(headerJson, z.object({ format: z.int().gt(FORMAT) })))
    throw new AppError('backupTooNew');

  const header = parseJson(headerJson, headerSchema);
  if (!header) throw new AppError('backupDamaged');

  const headerBytes = encodeUtf8(`${signature}\n${headerJson}\n`);
  const encrypted = bytes.subarray(headerBytes.length);
  if (encrypted.length !== header.length)
    throw new AppError(encrypted.length < header.length ? 'backupTruncated' : 'backupDamaged');
  return { header, headerBytes, encrypted };
}

export async function decryptBackup(
  cipher: Cipher,
  { header, headerBytes, encrypted }: BackupFile,
  password: string,
): Promise<BackupContents> {
  const key = await cipher.deriveKey(password, header.salt, header.rounds);
  const plaintext = await cipher.decryptBytes(key, encrypted, headerBytes);
  if (!plaintext) throw new AppError('backupUndecryptable');

  const contents = parseJson(decodeUtf8(plaintext), contentsSchema);
  if (!contents) throw new AppError('backupDamaged');
  return contents;
}
