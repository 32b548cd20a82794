import { addMonths } from 'date-fns/addMonths';
import { millisecondsInWeek } from 'date-fns/constants';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { CalendarLink, DeviceEvent } from '../../model/calendar';
import { computeDigest, hasMarker } from '../../model/eventMerge';
import type { NoteDate } from '../../model/note';
import { getStartDay, getStartTime } from '../../model/noteDate';
import type { CalendarPort } from '../../ports/calendar';

/** How many months to each side a search covers. */
export const NEAR_SEARCH_MONTHS = 1;
export const WIDE_SEARCH_MONTHS = 12;

/** Finds the event behind a link. It caches what it lists, so use one finder for one pass. */
export class EventFinder {
  private readonly eventsByMonth = new Map<number, DeviceEvent[]>();

  constructor(private readonly calendar: CalendarPort) {}

  findLinkedEvent(link: CalendarLink): Promise<DeviceEvent | null> {
    return link.isOwned ? this.findOwnedEvent(link) : this.findAttachedEvent(link);
  }

  async findMarkedEvent(
    noteId: string,
    date: NoteDate,
    monthRadius: number,
  ): Promise<DeviceEvent | null> {
    const listed = (await this.listEventsAround(date, monthRadius)).find((event) =>
      hasMarker(event, noteId),
    );
    return listed ? this.calendar.getEvent(listed.id) : null;
  }

  private async findOwnedEvent(link: CalendarLink): Promise<DeviceEvent | null> {
    const byId = link.eventId === null ? null : await this.calendar.getEvent(link.eventId);
    if (byId && hasMarker(byId, link.noteId)) return byId;

    const monthRadius = link.status === 'linked' ? WIDE_SEARCH_MONTHS : NEAR_SEARCH_MONTHS;
    const byMarker = await this.findMarkedEvent(link.noteId, link.eventDate, monthRadius);
    // The same id and title with no marker means that the user erased it. The link is then read-only.
    return (
      byMarker ?? (byId && link.titleDigests.includes(computeDigest(byId.title)) ? byId : null)
    );
  }

  private async findAttachedEvent(link: CalendarLink): Promise<DeviceEvent | null> {
    const hasSameTitle = (event: DeviceEvent): boolean =>
      link.titleDigests.includes(computeDigest(event.title));
    const getDistance = (event: DeviceEvent): number =>
      Math.abs(getStartTime(event.date) - getStartTime(link.eventDate));

    if (link.seriesId === null) {
      const byId = link.eventId === null ? null : await this.calendar.getEvent(link.eventId);
      return byId && hasSameTitle(byId) ? byId : null;
    }

    // Occurrences share an id. Ours is on the same day, or else it was moved and is an exception.
    const occurrences = (await this.listEventsAround(link.eventDate, NEAR_SEARCH_MONTHS))
      .filter((event) => event.seriesId === link.seriesId && hasSameTitle(event))
      .sort((first, second) => getDistance(first) - getDistance(second));
    return (
      occurrences.find((event) => getStartDay(event.date) === getStartDay(link.eventDate)) ??
      occurrences.find((event) => event.isException && getDistance(event) < millisecondsInWeek) ??
      null
    );
  }

  private async listEventsAround(date: NoteDate, monthRadius: number): Promise<DeviceEvent[]> {
    const months: DeviceEvent[][] = [];
    for (let offset = -monthRadius; offset <= monthRadius; offset++) {
      const from = startOfMonth(addMonths(getStartTime(date), offset)).getTime();
      const events =
        this.eventsByMonth.get(from) ??
        (await this.calendar.listEvents({ from, to: endOfMonth(from).getTime() }));
      this.eventsByMonth.set(from, events);
      months.push(events);
    }
    return months.flat();
  }
}
