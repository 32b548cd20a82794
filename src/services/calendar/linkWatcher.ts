import { createStore } from 'zustand/vanilla';

import { LinkReconciler } from './linkReconciler';
import type { Change } from '../../db/database';
import { readDatedNoteIds } from '../../db/schedule';
import { AppError } from '../../model/errors';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';

/** Longer than the autosave interval, so that the event is rewritten only after typing stops. */
const TEXT_CHANGE_DELAY_MS = 2_500;

/** Decides when links are reconciled, and tracks the calendar permission. */
export class LinkWatcher {
  readonly store = createStore(() => ({ hasAccess: false }));

  readonly task: BackgroundTask;
  private datedIds = new Set<string>();
  private staleIds: Set<string> | 'all' = new Set();

  constructor(private readonly context: ServiceContext) {
    this.task = new BackgroundTask(context, () => this.reconcileStaleNotes());
    this.checkAccess().catch(context.reportError);
  }

  startWatching(): void {
    const refreshAll = (): void => void this.refreshLinks().catch(this.context.reportError);
    this.context.database.subscribe((change) => this.observeChange(change));
    this.context.onForeground(refreshAll);
    refreshAll();
  }

  /** Catches up with the calendar for one note, or for all. */
  async refreshLinks(noteId?: string): Promise<void> {
    if (noteId === undefined) this.staleIds = 'all';
    else this.markStale([noteId]);
    await this.task.runNow();
  }

  async requestAccess(): Promise<boolean> {
    const { calendar } = this.context.device;
    const hasAccess =
      (await calendar.hasPermission()) ||
      (await this.context.runSystemUi(() => calendar.requestPermission()));
    this.store.setState({ hasAccess });
    return hasAccess;
  }

  async checkAccess(): Promise<boolean> {
    const hasAccess = await this.context.device.calendar.hasPermission();
    this.store.setState({ hasAccess });
    return hasAccess;
  }

  private markStale(noteIds: readonly string[]): void {
    if (this.staleIds !== 'all') this.staleIds = new Set([...this.staleIds, ...noteIds]);
  }

  private observeChange({ noteIds, affectsSchedule, hasLockedNote }: Change): void {
    const changedIds = [...noteIds].filter(
      (noteId) => affectsSchedule || this.datedIds.has(noteId),
    );
    if (changedIds.length === 0) return;

    this.markStale(changedIds);
    this.task.scheduleRun(affectsSchedule || hasLockedNote ? 0 : TEXT_CHANGE_DELAY_MS);
  }

  private async reconcileStaleNotes(): Promise<void> {
    const { staleIds } = this;
    this.staleIds = new Set();
    this.datedIds = new Set(await this.context.database.read(readDatedNoteIds));
    if (!(await this.checkAccess())) return;

    const noteIds = [...this.datedIds].filter(
      (noteId) => staleIds === 'all' || staleIds.has(noteId),
    );
    await new LinkReconciler(this.context).reconcileNotes(noteIds).catch(throwCalendarError);
  }
}

export function throwCalendarError(error: unknown): never {
  throw error instanceof AppError ? error : new AppError('calendarFailed', {}, error);
}
