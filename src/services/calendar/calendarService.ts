import { WIDE_SEARCH_MONTHS } from './eventFinder';
import { buildAdoptedLink, LinkReconciler } from './linkReconciler';
import { LinkWatcher, throwCalendarError } from './linkWatcher';
import { readCalendarLink, writeCalendarLink } from '../../db/calendarLinks';
import type { Transaction } from '../../db/database';
import { readNote } from '../../db/noteReads';
import { insertNote, writeAttributes } from '../../db/noteWrites';
import { i18n } from '../../i18n';
import type { CalendarLink, DeviceEvent } from '../../model/calendar';
import { AppError } from '../../model/errors';
import { buildEventFields, buildLink, hasMarker } from '../../model/eventMerge';
import { MAX_TITLE_LENGTH } from '../../model/limits';
import { abbreviateText } from '../../model/summary';
import { getFirstLine, normalizeText } from '../../model/text';
import type { ServiceContext } from '../context';

export interface EventOptions {
  calendarId: string;
  alertMinutesBefore: number | null;
  includesText: boolean;
}

function writeAttachedLink(
  transaction: Transaction,
  noteId: string,
  event: DeviceEvent,
): Promise<void> {
  const { id: eventId, calendarId, seriesId } = event;
  return writeCalendarLink(transaction, {
    ...buildLink(noteId, calendarId, event),
    status: 'linked',
    isOwned: false,
    eventId,
    seriesId,
  });
}

/** The user's actions on calendar links. */
export class CalendarService {
  readonly watcher: LinkWatcher;

  constructor(private readonly context: ServiceContext) {
    this.watcher = new LinkWatcher(context);
  }

  /** Puts a dated note in the calendar. If its event is already there, that one is used. */
  async addEvent(noteId: string, options: EventOptions): Promise<void> {
    await this.createOrRelinkEvent(noteId, options);
    await this.moveEvent(noteId, options.calendarId);
  }

  private createOrRelinkEvent(
    noteId: string,
    { calendarId, alertMinutesBefore, includesText }: EventOptions,
  ): Promise<void> {
    return this.runWithLink(noteId, async (previousLink, reconciler) => {
      const stored = await this.context.database.read((reader) => readNote(reader, noteId));
      if (!stored?.date) throw new AppError('noteMissing');
      if (previousLink?.status === 'linked') return;

      const note = { ...stored, date: stored.date };
      const previousEvent = previousLink?.isOwned
        ? await reconciler.finder.findLinkedEvent(previousLink)
        : null;
      const event =
        previousEvent ??
        (await reconciler.finder.findMarkedEvent(noteId, note.date, WIDE_SEARCH_MONTHS));
      if (event) {
        const link = previousEvent && previousLink ? previousLink : buildAdoptedLink(note, event);
        if (alertMinutesBefore !== null)
          await this.context.device.calendar.updateEvent(event.id, { alertMinutesBefore });
        return reconciler.mergeWithEvent(note, event, {
          ...link,
          includesText,
          eventDate: event.date,
        });
      }

      const fields = buildEventFields(note, includesText, i18n.t('note.untitled'));
      const link = { ...buildLink(noteId, calendarId, fields), includesText };
      await reconciler.saveLink(link);
      const eventId = await this.context.device.calendar.createEvent(
        calendarId,
        fields,
        alertMinutesBefore,
      );
      await reconciler.saveLink({ ...link, status: 'linked', eventId });
    });
  }

  attachEvent(noteId: string, event: DeviceEvent): Promise<void> {
    return this.watcher.task.runExclusively(() =>
      this.context.database.write(async (transaction) => {
        await writeAttributes(transaction, [noteId], { date: event.date });
        await writeAttachedLink(transaction, noteId, event);
      }),
    );
  }

  /** Returns the id of a new note that is attached to the event and named after it. */
  startNoteForEvent(event: DeviceEvent): Promise<string> {
    const id = this.context.device.crypto.createId();
    const title = abbreviateText(getFirstLine(normalizeText(event.title)), MAX_TITLE_LENGTH - 1);

    return this.context.database.write(async (transaction) => {
      await insertNote(transaction, {
        id,
        title,
        content: { type: 'text', body: '' },
        locked: false,
        labelIds: [],
        date: event.date,
      });
      await writeAttachedLink(transaction, id, event);
      return id;
    });
  }

  moveEvent(noteId: string, calendarId: string): Promise<void> {
    return this.runWithLink(noteId, async (link, reconciler) => {
      if (!link || link.calendarId === calendarId) return;
      const event = await this.getWritableEvent(link);
      if (!event) throw new AppError('calendarFailed');

      const eventId = await this.context.device.calendar.moveEvent(
        event.id,
        calendarId,
        (moveSnapshot) => reconciler.saveLink({ ...link, moveSnapshot }),
      );
      await reconciler.saveLink({ ...link, eventId, calendarId });
    });
  }

  /** The note keeps its date. Only an event that the app created can be removed. */
  async unlinkEvent(noteId: string, eventAction: 'keep' | 'remove'): Promise<void> {
    if (eventAction === 'remove') {
      await this.runWithLink(noteId, async (link) => {
        const event = link && (await this.getWritableEvent(link));
        if (event) await this.context.device.calendar.deleteEvent(event.id);
      });
    }

    // This part needs no calendar, so it also ends a link whose calendar keeps failing.
    await this.watcher.task.runExclusively(() =>
      this.context.database.write(async (transaction) => {
        const link = await readCalendarLink(transaction, noteId);
        if (link)
          await writeCalendarLink(transaction, { ...link, status: 'unlinked', moveSnapshot: null });
      }),
    );
  }

  async removeEventIfTrashed(noteId: string): Promise<void> {
    const note = await this.context.database.read((reader) => readNote(reader, noteId));
    if (note?.deletedAt) await this.unlinkEvent(noteId, 'remove');
  }

  async showEvent({ noteId, eventId }: CalendarLink): Promise<void> {
    if (eventId !== null)
      await this.context.runSystemUi(
        () => this.context.device.calendar.showEvent(eventId),
        'handOff',
      );
    await this.watcher.refreshLinks(noteId);
  }

  private async getWritableEvent({
    noteId,
    eventId,
    isOwned,
    status,
  }: CalendarLink): Promise<DeviceEvent | null> {
    if (!isOwned || status !== 'linked' || eventId === null) return null;
    const event = await this.context.device.calendar.getEvent(eventId);
    return event && hasMarker(event, noteId) ? event : null;
  }

  /** Reconciles the note first, so that `action` sees a link that is true. */
  private runWithLink(
    noteId: string,
    action: (link: CalendarLink | null, reconciler: LinkReconciler) => Promise<void>,
  ): Promise<void> {
    return this.watcher.task
      .runExclusively(async () => {
        const reconciler = new LinkReconciler(this.context);
        if (await this.watcher.checkAccess()) await reconciler.reconcileNotes([noteId]);
        await action(
          await this.context.database.read((reader) => readCalendarLink(reader, noteId)),
          reconciler,
        );
      })
      .catch(throwCalendarError);
  }
}
