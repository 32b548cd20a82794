import pLimit from 'p-limit';

import type { ServiceContext } from './context';

/** Work that never overlaps itself, and that ends before the database closes. */
export class BackgroundTask {
  /** Runs other work in turn with the task. */
  readonly runExclusively = pLimit(1);
  private timer?: ReturnType<typeof setTimeout>;
  private isStopped = false;
  private isInBackground = false;

  constructor(
    private readonly context: ServiceContext,
    private readonly performWork: () => Promise<void>,
  ) {
    // Android stops timers in the background, so waiting work starts on the way there.
    context.addCleanup(
      context.device.system.onActivityChange((activity) => {
        this.isInBackground = activity === 'background';
        if (this.isInBackground && this.timer !== undefined) this.scheduleRun();
      }),
    );
    context.addCleanup(() => {
      this.isStopped = true;
      clearTimeout(this.timer);
      return this.runExclusively(() => {});
    });
  }

  /** Runs after `delayMs`, in place of any run that is still waiting for its delay. */
  scheduleRun(delayMs = 0): void {
    if (this.isStopped) return;

    clearTimeout(this.timer);
    if (delayMs === 0 || this.isInBackground) this.runNow().catch(this.context.reportError);
    else this.timer = setTimeout(() => this.scheduleRun(), delayMs);
  }

  runNow(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.runExclusively(this.performWork);
  }
}
