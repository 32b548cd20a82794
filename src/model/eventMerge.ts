import { v5 as createNameBasedId } from 'uuid';

import type { CalendarLink, DeviceEvent, EventFields } from './calendar';
import { buildNoteLink } from './links';
import { formatContent } from './listText';
import { getPublicContent, type NoteDate, type StoredDraft } from './note';
import { isSameDate } from './noteDate';
import { abbreviateText, buildPreview, getDisplayTitle } from './summary';
import { normalizeText } from './text';

/** Calendar servers cut descriptions near 8,000 characters, which would cut off the link. */
const MAX_EVENT_TEXT_LENGTH = 4_000;

export type DatedNote = StoredDraft & { id: string; date: NoteDate };

/** Links store digests, so that they hold no note text. Servers may trim text or change line ends. */
export function computeDigest(text: string): string {
  return createNameBasedId(JSON.stringify(normalizeText(text).trim()), createNameBasedId.URL);
}

/** The link back to the note is also the proof that the app created the event. */
export function hasMarker(event: DeviceEvent, noteId: string): boolean {
  return event.description.includes(buildNoteLink(noteId));
}

/** This form of the marker tells any phone that what stands before it is the note's text. */
export function buildTextMarker(noteId: string): string {
  return `${buildNoteLink(noteId)}?text`;
}

export function buildEventFields(
  note: DatedNote,
  includesText: boolean,
  fallbackTitle: string,
): EventFields {
  const content = includesText ? getPublicContent(note) : null;
  const text = content ? abbreviateText(formatContent(content).trim(), MAX_EVENT_TEXT_LENGTH) : '';
  return {
    title: getDisplayTitle({ title: note.title, preview: buildPreview(note) }) || fallbackTitle,
    description: text === '' ? buildNoteLink(note.id) : `${text}\n\n${buildTextMarker(note.id)}`,
    date: note.date,
  };
}

/** Builds a link for which `fields` is the state of both sides. */
export function buildLink(noteId: string, calendarId: string, fields: EventFields): CalendarLink {
  return {
    noteId,
    status: 'creating',
    isOwned: true,
    eventId: null,
    seriesId: null,
    calendarId,
    includesText: false,

    eventDate: fields.date,
    pendingDate: null,
    titleDigests: [computeDigest(fields.title)],
    descriptionDigests: [computeDigest(fields.description)],
    moveSnapshot: null,
  };
}

export interface EventMerge {
  /** The date that the note should have. */
  noteDate: NoteDate;
  eventPatch: Partial<EventFields>;
  /** Stored before the patch is written, so that after a crash the write is not taken for the user's. */
  interimLink: CalendarLink;

  finalLink: CalendarLink;
}

function mergeField(
  current: string,
  desired: string,
  writtenDigests: string[],
): { value: string; digests: string[] } {
  const isFollowingNote = current === desired || writtenDigests.includes(computeDigest(current));
  return isFollowingNote
    ? { value: desired, digests: [computeDigest(desired)] }
    : { value: current, digests: writtenDigests };
}

/** A three-way merge of a note and its event, with the link as their common ancestor. */
export function mergeNoteAndEvent(
  note: DatedNote,
  event: DeviceEvent,
  link: CalendarLink,
  fallbackTitle: string,
): EventMerge {
  const hasEventMoved =
    !isSameDate(event.date, link.eventDate) && !isSameDate(event.date, link.pendingDate);
  const date = hasEventMoved ? event.date : note.date;
  const foundLink: CalendarLink = {
    ...link,
    status: 'linked',
    eventId: event.id,
    calendarId: event.calendarId,
    moveSnapshot: null,
  };

  if (!link.isOwned || !hasMarker(event, note.id)) {
    return {
      noteDate: date,
      eventPatch: {},
      interimLink: foundLink,
      finalLink: { ...foundLink, eventDate: event.date },
    };
  }

  const desired = buildEventFields(note, link.includesText, fallbackTitle);
  const title = mergeField(event.title, desired.title, link.titleDigests);
  const description = mergeField(event.description, desired.description, link.descriptionDigests);
  const [, ...partsAfterText] = event.description.split(buildTextMarker(note.id));
  if (note.locked && partsAfterText.length > 0) {
    // The text of a locked note goes even if it was edited in the calendar. What follows the link stays.
    description.value = buildNoteLink(note.id) + partsAfterText.at(-1);
    description.digests = [computeDigest(desired.description)];
  }

  const eventPatch: Partial<EventFields> = {};
  if (title.value !== event.title) eventPatch.title = title.value;
  if (description.value !== event.description) eventPatch.description = description.value;
  if (!isSameDate(date, event.date)) eventPatch.date = date;

  return {
    noteDate: date,
    eventPatch,
    interimLink: {
      ...foundLink,
      eventDate: hasEventMoved ? link.eventDate : event.date,
      pendingDate: eventPatch.date ?? null,
      titleDigests: [...new Set([...link.titleDigests, ...title.digests])],
      descriptionDigests: [...new Set([...link.descriptionDigests, ...description.digests])],
    },
    finalLink: {
      ...foundLink,
      includesText: link.includesText && !note.locked,
      eventDate: date,
      pendingDate: null,
      titleDigests: title.digests,
      descriptionDigests: description.digests,
    },
  };
}
