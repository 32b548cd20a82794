import type { Language } from './languages';
import type { WidgetBinding } from './widget';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export const VIEW_MODES = ['grid', 'list'] as const;
export const SORT_ORDERS = ['edited', 'created', 'title', 'color'] as const;

export type SortOrder = (typeof SORT_ORDERS)[number];

export const LOCK_TIMEOUTS_SEC = [0, 60, 300];

export interface PinRecord {
  salt: string;
  hash: string;
  /** The keys of other PINs, encrypted under this PIN's key. */
  encryptedKeys: string;
}

export interface Settings {
  theme: (typeof THEME_MODES)[number];
  viewMode: (typeof VIEW_MODES)[number];
  sort: SortOrder;
  /** Null follows the phone. */
  language: Language | null;
  /** Maps a color id to the meaning that the user gave it. */
  colorNames: Record<string, string>;
  lastCalendarId: string | null;
  pin: PinRecord | null;
  /** The app lock. Locked notes need the PIN even when this is off. */
  lockEnabled: boolean;
  lockTimeoutSec: number;
  biometricsEnabled: boolean;
  failedPinCount: number;
  lastBackupAt: number | null;
  cloudConnected: boolean;
  /** The account and data key that the notes' sync versions refer to. */
  syncTarget: { uid: string; keyId: string } | null;
  /** The newest server time that has been pulled. */
  syncCursor: number;
  lastSyncAt: number | null;
  widgetBindings: Partial<Record<string, WidgetBinding>>;
  pendingWidgetNote: { noteId: string; expiresAt: number } | null;
  /** Files to remove at the next launch. */
  exportedUris: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  viewMode: 'grid',
  sort: 'edited',
  language: null,
  colorNames: {},
  lastCalendarId: null,
  pin: null,
  lockEnabled: false,
  lockTimeoutSec: 0,
  biometricsEnabled: false,
  failedPinCount: 0,
  lastBackupAt: null,
  cloudConnected: false,
  syncTarget: null,
  syncCursor: 0,
  lastSyncAt: null,
  widgetBindings: {},
  pendingWidgetNote: null,
  exportedUris: [],
};
