/** One secret that the phone releases only after a fingerprint or face check. */
export interface BiometricVault {
  /** Resolves to null if the phone has no strong biometrics enrolled. */
  getMethod(): Promise<'face' | 'fingerprint' | null>;
  /** Rejects if the user cancels. */
  storeKey(key: string, prompt: string): Promise<void>;
  /** Resolves to null if the enrolled biometrics have changed. Rejects if the check fails. */
  readKey(prompt: string): Promise<string | null>;
  removeKey(): Promise<void>;
}
