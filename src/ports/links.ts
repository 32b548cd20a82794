import type { Unsubscribe } from './system';

export type IncomingIntent = { type: 'link'; url: string } | { type: 'sharedText'; text: string };

export interface Shortcut {
  title: string;
  /** Arrives as a link intent when the shortcut is chosen. */
  url: string;
  icon: 'compose' | 'task';
}

/** The ways into and out of the app. */
export interface LinkPort {
  /** Also delivers the intent that launched the app. */
  onIntent(listener: (intent: IncomingIntent) => void): Unsubscribe;
  setShortcuts(shortcuts: Shortcut[]): Promise<void>;
  openWebAddress(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
