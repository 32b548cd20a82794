/** Android's share, print and settings calls resolve just before their screen covers the app. */
const LAUNCH_WINDOW_MS = 1_000;

/** A `dialog` returns to the app. After a `handOff` to another app, the user may not come back. */
const LOCK_DELAYS_MS = { dialog: 300_000, handOff: 30_000 };

export type SystemUiKind = keyof typeof LOCK_DELAYS_MS;

/** Tells the app's own pickers, dialogs and share sheets from the user leaving the app. */
export class SystemUiTracker {
  private openCount = 0;
  private lastOpened: { kind: SystemUiKind; time: number } | null = null;

  constructor(private readonly getTime: () => number) {}

  /** Returns how long the lock should wait if the app goes to the background now. */
  getLockDelayMs = (): number => {
    if (!this.lastOpened) return 0;
    const isLaunching = Math.abs(this.getTime() - this.lastOpened.time) < LAUNCH_WINDOW_MS;
    return this.openCount > 0 || isLaunching ? LOCK_DELAYS_MS[this.lastOpened.kind] : 0;
  };

  runSystemUi = async <Result>(
    showUi: () => Promise<Result>,
    kind: SystemUiKind = 'dialog',
  ): Promise<Result> => {
    this.openCount++;
    this.lastOpened = { kind, time: this.getTime() };
    try {
      return await showUi();
    } finally {
      this.openCount--;
    }
  };
}
