import { createStore } from 'zustand/vanilla';

import { createServices, type Services } from './services';
import { openDatabase } from '../db/database';
import { i18n } from '../i18n';
import { chooseLanguage } from '../model/languages';
import type { Device } from '../ports/device';

type RuntimeState =
  | { status: 'starting' }
  | { status: 'ready'; services: Services }
  | { status: 'failed'; error: unknown };

/** Opens the database once per process, for every part that needs it. */
export class Runtime {
  readonly store = createStore<RuntimeState>(() => ({ status: 'starting' }));
  private servicesPromise: Promise<Services> | null = null;

  constructor(
    readonly device: Device,
    private readonly reportError: (error: unknown) => void,
  ) {}

  /** After a failure, the next call tries again. */
  getServices(): Promise<Services> {
    this.servicesPromise ??= this.openServices();
    return this.servicesPromise;
  }

  /** A failure reaches the user as the `failed` status. */
  startServices(): void {
    void Promise.allSettled([this.getServices()]);
  }

  /** Keeps a database that cannot be opened under another name, and starts with an empty one. */
  async startOver(): Promise<void> {
    await this.device.databaseFile.setAside();
    this.startServices();
  }

  /** Deletes all notes and keys on this phone, and starts with an empty database. */
  async eraseEverything(): Promise<void> {
    const services = await this.getServices();
    if (services.connection.isAvailable) await services.accounts.signOut();
    this.store.setState({ status: 'starting' }, true);
    try {
      await services.stopServices();
      await this.device.biometrics.removeKey();
      await this.device.databaseFile.eraseDatabase();
    } finally {
      this.servicesPromise = null;
      this.startServices();
    }
  }

  private async openServices(): Promise<Services> {
    this.store.setState({ status: 'starting' }, true);
    try {
      const database = await openDatabase(this.device.databaseFile);
      const services = await createServices(this.device, database, this.reportError);
      this.store.setState({ status: 'ready', services }, true);
      return services;
    } catch (error) {
      // The user's own choice of language is in the database that did not open.
      void i18n.changeLanguage(
        chooseLanguage(this.device.system.getRegionalSettings().languageTags),
      );
      this.servicesPromise = null;
      this.store.setState({ status: 'failed', error }, true);
      throw error;
    }
  }
}
