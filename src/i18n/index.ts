import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { TRANSLATIONS } from './translations';
import { AppError } from '../model/errors';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof TRANSLATIONS.en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([language, translation]) => [language, { translation }]),
  ),
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

// The built-in formatter caches by every value passed, so each new count builds a new NumberFormat.
const numberFormats = new Map<string | undefined, Intl.NumberFormat>();
i18n.services.formatter?.add('number', (value: number, language) => {
  const format = numberFormats.get(language) ?? new Intl.NumberFormat(`${language}-u-nu-latn`);
  numberFormats.set(language, format);
  return format.format(value);
});

/** Returns the sentence that tells the user about an error. */
export function describeError(error: unknown): string {
  if (!(error instanceof AppError)) return i18n.t('errors.unexpected');
  return i18n.t(`errors.${error.code}`, { replace: error.params });
}
