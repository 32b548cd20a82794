import { createStore } from 'zustand/vanilla';

import type { Direction } from '../../src/model/languages';
import type { AppActivity, SystemPort } from '../../src/ports/system';

export class SimulatedSystem {
  readonly store = createStore(() => ({
    activity: 'active' as AppActivity,
    clipboardText: '',
    sharedText: '',
    direction: 'ltr' as Direction,
    /** In the browser, null means the browser's own language. */
    languageTag: null as string | null,
    isOnline: true,
    isScreenPrivate: false,
  }));

  readonly port: SystemPort = {
    getRegionalSettings: () => ({
      languageTags: ['en-GB'],
      uses24HourClock: true,
      firstWeekday: 1,
    }),
    onActivityChange: (listener) =>
      this.store.subscribe(({ activity }, previous) => {
        if (activity !== previous.activity) listener(activity);
      }),
    onConnectionChange: (listener) => {
      listener(this.store.getState().isOnline);
      return this.store.subscribe(({ isOnline }) => listener(isOnline));
    },
    getLayoutDirection: () => this.store.getState().direction,
    setLayoutDirection: async (direction) => this.store.setState({ direction }),
    onBackPress: () => () => {},
    copyText: async (clipboardText) => this.store.setState({ clipboardText }),
    shareText: async (sharedText) => this.store.setState({ sharedText }),
    setScreenPrivacy: async (isScreenPrivate) => this.store.setState({ isScreenPrivate }),
    playHaptic: () => {},
    hideSplash: () => {},
    exitApp: () => {},
    applyTheme: () => {},
    dragActivationDistance: 1,
  };

  /** The user visits another app and comes back. */
  leaveAndReturn(): void {
    this.setActivity('background');
    this.setActivity('active');
  }

  setActivity(activity: AppActivity): void {
    this.store.setState({ activity });
  }
}
