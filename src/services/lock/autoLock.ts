import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import type { AppActivity } from '../../ports/system';
import type { ServiceContext } from '../context';
import type { EditorManager } from '../editor/editorManager';

/** The timeout while one of the app's own pickers or share sheets is what covers it. */
const SYSTEM_UI_TIMEOUT_MS = 5 * millisecondsInMinute;

/** Locks after the timeout. Timers stop in the background, so it compares times on return. */
export class AutoLock {
  /** While `isAway`, screens hide what the lock protects, so the first frame back shows none of it. */
  readonly store = createStore(() => ({ isAway: false }));
  private departure: { time: number; timeoutMs: number } | null = null;

  constructor(
    private readonly context: ServiceContext,

    private readonly editors: EditorManager,
  ) {
    context.addCleanup(
      context.device.system.onActivityChange((activity) => this.observeActivity(activity)),
    );
  }

  private observeActivity(activity: AppActivity): void {
    // iOS is `inactive` under its own Face ID prompt, so locking then would loop.
    if (activity === 'inactive') return;

    const { database, keyring, settings } = this.context;
    const isSystemUi = this.context.isSystemUiShowing();
    if (activity === 'background') {
      const timeoutMs = isSystemUi
        ? SYSTEM_UI_TIMEOUT_MS
        : settings.getState().lockTimeoutSec * 1_000;
      this.departure ??= { time: database.getTime(), timeoutMs };
    }

    if (this.departure) {
      const elapsedMs = database.getTime() - this.departure.time;
      const isClockSetBack = elapsedMs < 0;
      if (isClockSetBack || elapsedMs >= this.departure.timeoutMs)
        void keyring.dropKeys(() => this.editors.flushSessions());
    }

    if (activity === 'active') this.departure = null;
    this.store.setState({ isAway: activity === 'background' });
  }
}
