/** Each language under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ar: 'العربية',
  zh: '简体中文',
};

export type Language = keyof typeof LANGUAGE_NAMES;
export type Direction = 'ltr' | 'rtl';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** Returns the first of the phone's languages that the app has, or English. */
export function chooseLanguage(languageTags: readonly string[]): Language {
  const matches = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.split('-')[0]),
  );
  return matches[0] ?? 'en';
}

const DEFAULT_REGIONS: Record<string, string> = { en: 'US', pt: 'BR', ar: 'SA', zh: 'CN' };

/** Finds the tag itself, or else its language in the default region, or else in any region. */
export function matchLanguageTag(
  tag: string,
  availableTags: readonly string[],
): string | undefined {
  const [language = ''] = tag.split('-');
  const candidates = [
    tag.split('-u-')[0],
    `${language}-${DEFAULT_REGIONS[language] ?? language.toUpperCase()}`,
  ];
  return (
    candidates.find((candidate) => candidate && availableTags.includes(candidate)) ??
    availableTags.find((available) => available.startsWith(`${language}-`))
  );
}

export function getLanguageDirection(language: string): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the direction of the first letter, or undefined if the text has none. */
export function getTextDirection(text: string): Direction | undefined {
  const [letter] = /\p{L}/u.exec(text) ?? [];
  if (letter === undefined) return undefined;
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(letter) ? 'rtl' : 'ltr';
}
