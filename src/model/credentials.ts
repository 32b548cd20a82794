import { AppError } from './errors';
import { normalizeDigits } from './text';

const MIN_PIN_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;

export function normalizePin(input: string): string {
  return normalizeDigits(input).trim();
}

export function assertNewPin(pin: string, repeatedPin: string): void {
  const digits = normalizePin(pin);
  if (digits.length < MIN_PIN_LENGTH || /\D/.test(digits))
    throw new AppError('pinInvalid', { limit: MIN_PIN_LENGTH });
  if (digits !== normalizePin(repeatedPin)) throw new AppError('repeatMismatch');
}

export function assertNewPassword(password: string, repeatedPassword: string): void {
  if (password.length < MIN_PASSWORD_LENGTH)
    throw new AppError('passwordTooShort', { limit: MIN_PASSWORD_LENGTH });
  if (password !== repeatedPassword) throw new AppError('repeatMismatch');
}
