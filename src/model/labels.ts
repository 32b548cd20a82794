import { AppError } from './errors';
import { MAX_NAME_LENGTH } from './limits';
import { normalizeText } from './text';

export interface Label {
  id: string;
  name: string;
}

/** Two names are the same name when their keys are equal. Case is ignored and accents are not. */
export function buildNameKey(name: string): string {
  // The detour through upper case equates ß with ss, and final with medial sigma.
  return name
    .trim()
    .replace(/\s+/g, ' ')
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/i\u0307/g, 'i');
}

/** Tidies the name of a label or color, and throws if it is empty or too long. */
export function parseName(input: string): string {
  const name = normalizeText(input).normalize('NFC').trim().replace(/\s+/g, ' ');
  if (name === '') throw new AppError('nameEmpty');
  if ([...name].length > MAX_NAME_LENGTH)
    throw new AppError('nameTooLong', { limit: MAX_NAME_LENGTH });
  return name;
}
