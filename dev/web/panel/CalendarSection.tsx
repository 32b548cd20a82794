import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import type { Event, RecurrenceRule } from 'expo-calendar/legacy';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { PanelProps } from './controls';

const MAX_LISTED_EVENTS = 20;

export function CalendarSection({ simulator: { calendar, system } }: PanelProps): ReactNode {
  const { events, openedEventId } = useStore(calendar.store);

  function addMeeting(): void {
    const startDate = startOfHour(addHours(Date.now(), 24));
    const recurrenceRule = { frequency: 'weekly' } as RecurrenceRule;
    calendar.insertEvent({
      calendarId: 'team',
      title: 'Team meeting',
      startDate,
      endDate: addHours(startDate, 1),
      recurrenceRule,
    });
    system.leaveAndReturn();
  }

  function editEvent(id: string, patch: Partial<Event> | null): void {
    if (patch) calendar.editEvent(id, patch);
    else calendar.removeEvent(id);
    system.leaveAndReturn();
  }

  return (
    <section aria-label="Calendar app">
      <h2>Calendar app</h2>
      <button onClick={addMeeting}>Add a weekly meeting</button>
      {events
        .slice(-MAX_LISTED_EVENTS)
        .map(({ id, title, notes, location, calendarId, allDay, startDate, endDate }) => (
          <article key={id} aria-current={id === openedEventId}>
            <label>
              Event name{' '}
              <input
                value={title}
                onChange={({ target }) => editEvent(id, { title: target.value })}
              />
            </label>
            <label>
              Room{' '}
              <input
                value={location ?? ''}
                onChange={({ target }) => editEvent(id, { location: target.value })}
              />
            </label>
            <p>
              {[new Date(startDate).toLocaleString(), allDay && 'all day', calendarId]
                .filter(Boolean)
                .join(' · ')}
            </p>
            <p>{notes?.slice(-300)}</p>
            <button
              onClick={() =>
                editEvent(id, {
                  startDate: addHours(startDate, 24),
                  endDate: addHours(endDate, 24),
                })
              }
            >
              Move a day later
            </button>
            <button onClick={() => editEvent(id, null)}>Delete event</button>
          </article>
        ))}
    </section>
  );
}
