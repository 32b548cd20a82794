import { EventFinder, NEAR_SEARCH_MONTHS } from './eventFinder';
import { readCalendarLinks, writeCalendarLink } from '../../db/calendarLinks';
import { readNotes, readSummaries } from '../../db/noteReads';
import { writeAttributes } from '../../db/noteWrites';
import { i18n } from '../../i18n';
import type { CalendarLink, DeviceEvent } from '../../model/calendar';
import { splitIntoBatches } from '../../model/collections';
import {
  buildEventFields,
  buildLink,
  buildTextMarker,
  type DatedNote,
  mergeNoteAndEvent,
} from '../../model/eventMerge';
import type { Note } from '../../model/note';
import { isSameDate } from '../../model/noteDate';
import type { ServiceContext } from '../context';

/** Small enough that a screen's read never waits long behind one. */
const BATCH_SIZE = 50;

/** Builds the link to a marked event that this phone has no record of, as after a restore. */
export function buildAdoptedLink(note: DatedNote, event: DeviceEvent): CalendarLink {
  const includesText = event.description.includes(buildTextMarker(note.id));
  const fields = buildEventFields(note, includesText, i18n.t('note.untitled'));
  return { ...buildLink(note.id, event.calendarId, fields), includesText };
}

/** One pass that brings notes and their events into agreement. It never adds an event. */
export class LinkReconciler {
  readonly finder: EventFinder;

  constructor(private readonly context: ServiceContext) {
    this.finder = new EventFinder(context.device.calendar);
  }

  /** One note's failure does not stop the others. The first failure is thrown at the end. */
  async reconcileNotes(noteIds: readonly string[]): Promise<void> {
    const errors: unknown[] = [];

    for (const batch of splitIntoBatches(noteIds, BATCH_SIZE)) {
      const { notes, links } = await this.context.database.read(async (reader) => ({
        notes: await readNotes(reader, batch),
        links: await readCalendarLinks(reader, batch),
      }));

      for (const note of notes.filter(({ purged }) => !purged)) {
        const link = links.find(({ noteId }) => noteId === note.id);
        try {
          if (note.date && link?.status !== 'unlinked')
            await this.reconcileNote({ ...note, date: note.date }, link);
          else if (link) await this.releaseLink(note, link);
        } catch (error) {
          errors.push(error);
        }
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  async mergeWithEvent(note: DatedNote, event: DeviceEvent, link: CalendarLink): Promise<void> {
    const { eventPatch, interimLink, finalLink, noteDate } = mergeNoteAndEvent(
      note,
      event,
      link,
      i18n.t('note.untitled'),
    );

    if (Object.keys(eventPatch).length > 0) {
      await this.saveLink(interimLink);
      finalLink.eventId = await this.context.device.calendar.updateEvent(event.id, eventPatch);
    } else if (JSON.stringify(finalLink) === JSON.stringify(link)) {
      return;
    }

    await this.context.database.write(async (transaction) => {
      await writeCalendarLink(transaction, finalLink);
      if (isSameDate(noteDate, note.date)) return;

      // A date that the user set while this pass ran is newer than the event's.
      const [current] = await readSummaries(transaction, [note.id]);
      if (current && isSameDate(current.date, note.date))
        await writeAttributes(transaction, [note.id], { date: noteDate });
    });
  }

  saveLink(link: CalendarLink): Promise<void> {
    return this.context.database.write((transaction) => writeCalendarLink(transaction, link));
  }

  private async reconcileNote(note: DatedNote, link: CalendarLink | undefined): Promise<void> {
    if (!link) {
      const markedEvent = await this.finder.findMarkedEvent(note.id, note.date, NEAR_SEARCH_MONTHS);
      if (markedEvent)
        await this.mergeWithEvent(note, markedEvent, buildAdoptedLink(note, markedEvent));
      return;
    }

    const event =
      (await this.finder.findLinkedEvent(link)) ?? (await this.undoInterruptedMove(link));
    if (event) await this.mergeWithEvent(note, event, link);
    else if (link.status === 'linked') await this.saveLink({ ...link, status: 'removed' });
  }

  /** The note was unlinked or lost its date. Its event stays, but not with a locked note's text. */
  private async releaseLink(note: Note, link: CalendarLink): Promise<void> {
    const mayHoldLockedText = note.locked && link.isOwned;
    if (link.status === 'unlinked' && !mayHoldLockedText) return;

    const event = mayHoldLockedText ? await this.finder.findLinkedEvent(link) : null;
    if (event) {
      const { eventPatch } = mergeNoteAndEvent(
        { ...note, date: event.date },
        event,
        link,
        i18n.t('note.untitled'),
      );
      if (Object.keys(eventPatch).length > 0)
        await this.context.device.calendar.updateEvent(event.id, eventPatch);
    }
    await this.saveLink({ ...link, status: 'unlinked', isOwned: link.isOwned && !note.locked });
  }

  private async undoInterruptedMove({ moveSnapshot }: CalendarLink): Promise<DeviceEvent | null> {
    const { calendar } = this.context.device;
    return moveSnapshot === null
      ? null
      : calendar.getEvent(await calendar.restoreEvent(moveSnapshot));
  }
}
