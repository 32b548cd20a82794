import { createStore } from 'zustand/vanilla';

import { AppError } from '../../model/errors';
import type { Account, Cloud } from '../../ports/cloud';
import type { ServiceContext } from '../context';

interface ConnectionState {
  isOnline: boolean;
  /** Undefined until Firebase has loaded and restored the session. */
  account?: Account | null;
}

/** Loads Firebase on first use, so that launch never waits for it. */
export class CloudConnection {
  readonly store = createStore<ConnectionState>(() => ({ isOnline: true }));
  private cloudPromise: Promise<Cloud> | null = null;

  constructor(private readonly context: ServiceContext) {
    context.addCleanup(
      context.device.system.onConnectionChange((isOnline) => this.store.setState({ isOnline })),
    );
  }

  /** False in a build that has no Firebase project. */
  get isAvailable(): boolean {
    return this.context.device.loadCloud !== null;
  }

  getCloud(): Promise<Cloud> {
    this.cloudPromise ??= this.loadCloud();
    return this.cloudPromise;
  }

  async requireOnline(): Promise<Cloud> {
    if (!this.store.getState().isOnline) throw new AppError('offline');
    return this.getCloud();
  }

  async requireAccount(): Promise<{ cloud: Cloud; uid: string }> {
    const cloud = await this.requireOnline();
    const { account } = this.store.getState();
    if (!account) throw new AppError('signInRequired');
    return { cloud, uid: account.uid };
  }

  private async loadCloud(): Promise<Cloud> {
    const cloud = await this.context.device.loadCloud?.();
    if (!cloud) throw new Error('Cannot load the cloud: device.loadCloud is null.');

    return new Promise((resolve) => {
      this.context.addCleanup(
        cloud.accounts.onAccountChange((account) => {
          this.store.setState({ account });
          resolve(cloud);
        }),
      );
    });
  }
}
