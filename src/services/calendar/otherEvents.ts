import { readLinkedOccurrences } from '../../db/calendarLinks';
import type { TimeRange } from '../../model/agenda';
import type { DeviceEvent } from '../../model/calendar';
import { getStartTime } from '../../model/noteDate';
import type { ServiceContext } from '../context';

/** Lists, in time order, the events that start in the range and have no note. */
export async function listEventsWithoutNotes(
  { database, device }: ServiceContext,
  range: TimeRange,
): Promise<DeviceEvent[]> {
  if (!(await device.calendar.hasPermission())) return [];

  const events = await device.calendar.listEvents(range);
  const links = await database.read(readLinkedOccurrences);
  const linkedOccurrences = new Set(
    links.map((link) => `${link.eventId}@${getStartTime(link.eventDate)}`),
  );

  return events
    .filter(({ id, date }) => {
      const time = getStartTime(date);
      return time >= range.from && time <= range.to && !linkedOccurrences.has(`${id}@${time}`);
    })
    .sort((first, second) => getStartTime(first.date) - getStartTime(second.date));
}
