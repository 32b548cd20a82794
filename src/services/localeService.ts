import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ServiceContext } from './context';
import { i18n } from '../i18n';
import { chooseLanguage, type Language } from '../model/languages';
import type { RegionalSettings } from '../ports/system';

interface LocaleState {
  language: Language;
  regional: RegionalSettings;
}

/** Keeps the interface language in step with the phone's and with the user's override. */
export class LocaleService {
  readonly store: StoreApi<LocaleState>;

  constructor(private readonly context: ServiceContext) {
    this.store = createStore(() => this.applyLocale());
    context.onForeground(() => this.refreshLocale());
    context.database.subscribe(({ settings }) => 'language' in settings && this.refreshLocale());
  }

  onLanguageChange(listener: () => void): void {
    this.store.subscribe((state, previous) => state.language !== previous.language && listener());
  }

  private refreshLocale(): void {
    const state = this.applyLocale();
    if (JSON.stringify(state) !== JSON.stringify(this.store.getState())) this.store.setState(state);
  }

  private applyLocale(): LocaleState {
    const { device, settings } = this.context;
    const regional = device.system.getRegionalSettings();
    const language = settings.getState().language ?? chooseLanguage(regional.languageTags);
    if (language !== i18n.language) void i18n.changeLanguage(language);
    return { language, regional };
  }
}
