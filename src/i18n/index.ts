import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en.json';
import { AppError } from '../model/errors';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});

/** Returns the sentence that tells the user about an error. */
export function describeError(error: unknown): string {
  if (!(error instanceof AppError)) return i18n.t('errors.unexpected');
  return i18n.t(`errors.${error.code}`, { replace: error.params });
}
