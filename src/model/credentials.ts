import { AppError } from './errors';

const MIN_PIN_LENGTH = 6;
const MIN_PASSWORD_LENGTH = 8;

/** An Arabic or Persian keypad types its own digits. In both blocks, zero is at a multiple of 16. */
export function normalizePin(input: string): string {
  return input
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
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
