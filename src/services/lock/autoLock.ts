import { createStore } from 'zustand/vanilla';

import type { AppActivity } from '../../ports/system';
import type { ServiceContext } from '../context';

/** Locks after the timeout. Timers stop in the background, so it compares times on return. */
export class AutoLock {
  /** While `isAway`, screens hide what the lock protects, so the first frame back shows none of it. */
  readonly store = createStore(() => ({ isAway: false }));
  private departure: { time: number; timeoutMs: number } | null = null;

  constructor(private readonly context: ServiceContext) {
    context.addCleanup(
      context.device.system.onActivityChange((activity) => this.observeActivity(activity)),
    );
  }

  private observeActivity(activity: AppActivity): void {
    // iOS is `inactive` under its own Face ID prompt, so locking then would loop.
    if (activity === 'inactive') return;

    const { database, keyring, settings } = this.context;

    if (activity === 'background') {
      const timeoutMs = Math.max(
        settings.getState().lockTimeoutSec * 1_000,
        this.context.getLockDelayMs(),
      );
      this.departure ??= { time: database.getTime(), timeoutMs };
    }

    if (this.departure) {
      const elapsedMs = database.getTime() - this.departure.time;
      const isClockSetBack = elapsedMs < 0;
      if (isClockSetBack || elapsedMs >= this.departure.timeoutMs) keyring.dropKeys();
    }

    if (activity === 'active') this.departure = null;
    this.store.setState({ isAway: activity === 'background' });
  }
}
