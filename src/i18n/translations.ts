import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import it from './locales/it.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import zh from './locales/zh.json';
import type { Language } from '../model/languages';

/** All but English are model-written translations. */
export const TRANSLATIONS = { ar, de, en, es, fr, it, nl, pl, pt, zh } satisfies Record<
  Language,
  object
>;
