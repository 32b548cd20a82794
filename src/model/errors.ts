/** Each code has a user-facing sentence under `errors` in the locale files. */
export type ErrorCode =
  | 'titleTooLong'
  | 'bodyTooLong'
  | 'itemTooLong'
  | 'tooManyItems'
  | 'databaseKeyMissing'
  | 'databaseUnreadable'
  | 'databaseTooNew'
  | 'databaseInUse'
  | 'encryptionUnavailable'
  | 'nameEmpty'
  | 'nameTooLong'
  | 'nameTaken'
  | 'calendarFailed'
  | 'timeInPast'
  | 'noteEmpty'
  | 'pinInvalid'
  | 'pinWrong'
  | 'pinWait'
  | 'repeatMismatch'
  | 'passwordTooShort'
  | 'unlockRequired'
  | 'otherPinRequired'
  | 'biometricsChanged'
  | 'biometricsFailed'
  | 'backupEmpty'
  | 'backupForeign'
  | 'backupTooNew'
  | 'backupTooLarge'
  | 'backupTruncated'
  | 'backupDamaged'
  | 'backupUndecryptable'
  | 'offline'
  | 'cloudUnreachable'
  | 'cloudRefused'
  | 'signInRequired'
  | 'emailTaken'
  | 'emailInvalid'
  | 'credentialsWrong'
  | 'passwordMissing'
  | 'passwordWeak'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'backupPasswordWrong'
  | 'syncKeyChanged'
  | 'aiUnavailable'
  | 'aiLimitReached'
  | 'aiTextTooLong'
  | 'aiPromptInvalid'
  | 'qrNotFound'
  | 'imageUnreadable'
  | 'widgetNotAdded'
  | 'nothingToCapture'
  | 'noteMissing'
  | 'noteTrashed';

/** An expected failure. `params` fills the placeholders of the translated sentence. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly params: Record<string, string | number> = {},
    cause?: unknown,
  ) {
    super(`${code} ${JSON.stringify(params)}`, { cause });
    this.name = 'AppError';
  }
}

export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof AppError)) console.error(error);
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

/** Returns the `code` that native modules and Firebase put on their errors, or "". */
export function getLibraryErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
