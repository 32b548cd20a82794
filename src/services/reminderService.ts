import { millisecondsInDay } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { BackgroundTask } from './backgroundTask';
import type { ServiceContext } from './context';
import { readSummaries } from '../db/noteReads';
import { readAcknowledgements, readReminderNotes, writeAcknowledgements } from '../db/schedule';
import { i18n } from '../i18n';
import { indexById } from '../model/collections';
import { listOccurrencesBetween, planNotifications } from '../model/reminders';
import { formatPreview, getDisplayTitle, type NoteSummary } from '../model/summary';
import type { NotificationRequest } from '../ports/notifications';

const MISSED_WINDOW_MS = 30 * millisecondsInDay;

function buildNotificationText(note: NoteSummary): Pick<NotificationRequest, 'title' | 'body'> {
  const title = getDisplayTitle(note) || i18n.t('note.untitled');
  const body = formatPreview(note.preview) ?? i18n.t('note.locked');
  return { title, body: body === title ? '' : body };
}

/** Keeps the system's notification schedule equal to the plan, and finds missed reminders. */
export class ReminderService {
  readonly store = createStore(() => ({ missedNotes: [] as NoteSummary[] }));

  private readonly task: BackgroundTask;
  private notesById = new Map<string, NoteSummary>();
  /** Maps a notification id to the JSON of the request that this process scheduled. */
  private readonly scheduledRequests = new Map<string, string>();

  constructor(private readonly context: ServiceContext) {
    this.task = new BackgroundTask(context, () => this.reconcileReminders());
  }

  startWatching(): void {
    const rearmAll = (): void => void this.rearmReminders().catch(this.context.reportError);
    this.context.database.subscribe(({ noteIds, affectsSchedule, hasLockedNote }) => {
      const hasReminderNote = [...noteIds].some((noteId) => this.notesById.has(noteId));
      if (affectsSchedule || hasLockedNote || hasReminderNote) this.task.scheduleRun();
    });
    this.context.onForeground(rearmAll);
    rearmAll();
  }

  /** Schedules everything again, since Android still lists alarms that a force-stop has cleared. */
  rearmReminders(): Promise<void> {
    this.scheduledRequests.clear();
    return this.task.runNow();
  }

  async requestPermission(): Promise<boolean> {
    const { notifications } = this.context.device;
    if (await notifications.hasPermission()) return true;

    const isGranted = await this.context.runSystemUi(() => notifications.requestPermission());
    if (isGranted) await this.rearmReminders();
    return isGranted;
  }

  /** Records that the user has seen these notes, so that their past reminders are not missed ones. */
  async acknowledgeReminders(noteIds: readonly string[]): Promise<void> {
    const notes = await this.context.database.read((reader) => readSummaries(reader, noteIds));
    const dueIds = (await this.findDueNotes(notes)).map((note) => note.id);
    if (dueIds.length === 0) return;

    await this.context.database.write((transaction) => writeAcknowledgements(transaction, dueIds));
    this.store.setState(({ missedNotes }) => ({
      missedNotes: missedNotes.filter((note) => !dueIds.includes(note.id)),
    }));
  }

  /** Returns those of the notes whose reminder has come due since it was last acknowledged. */
  private async findDueNotes(notes: readonly NoteSummary[]): Promise<NoteSummary[]> {
    if (notes.every((note) => note.reminder === null)) return [];

    const now = this.context.database.getTime();
    const acknowledgements = await this.context.database.read(readAcknowledgements);
    return notes.filter(({ id, reminder }) => {
      const from = Math.max(now - MISSED_WINDOW_MS, (acknowledgements.get(id) ?? 0) + 1);
      return reminder && listOccurrencesBetween(reminder, from, now).length > 0;
    });
  }

  private async reconcileReminders(): Promise<void> {
    this.notesById = indexById(await this.context.database.read(readReminderNotes));
    await this.reconcileSchedule();
    await this.reconcileTray();
    this.store.setState({ missedNotes: await this.findDueNotes([...this.notesById.values()]) });
  }

  private async reconcileSchedule(): Promise<void> {
    const { notifications } = this.context.device;
    const notes = (await notifications.hasPermission()) ? [...this.notesById.values()] : [];
    const requests = planNotifications(notes, this.context.database.getTime()).flatMap(
      (planned) => {
        const note = this.notesById.get(planned.noteId);
        const id = `${planned.noteId}_${planned.trigger.repeat}_${planned.trigger.fireAt}`;
        return note ? [{ id, ...planned, ...buildNotificationText(note) }] : [];
      },
    );

    for (const id of await notifications.listScheduledIds()) {
      if (requests.some((request) => request.id === id)) continue;
      await notifications.cancelNotification(id);
      this.scheduledRequests.delete(id);
    }
    for (const request of requests) {
      if (this.scheduledRequests.get(request.id) === JSON.stringify(request)) continue;
      await notifications.scheduleNotification(request);
      this.scheduledRequests.set(request.id, JSON.stringify(request));
    }
  }

  /** A reminder in the tray was not missed. It must not keep showing a locked or deleted note. */
  private async reconcileTray(): Promise<void> {
    const { database, device } = this.context;
    const delivered = await device.notifications.listDelivered();
    if (delivered.length === 0) return;

    const noteIds = delivered.map(({ noteId }) => noteId);
    await this.acknowledgeReminders(noteIds);

    const notes = indexById(await database.read((reader) => readSummaries(reader, noteIds)));
    for (const { id, noteId, body } of delivered) {
      const note = notes.get(noteId);
      const showsLockedText =
        note?.preview.type === 'locked' && body !== buildNotificationText(note).body;
      if (!note || note.deletedAt !== null || showsLockedText)
        await device.notifications.dismissNotification(id);
    }
  }
}
