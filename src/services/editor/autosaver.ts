import pLimit from 'p-limit';

const DEBOUNCE_MS = 800;
/** Leaves time for the write itself within the promised two seconds. */
const MAX_DELAY_MS = 1_700;
const RETRY_DELAY_MS = 2_000;

export type SaveStatus = 'saved' | 'saving' | 'failed';

type Timer = ReturnType<typeof setTimeout>;

/** Decides when to save. It counts revisions, so an edit made during a save is never marked saved. */
export class Autosaver {
  private revision = 0;
  private savedRevision = 0;
  private hasFailed = false;
  private debounceTimer?: Timer;
  private deadlineTimer?: Timer;
  private readonly enqueue = pLimit(1);

  constructor(
    private readonly saveChanges: () => Promise<void>,
    private readonly onStatusChange: (status: SaveStatus) => void,
  ) {}

  /** Records a change, to be saved after a pause in typing or at once. */
  recordChange(timing: 'debounced' | 'immediate'): void {
    this.revision++;
    this.publishStatus();

    if (timing === 'immediate') return this.flushInBackground();
    clearTimeout(this.debounceTimer);
    this.debounceTimer = setTimeout(() => this.flushInBackground(), DEBOUNCE_MS);
    this.deadlineTimer ??= setTimeout(() => this.flushInBackground(), MAX_DELAY_MS);
  }

  /** Saves every change recorded so far. If it rejects, a retry is already scheduled. */
  flushChanges(): Promise<void> {
    return this.enqueue(async () => {
      this.clearTimers();
      const { revision } = this;
      if (revision === this.savedRevision) return;

      try {
        await this.saveChanges();
        this.savedRevision = revision;
        this.hasFailed = false;
      } catch (error) {
        this.hasFailed = true;
        this.deadlineTimer ??= setTimeout(() => this.flushInBackground(), RETRY_DELAY_MS);
        throw error;
      } finally {
        this.publishStatus();
      }
    });
  }

  /** A failure reaches the user as the `failed` status. */
  flushInBackground(): void {
    void Promise.allSettled([this.flushChanges()]);
  }

  clearTimers(): void {
    clearTimeout(this.debounceTimer);
    clearTimeout(this.deadlineTimer);
    this.deadlineTimer = undefined;
  }

  private publishStatus(): void {
    if (this.hasFailed) this.onStatusChange('failed');
    else this.onStatusChange(this.revision === this.savedRevision ? 'saved' : 'saving');
  }
}
