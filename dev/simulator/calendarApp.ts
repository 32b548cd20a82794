import type { Calendar, Event } from 'expo-calendar/legacy';
import type { StoreApi } from 'zustand/vanilla';

import { createPersistedStore, type KeyValueStorage } from './persistedStore';

interface CalendarState {
  calendars: Calendar[];
  events: Event[];
  nextId: number;
  openedEventId?: string;
}

function buildCalendar(
  id: string,
  title: string,
  account: string,
  color: string,
  allowsModifications: boolean,
): Calendar {
  return {
    id,
    title,
    color,
    allowsModifications,
    allowedAvailabilities: [],
    source: { name: account, type: 'local' },
  };
}

/** The phone's calendar database, with the edits that a user makes in the calendar app. */
export class SimulatedCalendarApp {
  readonly store: StoreApi<CalendarState>;

  constructor(storage: KeyValueStorage) {
    this.store = createPersistedStore<CalendarState>(storage, 'calendar', {
      calendars: [
        buildCalendar('personal', 'Personal', 'sam@example.com', '#3b82f6', true),
        buildCalendar('team', 'Team', 'sam@work.example', '#f97316', true),
        buildCalendar('holidays', 'Holidays', 'Subscribed', '#22a55b', false),
      ],
      events: [],
      nextId: 1,
    });
  }

  get events(): Event[] {
    return this.store.getState().events;
  }

  insertEvent(fields: Partial<Event>): string {
    const { nextId } = this.store.getState();
    const event = JSON.parse(
      JSON.stringify({
        title: '',
        notes: null,
        location: null,
        alarms: [],
        allDay: false,
        availability: 'busy',
        id: String(nextId),
        ...fields,
      }),
    ) as Event;
    this.store.setState({ events: [...this.events, event], nextId: nextId + 1 });
    return event.id;
  }

  editEvent(id: string, patch: Partial<Event>): void {
    const storedPatch = JSON.parse(JSON.stringify(patch)) as Partial<Event>;
    this.store.setState({
      events: this.events.map((event) => (event.id === id ? { ...event, ...storedPatch } : event)),
    });
  }

  removeEvent(id: string): void {
    this.store.setState({ events: this.events.filter((event) => event.id !== id) });
  }
}
