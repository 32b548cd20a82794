import type { Direction } from '../model/languages';
import type { Settings } from '../model/settings';

export type Unsubscribe = () => void;

/** `inactive` is iOS's state under the app switcher or a system prompt. */
export type AppActivity = 'active' | 'inactive' | 'background';

export interface RegionalSettings {
  /** BCP-47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

/** Small operating-system services. */
export interface SystemPort {
  getRegionalSettings(): RegionalSettings;
  getLayoutDirection(): Direction;
  /** On a phone, a change of direction reloads the app. */
  setLayoutDirection(direction: Direction): Promise<void>;
  onActivityChange(listener: (activity: AppActivity) => void): Unsubscribe;
  /** Calls the listener with the current state first. */
  onConnectionChange(listener: (isOnline: boolean) => void): Unsubscribe;
  /** The most recently added listener takes Android's Back. */
  onBackPress(listener: () => void): Unsubscribe;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setScreenPrivacy(isPrivate: boolean): Promise<void>;
  playHaptic(): void;
  hideSplash(): void;
  exitApp(): void;
  /** Themes what the system draws for the app, such as the keyboard and pickers. */
  applyTheme(theme: Settings['theme']): void;
  /** Pointer travel, in dp, before a checklist drag takes over from scrolling. */
  dragActivationDistance: number;
}
