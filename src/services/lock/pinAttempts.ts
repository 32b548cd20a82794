import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { AppError } from '../../model/errors';
import type { ServiceContext } from '../context';

const MAX_FAILED_COUNT = 5;
const WAIT_SECONDS = 30;

/** Limits wrong PINs. The wait counts timer ticks and starts again at launch, so no clock shortens it. */
export class PinAttempts {
  readonly store = createStore(() => ({ waitSeconds: 0 }));
  private readonly enqueue = pLimit(1);
  private hasJustWaited = false;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly context: ServiceContext) {
    context.addCleanup(() => clearTimeout(this.timer));
    if (context.settings.getState().failedPinCount >= MAX_FAILED_COUNT)
      this.countDown(WAIT_SECONDS);
  }

  /** `checkPin` resolves to null for a wrong PIN. The attempt is stored first, so a kill cannot undo it. */
  runAttempt<Result>(checkPin: () => Promise<Result | null>): Promise<Result> {
    return this.enqueue(async () => {
      const { waitSeconds } = this.store.getState();
      if (waitSeconds > 0) throw new AppError('pinWait', { seconds: waitSeconds });

      const failedPinCount = this.context.settings.getState().failedPinCount + 1;
      await this.context.changeSettings({ failedPinCount }).catch((error: unknown) => {
        // A full disk must not lock the owner out. An attempt that cannot be counted costs a whole wait.
        if (this.hasJustWaited) return;
        this.countDown(WAIT_SECONDS);
        throw new AppError('pinWait', { seconds: WAIT_SECONDS }, error);
      });
      this.hasJustWaited = false;

      const result = await checkPin();
      if (result === null) {
        if (failedPinCount >= MAX_FAILED_COUNT) this.countDown(WAIT_SECONDS);
        throw new AppError('pinWrong');
      }
      await this.resetCount();
      return result;
    });
  }

  private countDown(waitSeconds: number): void {
    this.store.setState({ waitSeconds });
    this.hasJustWaited = waitSeconds === 0;
    if (waitSeconds > 0) this.timer = setTimeout(() => this.countDown(waitSeconds - 1), 1_000);
    else void this.enqueue(() => this.resetCount());
  }

  private resetCount(): Promise<void> {
    return this.context.changeSettings({ failedPinCount: 0 }).catch(this.context.reportError);
  }
}
