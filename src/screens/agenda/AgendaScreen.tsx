import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { AgendaDayHeading } from './AgendaDayHeading';
import { AgendaEntryRow } from './AgendaEntryRow';
import { AgendaMonth } from './AgendaMonth';
import { CalendarAccessOffer } from './CalendarAccessOffer';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Reader } from '../../db/database';
import { readAgendaNotes } from '../../db/schedule';
import { useEventsWithoutNotes } from '../../hooks/useCalendarData';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useShouldRefresh } from '../../hooks/useShouldRefresh';
import {
  type AgendaEntry,
  groupEntriesByDay,
  listEventEntries,
  listNoteEntries,
  type NoteEntry,
  type TimeRange,
} from '../../model/agenda';
import { parseDayKey, toDayKey } from '../../model/days';
import { cacheKeys } from '../../store/queryClient';
import { layout } from '../../theme/layout';

function getMonthRange(day: string): TimeRange {
  const date = parseDayKey(day);
  return { from: startOfMonth(date).getTime(), to: endOfMonth(date).getTime() };
}

async function readMonthOf(
  reader: Reader,
  selectedDay: string,
): Promise<{ selectedDay: string; noteEntries: NoteEntry[] }> {
  const range = getMonthRange(selectedDay);
  return { selectedDay, noteEntries: listNoteEntries(await readAgendaNotes(reader, range), range) };
}

/** A string is the heading of that day. The selected day is listed even if it is empty. */
function listRowsFrom(
  selectedDay: string,
  agenda: Map<string, AgendaEntry[]>,
): (string | AgendaEntry)[] {
  const days = [selectedDay, ...[...agenda.keys()].filter((day) => day > selectedDay)];
  return days.flatMap((day) => [day, ...(agenda.get(day) ?? [])]);
}

export function AgendaScreen(): ReactNode {
  const { t } = useTranslation();
  const [requestedDay, setRequestedDay] = useState(() => toDayKey(Date.now()));
  // The previous day stays selected until the new one's notes are read, so no empty month flashes.
  const loaded = useDatabaseQuery(
    cacheKeys.agenda(requestedDay),
    (reader) => readMonthOf(reader, requestedDay),
    useShouldRefresh(),
  );
  const { selectedDay = requestedDay, noteEntries = [] } = loaded ?? {};
  const { data: events = [], isError } = useEventsWithoutNotes(getMonthRange(selectedDay));
  const agenda = groupEntriesByDay([...noteEntries, ...listEventEntries(events)]);

  return (
    <Screen>
      <ScreenHeader leading="menu" title={t('agenda.title')}>
        <Button
          variant="plain"
          label={t('date.today')}
          onPress={() => setRequestedDay(toDayKey(Date.now()))}
        />
      </ScreenHeader>
      {loaded && (
        <FlatList
          data={listRowsFrom(selectedDay, agenda)}
          ListHeaderComponent={
            <>
              <AgendaMonth
                selectedDay={selectedDay}
                entries={noteEntries}
                onSelectDay={setRequestedDay}
              />
              <CalendarAccessOffer />
              {isError && (
                <Banner
                  isError
                  icon="warning"
                  message={t('errors.calendarFailed')}
                  style={layout.gutterMargin}
                />
              )}
            </>
          }
          renderItem={({ item: row }) =>
            typeof row === 'string' ? (
              <AgendaDayHeading day={row} isEmpty={!agenda.has(row)} />
            ) : (
              <AgendaEntryRow entry={row} />
            )
          }
          initialNumToRender={8}
          windowSize={2}
          contentContainerStyle={layout.readableWidth}
        />
      )}
    </Screen>
  );
}
