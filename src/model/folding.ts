/**
 * Marks that decorate a letter: Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel signs,
 * the Arabic tatweel and variation selectors. Marks that make another letter (kana voicing, Indic
 * and Thai vowels) are deliberately absent.
 */
const ACCENT_PATTERN =
  /[\u0300-\u036f\u1ab0-\u1aff\u1dc0-\u1dff\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\ufe00-\ufe0f]/g;

/** Characters that Unicode does not decompose, and what people type for them. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents, for search and sorting. */
export function foldText(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // Cyrillic short i is a letter of its own, though Unicode decomposes it.
      .replace(/и\u0306/g, 'й')
      .replace(ACCENT_PATTERN, '')
      .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
      .normalize('NFC')
  );
}

/** Builds a key whose binary order ignores case and accents and compares numbers by value. */
export function buildSortKey(title: string): string {
  return foldText(title.trim()).replace(
    /0*(\d+)/g,
    (_match, digits: string) => String(digits.length).padStart(3, '0') + digits,
  );
}
