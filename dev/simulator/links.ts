import { createStore } from 'zustand/vanilla';

import type { IncomingIntent, LinkPort, Shortcut } from '../../src/ports/links';

export class SimulatedLinks implements LinkPort {
  readonly store = createStore(() => ({ shortcuts: [] as Shortcut[], openedAddress: '' }));
  private listener: ((intent: IncomingIntent) => void) | null = null;
  private readonly launchIntents: IncomingIntent[] = [];

  /** An intent sent before the app listens is delivered as its launch intent. */
  sendIntent(intent: IncomingIntent): void {
    if (this.listener) this.listener(intent);
    else this.launchIntents.push(intent);
  }

  onIntent(listener: (intent: IncomingIntent) => void): () => void {
    this.listener = listener;
    this.launchIntents.splice(0).forEach(listener);
    return () => (this.listener = null);
  }

  async setShortcuts(shortcuts: Shortcut[]): Promise<void> {
    this.store.setState({ shortcuts });
  }

  async openWebAddress(openedAddress: string): Promise<void> {
    this.store.setState({ openedAddress });
  }

  async openAppSettings(): Promise<void> {
    this.store.setState({ openedAddress: 'app-settings:' });
  }
}
