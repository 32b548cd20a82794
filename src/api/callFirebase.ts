import pTimeout from 'p-timeout';

import { AppError, type ErrorCode, getLibraryErrorCode } from '../model/errors';

export const REQUEST_TIMEOUT_MS = 30_000;

const ERROR_CODES: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'emailTaken',
  'auth/invalid-email': 'emailInvalid',
  'auth/missing-email': 'emailInvalid',
  'auth/invalid-credential': 'credentialsWrong',
  'auth/user-not-found': 'credentialsWrong',
  'auth/wrong-password': 'credentialsWrong',
  'auth/missing-password': 'passwordMissing',
  'auth/weak-password': 'passwordWeak',
  'auth/password-does-not-meet-requirements': 'passwordWeak',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signInRequired',
  'permission-denied': 'cloudRefused',
  unauthenticated: 'signInRequired',
  'functions/unauthenticated': 'signInRequired',
  'functions/resource-exhausted': 'aiLimitReached',
};

/** Adds a timeout, since Firestore Lite waits forever on a silent server, and maps error codes. */
export async function callFirebase<Result>(
  request: Promise<Result>,
  defaultCode: ErrorCode = 'cloudUnreachable',
): Promise<Result> {
  try {
    return await pTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw new AppError(ERROR_CODES[getLibraryErrorCode(error)] ?? defaultCode, {}, error);
  }
}
