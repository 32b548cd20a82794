/** Android's share, print and settings calls resolve just before their screen covers the app. */
const LAUNCH_GRACE_MS = 1_000;

/** Tells the app's own pickers and permission dialogs from the user leaving the app. */
export class SystemUiTracker {
  private openCount = 0;
  private lastOpenedAt = -Infinity;

  constructor(private readonly getTime: () => number) {}

  isShowing(): boolean {
    return this.openCount > 0 || Math.abs(this.getTime() - this.lastOpenedAt) < LAUNCH_GRACE_MS;
  }

  runSystemUi = async <Result>(showUi: () => Promise<Result>): Promise<Result> => {
    this.openCount++;
    this.lastOpenedAt = this.getTime();
    try {
      return await showUi();
    } finally {
      this.openCount--;
    }
  };
}
